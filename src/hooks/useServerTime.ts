import { useSyncExternalStore } from 'react';
import { getServerTime } from '../store/clockStore';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Returns `selectValue` of the server's current time in epoch milliseconds. It is evaluated every
 * second, and the component renders again only when the JSON form of the result has changed.
 */
export function useServerTime<Value>(selectValue: (nowMs: number) => Value): Value {
  // Whole seconds keep the snapshot stable between the repeated reads of one render.
  const getValue = (): Value =>
    selectValue(Math.ceil(getServerTime() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS);
  useSyncExternalStore(subscribeToTicks, () => JSON.stringify(getValue()));
  return getValue();
}
