import { useCallback, useState } from 'react';
import type { Schemas } from '../../services/api/types';
import { matchesNameOrSeat } from '../../utils/candidateSearch';

export type AttendanceFilter = Schemas['Attendance'] | undefined;

interface RosterFilter {
  candidates: Schemas['Candidate'][];
  filter: AttendanceFilter;
  searchText: string;
  selectFilter(filter: AttendanceFilter): void;
  setSearchText(searchText: string): void;
  /** Lists the candidate until the filter changes, so that no other row moves under the finger. */
  retainCandidate(candidateId: string): void;
}

export function useRosterFilter(
  roster: Schemas['Candidate'][],
  initialFilter: AttendanceFilter,
): RosterFilter {
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const [retainedIds, setRetainedIds] = useState<string[]>([]);

  return {
    candidates: roster
      .filter(({ id, attendance }) => !filter || attendance === filter || retainedIds.includes(id))
      .filter(candidate => matchesNameOrSeat(candidate, searchText.trim())),
    filter,
    searchText,
    selectFilter(nextFilter) {
      setFilter(nextFilter);
      setRetainedIds([]);
    },
    setSearchText,
    retainCandidate: useCallback(
      candidateId => {
        if (filter) {
          setRetainedIds(ids => [...ids, candidateId]);
        }
      },
      [filter],
    ),
  };
}
