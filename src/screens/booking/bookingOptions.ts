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

export function filterByRole(
  staff: Schemas['StaffMember'][],
  role: Schemas['StaffRole'],
): Schemas['StaffMember'][] {
  return staff.filter(member => member.status === 'active' && member.role === role);
}

/** A member who has not completed their profile is named by their address. */
export function getMemberName(member: Schemas['StaffMember']): string {
  return member.displayName || member.email;
}
