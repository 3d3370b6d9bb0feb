import { useTranslation } from 'react-i18next';
import { usePageUploadStore } from '../../store/pageUploadStore';
import {
  hasConflict,
  isMark,
  isRefused,
  selectPendingCount,
  selectUnresolvedCount,
  useQueueStore,
} from '../../store/queueStore';
import type { Tone } from '../../theme';

/** Summarizes the write queue and the page uploads in one line. */
export function useSyncStatus(): { message: string; tone: Tone } {
  const { t } = useTranslation();
  const pageCount = usePageUploadStore(state => state.uploads.length);
  const pendingCount = useQueueStore(selectPendingCount) + pageCount;
  const unresolvedCount = useQueueStore(selectUnresolvedCount);
  const conflict = useQueueStore(({ items }) => items.find(hasConflict));
  const refusedMark = useQueueStore(({ items }) => items.filter(isMark).find(isRefused));

  if (conflict && unresolvedCount === 1) {
    return { message: t('sync.conflict.notice', { name: conflict.candidateName }), tone: 'danger' };
  }
  if (refusedMark?.refusal && unresolvedCount === 1) {
    const { candidateName: name, refusal } = refusedMark;
    return { message: t('sync.refusal.notice', { name, reason: refusal.message }), tone: 'danger' };
  }
  if (unresolvedCount > 0) {
    return { message: t('sync.unresolvedCount', { count: unresolvedCount }), tone: 'danger' };
  }
  return pendingCount > 0
    ? { message: t('sync.waitingCount', { count: pendingCount }), tone: 'warning' }
    : { message: t('sync.allSent'), tone: 'success' };
}
