import type { PublicContext } from '../../context.js';
import type { FileResponse } from '../../http/fileResponse.js';
import { renderPage } from '../../pages/renderPage.js';
import { findInvitationByToken } from './invitationAccess.js';
import { ROLE_DESCRIPTIONS } from './invitationMail.js';
import { applyExpiry, CLOSED_INVITATION_MESSAGES } from './invitationStatus.js';

export async function renderInvitationPage(
  { db, clock }: PublicContext,
  token: string,
): Promise<FileResponse> {
  const invitation = await findInvitationByToken(db, token);
  if (!invitation) {
    const message =
      'The invitation was withdrawn, or replaced by a newer one. Check your inbox for a later email.';
    return { status: 404, content: renderPage('This link no longer works', <p>{message}</p>) };
  }
  const { status, centerName, invitedByName, role, email } = applyExpiry(invitation, clock.now());
  if (status !== 'sent') {
    const message = CLOSED_INVITATION_MESSAGES[status];
    return { status: 410, content: renderPage(`Invitation to ${centerName}`, <p>{message}</p>) };
  }
  return {
    content: renderPage(
      `Join ${centerName}`,
      <>
        <p>{`${invitedByName} invited you as a ${role}. ${ROLE_DESCRIPTIONS[role]}`}</p>
        <a class="button" href={`invigil://invitations/${token}`}>
          Open in Invigil
        </a>
        <p class="hint">
          Not on your phone? Open the Invigil app and sign in as <strong>{email}</strong>. The
          invitation is waiting there.
        </p>
      </>,
    ),
  };
}
