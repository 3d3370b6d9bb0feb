import { useExamList } from '../../hooks/queries/useExams';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import { getDisplayStatus } from '../../utils/examStatus';

/** Includes cached upcoming exams whose start has passed, so they are pinned offline too. */
export function useStartedExams(centerId: string): Schemas['ExamSummary'][] {
  const startedExams = useExamList(centerId, 'started').data ?? [];
  const upcomingExams = useExamList(centerId, 'upcoming').data ?? [];
  const dueExams = useServerTime(nowMs =>
    upcomingExams.filter(exam => getDisplayStatus(exam, nowMs) === 'started'),
  );

  return [
    ...dueExams.filter(({ id }) => !startedExams.some(exam => exam.id === id)),
    ...startedExams,
  ];
}
