import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { queryClient } from './cache/queryClient';
import { DeviceServicesContext } from './device/DeviceServicesContext';
import type { DeviceServices } from './device/types';
import type { SessionManager } from './sessionManager';
import { startRuntime, type Runtime } from './startRuntime';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  services: DeviceServices;
  /** Shown while stored data is being read. */
  fallback: ReactElement;
  children: ReactNode;
}

export function RuntimeProvider({
  services,
  fallback,
  children,
}: RuntimeProviderProps): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [startupError, setStartupError] = useState<unknown>(null);

  useEffect(() => {
    startRuntime(services).then(setRuntime, setStartupError);
  }, [services]);
  useEffect(() => runtime?.stop, [runtime]);

  if (startupError) {
    throw startupError;
  }
  if (!runtime) {
    return fallback;
  }
  return (
    <DeviceServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    </DeviceServicesContext>
  );
}

export function useSessionManager(): SessionManager {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useSessionManager requires a RuntimeProvider');
  }
  return runtime.sessionManager;
}
