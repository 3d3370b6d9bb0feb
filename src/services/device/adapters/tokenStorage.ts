import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const SERVICE = 'app.invigil.token';
const USERNAME = 'bearer';

export const tokenStorage: TokenStorage = {
  async getToken() {
    try {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can lose the Keystore key of an entry. Signing in again replaces the entry.
      console.warn(`Keychain entry ${SERVICE} is unreadable`, error);
      return null;
    }
  },

  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain entry ${SERVICE} was not stored`);
    }
  },

  async removeToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
