// STUB
import { useSessionManager } from '../services/RuntimeProvider';

/** Returns a function that signs out, after a warning when the write queue has pending items. */
export function useSignOut(): () => Promise<void> {
  return useSessionManager().signOut;
}
