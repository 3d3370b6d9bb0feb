import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useServerTime } from '../../hooks/useServerTime';
import { listOfflineExams, OFFLINE_WINDOW_HOURS } from '../../services/sync/offlineExams';
import { joinWithDots } from '../../utils/text';
import { formatExamDateTime } from '../../utils/time';

export default function OfflineExamsSection(): ReactElement {
  const { t } = useTranslation();
  const rows = useServerTime(nowMs =>
    listOfflineExams(nowMs).map(exam => ({
      id: exam.id,
      title: exam.product.title,
      subtitle: joinWithDots(
        formatExamDateTime(exam.startAt, exam.timezone, nowMs),
        t('common.candidateCount', { count: exam.candidateCount }),
      ),
    })),
  );

  return (
    <>
      <SectionHeader title={t('sync.offlineExams.title')} />
      <ListCard>
        {rows.map(({ id, ...row }) => (
          <ListRow key={id} {...row} leading={<IconTile icon={CloudCheck} tone="success" />} />
        ))}
        {rows.length === 0 && (
          <ListRow
            title={t('sync.offlineExams.emptyTitle')}
            subtitle={t('sync.offlineExams.emptyMessage', { hours: OFFLINE_WINDOW_HOURS })}
            leading={<IconTile icon={Cloud} />}
          />
        )}
      </ListCard>
    </>
  );
}
