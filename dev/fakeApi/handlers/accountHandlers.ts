// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface AccountData {}

export function createAccountData(_coreData: CoreData): AccountData {
  return {};
}

export const accountHandlers: Handlers = {};
