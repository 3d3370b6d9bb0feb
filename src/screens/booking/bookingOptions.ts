import type { Schemas } from '../../services/api/types';

/** What a center's booking form can choose from. */
export interface BookingOptions {
  centerId: string;
  timeZone: string;
  products: Schemas['ExamProduct'][];
  /** Only venues that have a room. */
  venues: Schemas['Venue'][];
  /** Proctors first, then managers. */
  proctors: Schemas['StaffMember'][];
  trainers: Schemas['StaffMember'][];
}
