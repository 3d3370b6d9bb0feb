import type { Schemas } from '../services/api/types';

export function listActiveMembers(
  staff: Schemas['StaffMember'][],
  role: Schemas['StaffRole'],
): Schemas['StaffMember'][] {
  return staff.filter(member => member.status === 'active' && member.role === role);
}

/** Returns the email address while the member's profile is incomplete. */
export function getMemberName(member: Schemas['StaffMember']): string {
  return member.displayName || member.email;
}
