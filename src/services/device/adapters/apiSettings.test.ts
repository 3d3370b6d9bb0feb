import Config from 'react-native-config';
import { getApiSettings } from './apiSettings';

jest.mock('react-native-config', () => ({}));

function setBuild(buildType: 'debug' | 'release', apiUrl: string | undefined) {
  Object.assign(globalThis, { __DEV__: buildType === 'debug' });
  Config.API_URL = apiUrl;
}

afterEach(() => setBuild('debug', undefined));

it.each([undefined, ''])('defaults to the dev server in a debug build with API_URL %p', apiUrl => {
  setBuild('debug', apiUrl);

  expect(getApiSettings().baseUrl).toBe('http://localhost:4000');
});

it('accepts a cleartext API_URL in a debug build', () => {
  setBuild('debug', 'http://laptop.local:4000');

  expect(getApiSettings().baseUrl).toBe('http://laptop.local:4000');
});

it('uses API_URL without its trailing slash in a release build', () => {
  setBuild('release', 'https://api.example.test/');

  expect(getApiSettings().baseUrl).toBe('https://api.example.test');
});

it.each([undefined, '', 'http://api.example.test'])(
  'throws in a release build with API_URL %p',
  apiUrl => {
    setBuild('release', apiUrl);

    expect(getApiSettings).toThrow('requires an https:// API_URL');
  },
);
