import type { TokenStorage } from '../../../src/services/device/types';

const TOKEN_KEY = 'preview.token';

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};
