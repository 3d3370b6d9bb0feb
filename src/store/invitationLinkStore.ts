import { create } from 'zustand';

interface InvitationLinkState {
  /** The token of an invitation link that opens once a user is signed in. Never persisted. */
  pendingToken: string | null;
}

export const useInvitationLinkStore = create<InvitationLinkState>(() => ({ pendingToken: null }));

export function setPendingInvitationToken(pendingToken: string | null): void {
  useInvitationLinkStore.setState({ pendingToken });
}
