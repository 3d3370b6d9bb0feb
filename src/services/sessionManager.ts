import { persistCloseoutDrafts } from '../store/closeoutDraftStore';
import { useSessionStore, type Session } from '../store/sessionStore';
import { logError } from '../utils/logError';
import { startPageUploads } from './answerSheets/startPageUploads';
import { sendRequest } from './api/client';
import { RequestError } from './api/RequestError';
import type { Schemas } from './api/types';
import { watchAccessChanges } from './cache/accessWatcher';
import { queryClient } from './cache/queryClient';
import { currentUserQuery } from './cache/queryOptions';
import { deletePersistedQueries, startQueryPersistence } from './cache/queryPersistence';
import type { DeviceServices, Unsubscribe } from './device/types';
import { startSync } from './sync/startSync';

const USER_ID_KEY = 'session.userId';

export interface SessionManager {
  /** Resumes the stored session, without a request. */
  restoreSession(): Promise<void>;
  signIn(token: string): Promise<void>;
  /** Deletes the token and cached data. The user's write queue stays in storage. */
  signOut(): Promise<void>;
  /** Like `signOut`, for a token that the server no longer accepts. */
  expireSession(): Promise<void>;
  /** Stops the session's background work and leaves storage unchanged. */
  stop(): void;
}

function revokeToken(token: string): void {
  sendRequest('POST /auth/logout', { token }).catch((error: unknown) => {
    // Offline, the token is only deleted from the phone; the server expires it when idle.
    if (!(error instanceof RequestError)) {
      logError(error);
    }
  });
}

export function createSessionManager({
  tokenStorage,
  keyValueStorage: storage,
  createUploadFormData,
}: DeviceServices): SessionManager {
  let stopCallbacks: Unsubscribe[] = [];

  async function startSession(session: Session, user?: Schemas['CurrentUser']): Promise<void> {
    const queryPersistence = await startQueryPersistence(storage, session.userId);
    stopCallbacks.push(queryPersistence.stop, watchAccessChanges());
    stopCallbacks.push(await persistCloseoutDrafts(storage, session.userId));
    queryClient.setQueryData(currentUserQuery.queryKey, user);
    useSessionStore.setState({ session, hasExpired: false });
    stopCallbacks.push(await startSync({ storage, userId: session.userId, queryPersistence }));
    stopCallbacks.push(
      await startPageUploads({ storage, createUploadFormData, userId: session.userId }),
    );
    // A 401 can end the session before the callbacks above are registered.
    if (useSessionStore.getState().session === null) {
      stopBackgroundWork();
    }
  }

  function stopBackgroundWork(): void {
    stopCallbacks.forEach(stopCallback => stopCallback());
    stopCallbacks = [];
  }

  function stopSession(hasExpired: boolean): void {
    stopBackgroundWork();
    useSessionStore.setState({ session: null, hasExpired });
    queryClient.clear();
  }

  async function endSession(hasExpired: boolean): Promise<void> {
    stopSession(hasExpired);
    await Promise.all([
      tokenStorage.removeToken(),
      storage.removeItem(USER_ID_KEY),
      deletePersistedQueries(storage),
    ]);
  }

  return {
    async restoreSession() {
      // The iOS keychain survives a reinstall; the user id does not, so both are required.
      const [token, userId] = await Promise.all([
        tokenStorage.getToken(),
        storage.getItem(USER_ID_KEY),
      ]);
      if (token && userId) {
        await startSession({ token, userId });
      }
    },
    async signIn(token) {
      const user = await sendRequest('GET /me', { token });
      await tokenStorage.setToken(token);
      await storage.setItem(USER_ID_KEY, user.id);
      await startSession({ token, userId: user.id }, user);
    },
    async signOut() {
      const { session } = useSessionStore.getState();
      if (session) {
        revokeToken(session.token);
      }
      await endSession(false);
    },
    expireSession: () => endSession(true),
    stop: () => stopSession(false),
  };
}
