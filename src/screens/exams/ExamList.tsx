import type { ReactElement, ReactNode } from 'react';
import Column from '../../components/Column';
import ListSkeleton from '../../components/ListSkeleton';
import PagedList from '../../components/PagedList';
import QueryBoundary from '../../components/QueryBoundary';
import SectionHeader from '../../components/SectionHeader';
import { useExamList } from '../../hooks/queries/useExams';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import type { Schemas } from '../../services/api/types';
import moment from '../../utils/moment';
import PendingSyncBadge from '../sync/PendingSyncBadge';
import SyncAttentionNotice from '../sync/SyncAttentionNotice';
import ExamCard from './ExamCard';
import StartedExamCard from './StartedExamCard';
import { useStartedExams } from './useStartedExams';

// Each detailed card loads a roster. Further started exams are pinned as plain cards.
const MAX_DETAILED_CARD_COUNT = 4;

interface ExamListProps {
  center: Schemas['TestCenter'];
  filter: Schemas['ExamFilter'];
  search: string;
  emptyState: ReactNode;
}

export default function ExamList({
  center,
  filter,
  search,
  emptyState,
}: ExamListProps): ReactElement {
  const examsQuery = useExamList(center.id, filter, search);
  const startedExams = useStartedExams(center.id);
  const timeZoneLabel = useTimeZoneLabel(center.timezone);
  const pinnedExams = filter === 'upcoming' && search === '' ? startedExams : [];
  const listedExams =
    examsQuery.data?.filter(({ id }) => !pinnedExams.some(exam => exam.id === id)) ?? [];

  function formatMonth(exam: Schemas['ExamSummary']): string {
    return moment(exam.startAt).tz(center.timezone).format('MMMM YYYY');
  }

  function renderExam(exam: Schemas['ExamSummary'], index: number): ReactElement {
    const previousExam = listedExams[index - 1];
    const isFirstOfMonth = !previousExam || formatMonth(previousExam) !== formatMonth(exam);
    return (
      <Column gap="md">
        {isFirstOfMonth && <SectionHeader title={formatMonth(exam)} detail={timeZoneLabel} />}
        <ExamCard exam={exam} timeZone={center.timezone} />
      </Column>
    );
  }

  const pinnedCards = pinnedExams.map((exam, index) =>
    index < MAX_DETAILED_CARD_COUNT ? (
      <StartedExamCard key={exam.id} summary={exam} timeZone={center.timezone} />
    ) : (
      <ExamCard key={exam.id} exam={exam} timeZone={center.timezone} />
    ),
  );

  return (
    <QueryBoundary
      query={examsQuery}
      skeleton={<ListSkeleton variant="cards" />}
      bannerAccessory={<PendingSyncBadge />}
    >
      {() => (
        <>
          <SyncAttentionNotice />
          <PagedList
            query={examsQuery}
            data={listedExams}
            hasGaps
            ListHeaderComponent={pinnedCards.length > 0 ? <>{pinnedCards}</> : null}
            ListEmptyComponent={<Column gap="md">{emptyState}</Column>}
            renderItem={({ item, index }) => renderExam(item, index)}
          />
        </>
      )}
    </QueryBoundary>
  );
}
