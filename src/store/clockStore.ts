import { create } from 'zustand';

// A smaller drift is not worth a write to storage.
const OFFSET_TOLERANCE_MS = 2000;

/** `offsetMs` is the server's time minus the phone's. It is persisted, so it applies offline. */
export const useClockStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

/** Returns the server's current time in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** `serverTimeMs` was read at some point between `requestStartMs`, on the phone's clock, and now. */
export function recordServerTime(serverTimeMs: number, requestStartMs: number): void {
  const { offsetMs } = useClockStore.getState();
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - requestStartMs;
  if (
    offsetMs < minOffsetMs - OFFSET_TOLERANCE_MS ||
    offsetMs > maxOffsetMs + OFFSET_TOLERANCE_MS
  ) {
    useClockStore.setState({ offsetMs: minOffsetMs });
  }
}
