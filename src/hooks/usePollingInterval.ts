import { useIsFocused } from '@react-navigation/native';
import { useIsOnline } from './useIsOnline';

/** Returns a `refetchInterval` that applies only while the screen is visible and online. */
export function usePollingInterval(intervalMs: number): number | false {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return isFocused && isOnline && intervalMs;
}
