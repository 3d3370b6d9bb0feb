import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

const mockListeners = new Set<(state: { isConnected: boolean | null }) => void>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(listener => {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  }),
}));

function emitState(isConnected: boolean | null) {
  mockListeners.forEach(listener => listener({ isConnected }));
}

it('disables the reachability check', () => {
  createConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  emitState(isConnected);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('stops reporting after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);

  unsubscribe();
  emitState(false);

  expect(listener).not.toHaveBeenCalled();
});
