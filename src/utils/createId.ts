import uuid from 'react-native-uuid';

/** Returns a UUID for an idempotent request. It is unique, but not a secret. */
export function createId(): string {
  return uuid.v4();
}
