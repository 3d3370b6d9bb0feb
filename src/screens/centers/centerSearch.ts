import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { matchesSearch } from '../../utils/search';
import { joinWithDots } from '../../utils/text';

/** Keeps a matching venue with all its rooms, and any other venue with its matching rooms. */
export function filterVenues(venues: Schemas['Venue'][], search: string): Schemas['Venue'][] {
  return venues.flatMap(venue => {
    if (matchesSearch(`${venue.name} ${venue.addressLine}`, search)) {
      return [venue];
    }
    const rooms = venue.rooms.filter(room => matchesSearch(room.name, search));
    return rooms.length > 0 ? [{ ...venue, rooms }] : [];
  });
}

export function filterStaff(staff: Schemas['StaffList'], search: string): Schemas['StaffList'] {
  function matchesEntry(entry: {
    displayName?: string;
    email: string;
    role: Schemas['StaffRole'];
  }): boolean {
    const roleName = i18next.t(`common.roles.${entry.role}`);
    return matchesSearch(joinWithDots(entry.displayName, entry.email, roleName), search);
  }

  return {
    items: staff.items.filter(matchesEntry),
    invitations: staff.invitations.filter(matchesEntry),
  };
}
