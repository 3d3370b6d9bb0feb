import type { Schemas } from '../../../src/services/api/types';
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface AccountData {
  passwordStatus: Schemas['PasswordStatus'];
}

export function createAccountData({ currentUser }: CoreData): AccountData {
  return { passwordStatus: { isVerificationRequired: currentUser.hasPassword } };
}

export const accountHandlers: Handlers = {
  'GET /me/password': (_, data) => data.passwordStatus,
  'PUT /me/password': (_, data) => {
    data.currentUser.hasPassword = true;
  },
  'DELETE /me': () => undefined,
};
