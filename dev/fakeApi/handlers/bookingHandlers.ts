// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface BookingData {}

export function createBookingData(_coreData: CoreData): BookingData {
  return {};
}

export const bookingHandlers: Handlers = {};
