import Config from 'react-native-config';
import type { ApiSettings } from '../types';

/** Reads `API_URL`, which react-native-config compiles into the build from `.env`. */
export function getApiSettings(): ApiSettings {
  const apiUrl = (Config.API_URL ?? '').replace(/\/+$/, '');

  if (__DEV__) {
    // The iOS simulator shares the host's loopback interface; Android uses `adb reverse`.
    return { baseUrl: apiUrl || 'http://localhost:4000' };
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`A release build requires an https:// API_URL in .env (received "${apiUrl}")`);
  }
  return { baseUrl: apiUrl };
}
