import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenList from '../../components/ScreenList';
import { useExamHistory } from '../../hooks/queries/useExamHistory';
import { useExam } from '../../hooks/queries/useExams';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { combineQueries } from '../../utils/queryState';
import { formatExamDate } from '../../utils/time';
import { getServerTime } from '../../store/clockStore';
import HistoryDay from './HistoryDay';

type HistoryEntry = Schemas['HistoryEntry'];

function groupByDay(entries: HistoryEntry[], timeZone: string): [string, HistoryEntry[]][] {
  const entriesByDay = new Map<string, HistoryEntry[]>();
  for (const entry of entries) {
    const day = formatExamDate(entry.firstEventAt, timeZone, getServerTime());
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }
  return Array.from(entriesByDay);
}

export default function ExamHistoryScreen({ route }: ScreenProps<'ExamHistory'>): ReactElement {
  const { t } = useTranslation();
  const examQuery = useExam(route.params.examId);
  const historyQuery = useExamHistory(route.params.examId);

  return (
    <ScreenLayout title={t('history.title')} subtitle={examQuery.data?.product.title}>
      <QueryBoundary query={combineQueries(examQuery, historyQuery)} skeleton={<ListSkeleton />}>
        {([exam, entries]) => (
          <ScreenList
            data={groupByDay(entries, exam.timezone)}
            keyExtractor={([day]) => day}
            hasGaps
            ListEmptyComponent={
              <EmptyState
                icon={History}
                title={t('history.empty.title')}
                message={t('history.empty.message')}
              />
            }
            renderItem={({ item: [day, dayEntries] }) => (
              <HistoryDay title={day} entries={dayEntries} timeZone={exam.timezone} />
            )}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
