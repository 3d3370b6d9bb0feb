import { expect, it } from 'vitest';
import { createTestCenter, createTestUser } from '../../../test/factories.js';
import { createTestInvitation } from '../../../test/invitationFactory.js';
import { clock } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/time.js';

function acceptInvitation({ invitee, invitation }) {
  return invitee.post(`/invitations/${invitation.id}/accept`);
}

it('turns an accepted invitation into a membership', async () => {
  const fixture = await createTestInvitation();

  await acceptInvitation(fixture);

  expect((await fixture.invitee.get('/me')).body).toMatchObject({
    memberships: [{ centerId: fixture.center.id, role: 'proctor' }],
    invitations: [],
  });
});

it('lets ana@example.com accept an invitation to Ana@Example.com', async () => {
  const { center, manager } = await createTestCenter();
  const { body } = await manager.post(`/centers/${center.id}/invitations`, {
    email: ' Ana@Example.com ',
    role: 'proctor',
  });
  const invitee = await createTestUser({ email: 'ana@example.com' });

  const response = await acceptInvitation({ invitee, invitation: body });

  expect(response.body.status).toBe('accepted');
});

it("tells the link's holder which address was invited", async () => {
  const { invitee, token, trainer } = await createTestInvitation();

  const response = await trainer.get(`/invitation-tokens/${token}`);

  expect(response.status).toBe(403);
  expect(response.body.message).toContain(invitee.email);
});

it('accepts an invitation just before it expires', async () => {
  const fixture = await createTestInvitation();
  clock.advanceTime(7 * DAY_MS - 1);

  expect((await acceptInvitation(fixture)).status).toBe(200);
});

it('refuses an invitation after 7 days', async () => {
  const fixture = await createTestInvitation();
  clock.advanceTime(7 * DAY_MS);

  expect((await acceptInvitation(fixture)).body.code).toBe('invitation_expired');
});

it('refuses a declined invitation', async () => {
  const fixture = await createTestInvitation();
  await fixture.invitee.post(`/invitations/${fixture.invitation.id}/decline`);

  expect((await acceptInvitation(fixture)).body.code).toBe('invitation_declined');
});

it('refuses a withdrawn invitation', async () => {
  const fixture = await createTestInvitation();
  await fixture.manager.delete(`/invitations/${fixture.invitation.id}`);

  expect((await acceptInvitation(fixture)).status).toBe(404);
});

it('does not restore a revoked member through their used invitation', async () => {
  const fixture = await createTestInvitation();
  await acceptInvitation(fixture);
  const [membership] = (await fixture.invitee.get('/me')).body.memberships;
  await fixture.manager.post(`/memberships/${membership.id}/revoke`);

  expect((await acceptInvitation(fixture)).body.code).toBe('invitation_accepted');
});

it('applies only one of two concurrent responses', async () => {
  const fixture = await createTestInvitation();

  const responses = await Promise.all([
    acceptInvitation(fixture),
    fixture.invitee.post(`/invitations/${fixture.invitation.id}/decline`),
  ]);

  expect(responses.map(response => response.status).toSorted()).toEqual([200, 409]);
});
