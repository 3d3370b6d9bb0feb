import type { Schemas } from '../services/api/types';
import { usePreferencesStore } from '../store/preferencesStore';
import { useCurrentUser } from './queries/useCurrentUser';

/** Returns the membership of the selected center, or undefined for a user without a center. */
export function useSelectedMembership(
  user: Schemas['CurrentUser'] | undefined,
): Schemas['Membership'] | undefined {
  const memberships = user?.memberships ?? [];
  const selectedCenterId = usePreferencesStore(state => state.selectedCenterId);
  return memberships.find(({ centerId }) => centerId === selectedCenterId) ?? memberships[0];
}

/** Returns the selected center and the user's role in it, on a screen that only members reach. */
export function useMembership(): Schemas['Membership'] {
  const membership = useSelectedMembership(useCurrentUser());
  if (!membership) {
    throw new Error('useMembership requires a user with at least one membership');
  }
  return membership;
}
