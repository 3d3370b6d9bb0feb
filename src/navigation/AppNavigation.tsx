import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useAppTheme } from '../theme';
import RootNavigator from './RootNavigator';

interface AppNavigationProps {
  initialState?: InitialState;
}

export default function AppNavigation({ initialState }: AppNavigationProps): ReactElement {
  const queryClient = useQueryClient();
  const { colorScheme, palette } = useAppTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  // Screens stay mounted behind the current one, so returning to one does not refetch by itself.
  function refetchStaleQueries(): void {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
      onStateChange={refetchStaleQueries}
    >
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <RootNavigator />
    </NavigationContainer>
  );
}
