import { act, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createFakeApi } from '../dev/fakeApi';
import { FAKE_TOKEN } from '../dev/fakeApi/handlers/authHandlers';
import { startRuntime } from '../src/services/startRuntime';
import { createFakeDeviceServices } from './fakeDeviceServices';

/** Leaves a session in the device's storage, as an earlier launch would. */
async function storeSession(services) {
  const runtime = await startRuntime(services);
  await runtime.sessionManager.signIn(FAKE_TOKEN);
  runtime.stop();
}

/** Creates a fake API and a fake phone. A test arranges both, then calls `launch`. */
export function createTestApp(role = 'manager') {
  const api = createFakeApi(role);
  const device = createFakeDeviceServices(api.settings);

  async function renderApp(routeName?, params?) {
    const initialState = routeName && { routes: [{ name: 'Tabs' }, { name: routeName, params }] };
    render(<App services={device.services} initialNavigationState={initialState} />);
    await act(() => Promise.resolve());
  }

  return {
    api,
    device,
    /** Starts the app signed in, on the Exams tab or on the given stack screen. */
    async launch(routeName?, params?) {
      await storeSession(device.services);
      await renderApp(routeName, params);
    },
    launchSignedOut: () => renderApp(),
    /** Quits the app and starts it again with what the device has stored. */
    async restart(routeName?, params?) {
      screen.unmount();
      await renderApp(routeName, params);
    },
    setConnected: isConnected => act(async () => device.setConnected(isConnected)),
  };
}
