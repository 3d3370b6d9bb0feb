import { expect, it } from 'vitest';
import { findRow } from '../../../test/factories.js';
import { createTestInvitation } from '../../../test/invitationFactory.js';
import { anonymousClient, clock } from '../../../test/testServer.js';
import { invitations } from '../../db/schema/index.js';
import { DAY_MS } from '../../utils/time.js';

it('links to the app', async () => {
  const { token } = await createTestInvitation();

  const response = await anonymousClient.get(`/join/${token}`);

  expect(response.text).toContain(`href="invigil://invitations/${token}"`);
});

it.each(['head', 'get'])('changes nothing when a mail scanner sends %s', async method => {
  const { invitation, token } = await createTestInvitation();
  const expectedRow = await findRow(invitations, invitation.id);

  await anonymousClient[method](`/join/${token}`).expect(200);

  expect(await findRow(invitations, invitation.id)).toEqual(expectedRow);
});

it("keeps markup in the center's name as text", async () => {
  const { token } = await createTestInvitation({ name: '<b>Northgate</b>' });

  const response = await anonymousClient.get(`/join/${token}`);

  expect(response.text).toContain('&lt;b>Northgate');
  expect(response.text).not.toContain('<b>');
});

it('says that an invitation has expired', async () => {
  const { token } = await createTestInvitation();
  clock.advanceTime(7 * DAY_MS);

  const response = await anonymousClient.get(`/join/${token}`).expect(410);

  expect(response.text).toContain('This invitation has expired.');
});

it('explains an unknown link', async () => {
  const response = await anonymousClient.get('/join/unknown%00').expect(404);

  expect(response.text).toContain('This link no longer works');
});
