// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface VoucherData {}

export function createVoucherData(_coreData: CoreData): VoucherData {
  return {};
}

export const voucherHandlers: Handlers = {};
