// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface InviteData {}

export function createInviteData(_coreData: CoreData): InviteData {
  return {};
}

export const inviteHandlers: Handlers = {};
