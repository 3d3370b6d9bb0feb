import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useClockStore } from '../store/clockStore';
import { persistStore } from '../store/persistStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { useSessionStore } from '../store/sessionStore';
import { logError } from '../utils/logError';
import { configureApiClient } from './api/client';
import { isAccessError, isConnectionError, type RequestError } from './api/RequestError';
import { queryClient } from './cache/queryClient';
import { currentUserQuery } from './cache/queryOptions';
import { startConnectivityMonitor } from './connectivityMonitor';
import type { DeviceServices } from './device/types';
import { createSessionManager, type SessionManager } from './sessionManager';

export interface Runtime {
  sessionManager: SessionManager;
  stop(): void;
}

/** Connects the API client and stores to the device, and restores the stored session. */
export async function startRuntime(services: DeviceServices): Promise<Runtime> {
  const sessionManager = createSessionManager(services);
  const connectivityMonitor = startConnectivityMonitor(services.connectivity);

  function handleRequestError(error: RequestError, token: string | undefined): void {
    if (isConnectionError(error)) {
      void connectivityMonitor.probeServer();
    }
    // A late response to an earlier session's request must not affect the current session.
    if (token === undefined || token !== useSessionStore.getState().session?.token) {
      return;
    }
    if (error.status === 401) {
      sessionManager.expireSession().catch(logError);
    }
    if (isAccessError(error)) {
      void queryClient.invalidateQueries(currentUserQuery, { cancelRefetch: false });
    }
    // The refetched `actionWindows` no longer hold the forbidden action.
    if (error.status === 403) {
      void queryClient.invalidateQueries({ queryKey: ['exam'] }, { cancelRefetch: false });
    }
  }

  configureApiClient(services.api, handleRequestError);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const storeSubscriptions = await Promise.all([
    persistStore(usePreferencesStore, services.keyValueStorage, 'preferences.v1'),
    persistStore(useClockStore, services.keyValueStorage, 'clock.v1'),
  ]);
  await sessionManager.restoreSession();

  return {
    sessionManager,
    stop() {
      sessionManager.stop();
      connectivityMonitor.stop();
      appStateSubscription.remove();
      storeSubscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
