import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import Row from '../../components/Row';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import Skeleton from '../../components/Skeleton';
import { useExam } from '../../hooks/queries/useExams';
import { useRoster } from '../../hooks/queries/useRoster';
import type { ScreenProps } from '../../navigation/types';
import { formatExamSubtitle } from '../../utils/examSubtitle';
import { combineQueries } from '../../utils/queryState';
import CandidateMailCard from '../invite/CandidateMailCard';
import CandidateResultCard from '../results/CandidateResultCard';
import CandidateVoucherCard from '../vouchers/CandidateVoucherCard';
import CandidateActionsCard from './CandidateActionsCard';
import CandidateExamDayCard from './CandidateExamDayCard';
import CandidateHeader from './CandidateHeader';
import CandidateIdentityCard from './CandidateIdentityCard';
import RemovedCandidate from './RemovedCandidate';
import type { CandidateProps } from './types';

function CandidateDetailSkeleton(): ReactElement {
  return (
    <>
      <Row gap="lg">
        <Skeleton width={64} height={64} radius="full" />
        <Column flex={1} gap="sm">
          <Skeleton width="70%" height={24} />
          <Skeleton width={96} height={24} />
        </Column>
      </Row>
      <ListSkeleton itemCount={3} />
      <ListSkeleton itemCount={2} />
    </>
  );
}

function CandidateDetailContent(props: CandidateProps): ReactElement {
  return (
    <ScreenScrollView>
      <CandidateHeader {...props} />
      <CandidateResultCard {...props} />
      <CandidateIdentityCard {...props} />
      <CandidateMailCard {...props} />
      <CandidateExamDayCard {...props} />
      <CandidateVoucherCard {...props} />
      <CandidateActionsCard {...props} />
    </ScreenScrollView>
  );
}

export default function CandidateDetailScreen({
  route,
}: ScreenProps<'CandidateDetail'>): ReactElement {
  const { t } = useTranslation();
  const { examId, candidateId } = route.params;
  const examQuery = useExam(examId);
  const query = combineQueries(examQuery, useRoster(examId));

  return (
    <ScreenLayout
      title={t('candidates.title')}
      subtitle={examQuery.data && formatExamSubtitle(examQuery.data)}
    >
      <QueryBoundary query={query} skeleton={<CandidateDetailSkeleton />}>
        {([exam, roster]) => {
          const candidate = roster.find(({ id }) => id === candidateId);
          return candidate ? (
            <CandidateDetailContent exam={exam} candidate={candidate} />
          ) : (
            <RemovedCandidate examId={examId} />
          );
        }}
      </QueryBoundary>
    </ScreenLayout>
  );
}
