import { create } from 'zustand';
import type { RequestError } from '../services/api/RequestError';
import type { Schemas } from '../services/api/types';

export type MarkedAttendance = Schemas['AttendanceUpdate']['attendance'];
export type CloseoutInput = Omit<Schemas['CloseoutInput'], 'operationId'>;
type Refusal = Pick<RequestError, 'code' | 'message'> &
  Partial<Pick<RequestError, 'status' | 'details'>>;

/** An item carries the names that the Sync screen shows, because it can outlive the cache. */
export interface QueueItemBase {
  operationId: string;
  examId: string;
  examTitle: string;
  timeZone: string;
  /** When the user acted, on the server's clock. */
  recordedAt: string;
  /** Set when the server refused the item. It is not sent again, and stays until dismissed. */
  refusal?: Refusal;
}

export interface QueuedMark extends QueueItemBase {
  kind: 'attendance';
  candidateId: string;
  candidateName: string;
  attendance: MarkedAttendance;
  previousOperationId: string | null;
  /** Set when the server kept another phone's Present. The item stays until the user answers. */
  conflict?: Schemas['AttendanceConflict'];
}

export interface QueuedCloseout extends QueueItemBase {
  kind: 'closeout';
  report: CloseoutInput;
}

export interface QueuedIncidentNote extends QueueItemBase {
  kind: 'incidentNote';
  text: string;
}

export type QueueItem = QueuedMark | QueuedCloseout | QueuedIncidentNote;
export type ConflictingMark = QueuedMark & Required<Pick<QueuedMark, 'conflict'>>;
export type RefusedItem = QueueItem & { refusal: Refusal };

interface QueueState {
  /** The signed-in user's stored items, oldest first. */
  items: QueueItem[];
  /** By exam id, the message of the last failed attempt to send its pending items. */
  sendErrors: Partial<Record<string, string>>;
}

/** Only `services/sync` writes to this store. */
export const useQueueStore = create<QueueState>(() => ({ items: [], sendErrors: {} }));

export function isMark(item: QueueItem): item is QueuedMark {
  return item.kind === 'attendance';
}

export function hasConflict(item: QueueItem): item is ConflictingMark {
  return isMark(item) && item.conflict !== undefined;
}

export function isRefused(item: QueueItem): item is RefusedItem {
  return item.refusal !== undefined;
}

export function isPending(item: QueueItem): boolean {
  return !isRefused(item) && !hasConflict(item);
}

export function selectPendingCount({ items }: QueueState): number {
  return items.filter(isPending).length;
}

/** Counts conflicts and refused items. */
export function selectUnresolvedCount(state: QueueState): number {
  return state.items.length - selectPendingCount(state);
}
