import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Schemas } from '../../services/api/types';
import { examQueries } from '../../services/cache/queryOptions';
import { applyPendingMarks } from '../../services/sync/queueRules';
import type { QueryState } from '../../utils/queryState';
import { usePollingInterval } from '../usePollingInterval';
import { useQueueItems } from '../useQueueItems';

const DEFAULT_POLLING_INTERVAL_MS = 10_000;

/**
 * Returns an exam's candidates in seat order, with pending marks applied. The result of `select` is
 * structurally shared, so an unchanged candidate keeps its identity.
 */
export function useRoster(
  examId: string,
  pollingIntervalMs = DEFAULT_POLLING_INTERVAL_MS,
): QueryState<Schemas['Candidate'][]> {
  const marks = useQueueItems(examId, 'attendance');
  return useQuery({
    ...examQueries.createRoster(examId),
    select: useCallback(
      (roster: Schemas['Candidate'][]) => applyPendingMarks(roster, marks),
      [marks],
    ),
    refetchInterval: usePollingInterval(pollingIntervalMs),
  });
}
