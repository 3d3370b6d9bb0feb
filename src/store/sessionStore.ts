import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the server ended the last session, rather than the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));
