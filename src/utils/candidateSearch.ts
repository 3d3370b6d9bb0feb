import type { Schemas } from '../services/api/types';
import { matchesSearch } from './search';

/** `query` must be trimmed. */
export function matchesNameOrSeat(
  { name, seatNumber }: Schemas['Candidate'],
  query: string,
): boolean {
  return query === '' || Number(query) === seatNumber || matchesSearch(name, query);
}
