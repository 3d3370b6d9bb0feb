import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import '../src/i18n';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10000 });

// A garbage collection timer of an unmounted query must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

const getRealTime = Date.now;
const consoleErrorSpy = jest.spyOn(console, 'error');

beforeEach(() => {
  // Tests run the whole app on real timers, so polling and list batching render outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleErrorSpy.mockClear();
});

afterEach(() => {
  Date.now = getRealTime;
  expect(consoleErrorSpy).not.toHaveBeenCalled();
});
