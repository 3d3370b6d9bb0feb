import { createTestCenter, createTestUser } from './factories.js';
import { smtpSink } from './testServer.js';

export function getLatestInvitationToken(email) {
  return smtpSink
    .getMessagesTo(email)
    .at(-1)
    .text.match(/\/join\/([\w-]+)/)[1];
}

/** Like `createTestCenter`, and the manager also invites a new user, `invitee`, as a proctor. */
export async function createTestInvitation(centerOverrides = {}) {
  const fixture = await createTestCenter(centerOverrides);
  const invitee = await createTestUser();
  const response = await fixture.manager
    .post(`/centers/${fixture.center.id}/invitations`, { email: invitee.email, role: 'proctor' })
    .expect(201);
  return {
    ...fixture,
    invitee,
    invitation: response.body,
    token: getLatestInvitationToken(invitee.email),
  };
}
