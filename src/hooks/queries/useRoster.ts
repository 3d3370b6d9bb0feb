import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/types';
import { examQueries } from '../../services/cache/queryOptions';
import type { QueryState } from '../../utils/queryState';
import { usePollingInterval } from '../usePollingInterval';

const DEFAULT_POLLING_INTERVAL_MS = 10_000;

/** Returns an exam's candidates in seat order. */
export function useRoster(
  examId: string,
  pollingIntervalMs = DEFAULT_POLLING_INTERVAL_MS,
): QueryState<Schemas['Candidate'][]> {
  return useQuery({
    ...examQueries.createRoster(examId),
    refetchInterval: usePollingInterval(pollingIntervalMs),
  });
}
