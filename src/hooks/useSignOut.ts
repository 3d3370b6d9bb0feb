import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ConfirmDialog/ConfirmProvider';
import { useSessionManager } from '../services/RuntimeProvider';
import { usePageUploadStore } from '../store/pageUploadStore';
import { isRefused, useQueueStore } from '../store/queueStore';

/** Returns a function that signs out, after a warning when queue items or pages are unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();

  return async () => {
    const unsentCount =
      useQueueStore.getState().items.filter(item => !isRefused(item)).length +
      usePageUploadStore.getState().uploads.length;
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: t('sync.signOut.title', { count: unsentCount }),
        message: t('sync.signOut.message'),
        confirmLabel: t('sync.signOut.confirm'),
        cancelLabel: t('sync.signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await sessionManager.signOut();
    }
  };
}
