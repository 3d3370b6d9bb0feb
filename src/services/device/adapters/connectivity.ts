import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // The reachability check polls a Google address. `configure` also drops existing listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as connected, so that requests are attempted.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
