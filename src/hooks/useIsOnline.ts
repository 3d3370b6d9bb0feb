import { selectIsOnline, useConnectivityStore } from '../store/connectivityStore';

/** False when the phone has no connection or the server is unreachable. */
export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}
