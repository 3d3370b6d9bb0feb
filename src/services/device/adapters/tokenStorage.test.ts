import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map<string, string>();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(
      async ({ service }) => passwords.has(service) && { password: passwords.get(service) },
    ),
    setGenericPassword: jest.fn(async (_username, password, { service }) => {
      passwords.set(service, password);
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => passwords.delete(service)),
  };
});

afterEach(() => jest.clearAllMocks());

it('returns the stored token', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('returns null after the token is removed', async () => {
  await tokenStorage.setToken('token-1');

  await tokenStorage.removeToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  await tokenStorage.setToken('token-1');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toMatch(/ThisDeviceOnly$/);
});

it('returns null when the entry is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await tokenStorage.getToken()).toBeNull();
});

it('rejects when the token is not stored', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('token-1')).rejects.toThrow('was not stored');
});

it('rejects when the removal fails', async () => {
  jest.mocked(resetGenericPassword).mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(tokenStorage.removeToken()).rejects.toThrow('Keystore unavailable');
});
