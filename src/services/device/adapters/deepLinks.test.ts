import { DeviceEventEmitter, Linking } from 'react-native';
import { deepLinks } from './deepLinks';

const url = 'invigil://invitations/token-1';

beforeEach(() => {
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, handler) => DeviceEventEmitter.addListener(type, handler));
});

it('returns the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

  expect(await deepLinks.getInitialUrl()).toBe(url);
});

it('reports a URL that opens while the app runs', () => {
  const listener = jest.fn();
  deepLinks.subscribe(listener);

  DeviceEventEmitter.emit('url', { url });

  expect(listener).toHaveBeenCalledWith(url);
});

it('stops reporting after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = deepLinks.subscribe(listener);

  unsubscribe();
  DeviceEventEmitter.emit('url', { url });

  expect(listener).not.toHaveBeenCalled();
});
