import type { KeyValueStorage } from '../../../src/services/device/types';

/** Keys with this prefix hold state that a phone keeps outside AsyncStorage. */
const PREVIEW_KEY_PREFIX = 'preview.';

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () =>
    Object.keys(localStorage).filter(key => !key.startsWith(PREVIEW_KEY_PREFIX)),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};
