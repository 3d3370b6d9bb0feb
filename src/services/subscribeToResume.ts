import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from './device/types';

/** Calls `listener` when the connection returns and when the app enters the foreground. */
export function subscribeToResume(listener: () => void): Unsubscribe {
  const subscriptions = [
    onlineManager.subscribe(isOnline => isOnline && listener()),
    focusManager.subscribe(isFocused => isFocused && listener()),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
