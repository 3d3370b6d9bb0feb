import { ConflictError } from '../../http/errors.js';
import type { Invitation } from './staffSchemas.js';

export const CLOSED_INVITATION_MESSAGES = {
  accepted: 'This invitation has already been accepted.',
  declined: 'This invitation was declined. A manager can send a new one.',
  expired: 'This invitation has expired. A manager can send a new one.',
};

/** An unanswered invitation stays `sent` in the database, and counts as expired from `expiresAt`. */
export function applyExpiry<Row extends Invitation>(invitation: Row, now: Date): Row {
  const isExpired = invitation.status === 'sent' && invitation.expiresAt <= now;
  return isExpired ? { ...invitation, status: 'expired' } : invitation;
}

export function assertInvitationOpen({ status }: Invitation): void {
  if (status !== 'sent') {
    throw new ConflictError(`invitation_${status}`, CLOSED_INVITATION_MESSAGES[status]);
  }
}
