import { create } from 'zustand';

interface ConnectivityState {
  /** The phone has a network connection. */
  isConnected: boolean;
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerReachable;
}
