// STUB
/** Opens Accept invitation for an `invigil://invitations/<token>` link, once `canOpen` is true. */
export function useInvitationLinks(_canOpen: boolean): void {}
