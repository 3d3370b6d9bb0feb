import type { InitialState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/components/ConfirmDialog/ConfirmProvider';
import ErrorBoundary from './src/components/ErrorBoundary';
import ScreenBackground from './src/components/ScreenBackground';
import { SnackbarProvider } from './src/components/Snackbar/SnackbarProvider';
import './src/i18n';
import AppNavigation from './src/navigation/AppNavigation';
import type { DeviceServices } from './src/services/device/types';
import { RuntimeProvider } from './src/services/RuntimeProvider';
import { usePreferencesStore } from './src/store/preferencesStore';
import { AppThemeProvider } from './src/theme';

interface AppProps {
  services: DeviceServices;
  initialNavigationState?: InitialState;
}

export default function App({ services, initialNavigationState }: AppProps): ReactElement {
  const appearance = usePreferencesStore(state => state.appearance);
  useEffect(() => services.applyAppearance(appearance), [services, appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppThemeProvider appearance={appearance}>
            <ErrorBoundary>
              <RuntimeProvider services={services} fallback={<ScreenBackground />}>
                <SnackbarProvider>
                  <ConfirmProvider>
                    <AppNavigation initialState={initialNavigationState} />
                  </ConfirmProvider>
                </SnackbarProvider>
              </RuntimeProvider>
            </ErrorBoundary>
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
