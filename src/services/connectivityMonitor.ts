import { onlineManager } from '@tanstack/react-query';
import { selectIsOnline, useConnectivityStore } from '../store/connectivityStore';
import { sendRequest } from './api/client';
import { isConnectionError } from './api/RequestError';
import type { Connectivity } from './device/types';

const PROBE_INTERVAL_MS = 3000;

interface ConnectivityMonitor {
  /** Checks whether the server answers, and repeats the check until it does. */
  probeServer(): Promise<void>;
  stop(): void;
}

export function startConnectivityMonitor(connectivity: Connectivity): ConnectivityMonitor {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isProbing = false;
  let isStopped = false;

  async function probeServer(): Promise<void> {
    if (isProbing || !useConnectivityStore.getState().isConnected) {
      return;
    }
    clearTimeout(probeTimer);
    isProbing = true;
    const isServerReachable = await sendRequest('GET /health', {}).then(
      () => true,
      error => !isConnectionError(error),
    );
    isProbing = false;
    if (isStopped) {
      return;
    }
    useConnectivityStore.setState({ isServerReachable });
    if (!isServerReachable) {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  const unsubscribeFromStore = useConnectivityStore.subscribe(state =>
    onlineManager.setOnline(selectIsOnline(state)),
  );
  // A new connection counts as working until a request fails on it.
  const unsubscribeFromDevice = connectivity.subscribe(isConnected =>
    useConnectivityStore.setState({ isConnected, isServerReachable: true }),
  );

  return {
    probeServer,
    stop() {
      isStopped = true;
      clearTimeout(probeTimer);
      unsubscribeFromDevice();
      unsubscribeFromStore();
    },
  };
}
