import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { ConfirmProvider } from '../src/components/ConfirmDialog/ConfirmProvider';
import { DeviceServicesContext } from '../src/services/device/DeviceServicesContext';
import { createFakeDeviceServices } from './fakeDeviceServices';

const Stack = createNativeStackNavigator();

/** Renders `element` as the second screen of a stack, with the contexts of shared components. */
export function renderComponent(element) {
  render(
    <DeviceServicesContext value={createFakeDeviceServices({ baseUrl: '' }).services}>
      <QueryClientProvider client={new QueryClient()}>
        <ConfirmProvider>
          <NavigationContainer
            initialState={{ routes: [{ name: 'Previous' }, { name: 'Current' }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">{() => <View />}</Stack.Screen>
              <Stack.Screen name="Current">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </ConfirmProvider>
      </QueryClientProvider>
    </DeviceServicesContext>,
  );
}
