import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/types';
import { closeoutQueries } from '../../services/cache/closeoutQueries';
import { isPending } from '../../store/queueStore';
import { usePollingInterval } from '../usePollingInterval';
import { useQueueItems } from '../useQueueItems';
import { useCurrentUser } from './useCurrentUser';

const POLLING_INTERVAL_MS = 10_000;

export type IncidentNote = Schemas['IncidentNote'] & { isPending?: boolean };

interface IncidentNotesState {
  /** The server's notes, oldest first, followed by those in the write queue. */
  notes: IncidentNote[];
  isLoading: boolean;
  /** True when the server's notes failed to load and are not cached. */
  isIncomplete: boolean;
}

/** Always returns the queued notes, so no screen waits for a connection to show or add one. */
export function useIncidentNotes(examId: string): IncidentNotesState {
  const { displayName } = useCurrentUser();
  const query = useQuery({
    ...closeoutQueries.createIncidentNotes(examId),
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
  const storedNotes = query.data ?? [];
  const pendingNotes = useQueueItems(examId, 'incidentNote')
    .filter(
      item => isPending(item) && !storedNotes.some(note => note.operationId === item.operationId),
    )
    .map(item => ({ ...item, recordedByName: displayName, isAddendum: false, isPending: true }));

  return {
    notes: [...storedNotes, ...pendingNotes],
    isLoading: query.isPending,
    isIncomplete: query.isLoadingError,
  };
}
