import { expect, it } from 'vitest';
import { createTestCenter } from '../../../test/factories.js';
import { createTestInvitation, getLatestInvitationToken } from '../../../test/invitationFactory.js';
import { clock, db, smtpSink } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/time.js';
import { consumeMailQuota } from '../candidateMail/mailQuota.js';

function inviteTrainer({ center, manager }, email = 'nadia@example.com') {
  return manager.post(`/centers/${center.id}/invitations`, { email, role: 'trainer' });
}

async function listInvitations({ center, manager }) {
  return (await manager.get(`/centers/${center.id}/staff`)).body.invitations;
}

function recordSentMail({ center, manager }, mailCount) {
  return consumeMailQuota(db, { userId: manager.id, centerId: center.id, mailCount });
}

it('mails the sender, center and role to the invited address', async () => {
  const fixture = await createTestCenter();

  await inviteTrainer(fixture);

  expect(smtpSink.getMessagesTo('nadia@example.com')[0].text).toContain(
    'Maria Lindqvist invited you to join Northgate Test Center on Invigil as a trainer.',
  );
});

it('refuses to invite an active member', async () => {
  const fixture = await createTestCenter();

  const response = await inviteTrainer(fixture, fixture.proctor.email);

  expect(response.body.code).toBe('already_member');
  expect(smtpSink.messages).toEqual([]);
});

it('replaces an unanswered invitation to the same address', async () => {
  const fixture = await createTestInvitation();

  await inviteTrainer(fixture, fixture.invitee.email);

  expect(await listInvitations(fixture)).toMatchObject([{ role: 'trainer' }]);
});

it('stores no invitation when SMTP fails', async () => {
  const fixture = await createTestCenter();
  smtpSink.isAvailable = false;

  await inviteTrainer(fixture).expect(503);

  expect(await listInvitations(fixture)).toEqual([]);
});

it('lists an invitation as expired after 7 days', async () => {
  const fixture = await createTestInvitation();

  clock.advanceTime(7 * DAY_MS);

  expect(await listInvitations(fixture)).toMatchObject([{ status: 'expired' }]);
});

it('renews an expired invitation when it is resent', async () => {
  const { manager, invitee, invitation } = await createTestInvitation();
  clock.advanceTime(8 * DAY_MS);

  await manager.post(`/invitations/${invitation.id}/resend`);

  const response = await invitee.get(
    `/invitation-tokens/${getLatestInvitationToken(invitee.email)}`,
  );
  expect(response.body.expiresAt).toBe(clock.getTimeAfter(7 * DAY_MS).toISOString());
});

it('invalidates the previous link when an invitation is resent', async () => {
  const { manager, invitee, invitation, token } = await createTestInvitation();

  await manager.post(`/invitations/${invitation.id}/resend`);

  expect((await invitee.get(`/invitation-tokens/${token}`)).status).toBe(404);
});

it('keeps the previous link when a resend fails', async () => {
  const { manager, invitee, invitation, token } = await createTestInvitation();
  smtpSink.isAvailable = false;

  await manager.post(`/invitations/${invitation.id}/resend`).expect(503);

  expect((await invitee.get(`/invitation-tokens/${token}`)).body).toMatchObject(invitation);
});

it('refuses to withdraw an accepted invitation', async () => {
  const { manager, invitee, invitation } = await createTestInvitation();
  await invitee.post(`/invitations/${invitation.id}/accept`);

  const response = await manager.delete(`/invitations/${invitation.id}`);

  expect(response.body.code).toBe('invitation_accepted');
});

it('refuses the 601st mail of a day from a center without an approved exam', async () => {
  const fixture = await createTestCenter();
  await recordSentMail(fixture, 599);
  await inviteTrainer(fixture).expect(201);

  const response = await inviteTrainer(fixture);

  expect(response.status).toBe(429);
});

it('does not count a failed mail towards the daily limit', async () => {
  const fixture = await createTestCenter();
  await recordSentMail(fixture, 599);
  smtpSink.rejectedAddresses.push('typo@example.com');
  await inviteTrainer(fixture, 'typo@example.com').expect(422);

  const response = await inviteTrainer(fixture);

  expect(response.status).toBe(201);
});
