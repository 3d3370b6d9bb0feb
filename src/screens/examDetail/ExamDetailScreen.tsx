import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import Skeleton from '../../components/Skeleton';
import { useExam } from '../../hooks/queries/useExams';
import type { ScreenProps } from '../../navigation/types';
import PendingSyncBadge from '../sync/PendingSyncBadge';
import ExamDetailContent from './ExamDetailContent';

function ExamDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={96} height={24} />
      <Skeleton width="75%" height={28} />
      <Skeleton width="60%" />
      <Skeleton width="68%" />
      <Skeleton height={100} radius="sheet" />
      <ListSkeleton />
    </>
  );
}

export default function ExamDetailScreen({ route }: ScreenProps<'ExamDetail'>): ReactElement {
  const { t } = useTranslation();
  const examQuery = useExam(route.params.examId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <ScreenLayout
      title={t('examDetail.title')}
      action={
        examQuery.data && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <QueryBoundary
        query={examQuery}
        skeleton={<ExamDetailSkeleton />}
        bannerAccessory={<PendingSyncBadge />}
      >
        {exam => (
          <ExamDetailContent
            exam={exam}
            isMenuOpen={isMenuOpen}
            onCloseMenu={() => setIsMenuOpen(false)}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
