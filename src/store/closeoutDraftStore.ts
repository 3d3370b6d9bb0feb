import { create } from 'zustand';
import type { KeyValueStorage, Unsubscribe } from '../services/device/types';
import { persistStore } from './persistStore';

/** An optional field is absent until the user sets it, so that its default stays current. */
export interface CloseoutDraft {
  /** `HH:mm` in the center's time zone, like `endTime`. */
  startTime?: string;
  endTime?: string;
  irregularities: string;
  incident?: boolean;
  incidentNotes: string;
}

interface CloseoutDraftState {
  draftsByExamId: Partial<Record<string, CloseoutDraft>>;
}

const useCloseoutDraftStore = create<CloseoutDraftState>(() => ({ draftsByExamId: {} }));

export function persistCloseoutDrafts(
  storage: KeyValueStorage,
  userId: string,
): Promise<Unsubscribe> {
  return persistStore(useCloseoutDraftStore, storage, `closeoutDrafts.v1.${userId}`);
}

export function useCloseoutDraft(examId: string): CloseoutDraft | undefined {
  return useCloseoutDraftStore(state => state.draftsByExamId[examId]);
}

/** An undefined `draft` deletes the exam's draft. */
export function setCloseoutDraft(examId: string, draft: CloseoutDraft | undefined): void {
  useCloseoutDraftStore.setState(({ draftsByExamId }) => ({
    draftsByExamId: { ...draftsByExamId, [examId]: draft },
  }));
}
