import { skipToken, useQuery } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { getActionState } from '../../utils/actionWindows';
import type { QueryState } from '../../utils/queryState';
import { usePollingInterval } from '../usePollingInterval';
import { useServerTime } from '../useServerTime';

const POLLING_INTERVAL_MS = 30_000;

/**
 * Returns null and sends no request until `exam` has loaded with an open `viewResults` window, so
 * cached scores cannot be shown once they are hidden.
 */
export function useResults(
  exam: Schemas['Exam'] | undefined,
): QueryState<Schemas['Result'][]> | null {
  const examId = useServerTime(nowMs =>
    exam && !getActionState(exam, 'viewResults', nowMs).isDisabled ? exam.id : null,
  );
  const query = useQuery({
    queryKey: ['results', examId],
    queryFn: examId
      ? async () => (await sendRequest('GET /exams/{id}/results', { path: { id: examId } })).items
      : skipToken,
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
  return examId ? query : null;
}
