import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenList from '../../components/ScreenList';
import SectionHeader from '../../components/SectionHeader';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { dismissQueueItems } from '../../services/sync/queueActions';
import { usePageUploadStore } from '../../store/pageUploadStore';
import { hasConflict, isPending, isRefused, useQueueStore } from '../../store/queueStore';
import ConflictCard from './ConflictCard';
import OfflineExamsSection from './OfflineExamsSection';
import PageUploadsSection from './PageUploadsSection';
import PendingSection from './PendingSection';
import { groupItems } from './queueItemGroups';
import RefusalCard from './RefusalCard';

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useQueueWrite();
  const items = useQueueStore(state => state.items);
  const uploads = usePageUploadStore(state => state.uploads);
  const conflicts = items.filter(hasConflict);

  function renderHeader(): ReactElement | null {
    if (items.length === 0 && uploads.length === 0) {
      return (
        <EmptyState icon={CircleCheck} title={t('sync.allSent')} message={t('sync.allSentHint')} />
      );
    }
    if (items.every(isPending)) {
      return null;
    }
    return (
      <>
        <SectionHeader title={t('sync.needsAttention')} />
        {conflicts.length > 1 && (
          <Button
            label={t('sync.conflict.keepAll', { count: conflicts.length })}
            variant="contrast"
            isCompact
            onPress={() => reportWrite(dismissQueueItems(conflicts))}
          />
        )}
      </>
    );
  }

  return (
    <ScreenLayout title={t('sync.title')}>
      <ScreenList
        data={conflicts}
        hasGaps
        keyExtractor={mark => mark.operationId}
        renderItem={({ item }) => <ConflictCard mark={item} />}
        ListHeaderComponent={renderHeader()}
        ListFooterComponent={
          <Column gap="md">
            {groupItems(items.filter(isRefused)).map(group => (
              <RefusalCard key={group[0].operationId} group={group} />
            ))}
            <PendingSection />
            {uploads.length > 0 && <PageUploadsSection uploads={uploads} />}
            <OfflineExamsSection />
          </Column>
        }
      />
    </ScreenLayout>
  );
}
