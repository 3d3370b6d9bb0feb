import { getLocalDate } from '../../utils/time.js';
import type { HistoryEntry } from './historySchemas.js';

export interface HistoryEvent extends Pick<HistoryEntry, 'type' | 'actorName' | 'attendance'> {
  subjectName?: string | null;
  itemCount?: number | null;
  createdAt: Date;
}

/** Events that concern the whole exam. Each has its own entry, and no run continues past it. */
const UNGROUPED_TYPES: HistoryEntry['type'][] = [
  'booked',
  'rescheduled',
  'deadline_changed',
  'proctor_changed',
  'trainer_changed',
  'approved',
  'rejected',
  'cancelled',
  'started',
  'closed_out',
  'addendum_submitted',
  'completed',
];

function createEntry(
  { type, actorName, attendance, createdAt }: HistoryEvent,
  id: string,
): HistoryEntry {
  return {
    id,
    type,
    actorName,
    attendance,
    itemCount: 0,
    subjectNames: [],
    firstEventAt: createdAt,
    lastEventAt: createdAt,
  };
}

function addEvent(entry: HistoryEntry, event: HistoryEvent): void {
  entry.itemCount += event.itemCount ?? 1;
  entry.lastEventAt = event.createdAt;
  if (event.subjectName) {
    entry.subjectNames.push(event.subjectName);
  }
}

/**
 * Merges the events of one type, actor and local day, also when those of several actors interleave.
 * Returns the entries oldest first.
 */
export function groupEvents(events: HistoryEvent[], timeZone: string): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  const openEntriesByKey = new Map<string, HistoryEntry>();
  const sortedEvents = events.toSorted(
    (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
  );

  for (const event of sortedEvents) {
    const localDate = getLocalDate(event.createdAt, timeZone);
    // A batch has no names, so merging it with named events would attribute it to those people.
    const isNamed = Boolean(event.subjectName);
    const key = JSON.stringify([event.type, event.actorName, event.attendance, localDate, isNamed]);
    let entry = openEntriesByKey.get(key);
    if (!entry) {
      entry = createEntry(event, String(entries.length));
      entries.push(entry);
      openEntriesByKey.set(key, entry);
    }
    addEvent(entry, event);
    if (UNGROUPED_TYPES.includes(event.type)) {
      openEntriesByKey.clear();
    }
  }
  return entries;
}
