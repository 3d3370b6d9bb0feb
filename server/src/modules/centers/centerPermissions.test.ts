import { describe, expect, it } from 'vitest';
import { createTestCenter, createTestExam } from '../../../test/factories.js';
import { createTestInvitation } from '../../../test/invitationFactory.js';

const BODY = {
  name: 'Annex',
  addressLine: '3 Wharf Lane',
  capacity: 5,
  email: 'nadia@example.com',
  role: 'manager',
};

async function createResources() {
  const fixture = await createTestInvitation();
  await createTestExam(fixture);
  return { ...fixture, membership: { id: fixture.manager.membershipId } };
}

function resolvePath(pathPattern, resources) {
  return pathPattern.replace(/:(\w+)/, (_, resourceName) => resources[resourceName].id);
}

describe.each([
  ['patch', '/centers/:center'],
  ['delete', '/centers/:center'],
  ['get', '/centers/:center/venues'],
  ['post', '/centers/:center/venues'],
  ['patch', '/venues/:venue'],
  ['delete', '/venues/:venue'],
  ['post', '/venues/:venue/rooms'],
  ['patch', '/rooms/:room'],
  ['delete', '/rooms/:room'],
  ['get', '/centers/:center/staff'],
  ['patch', '/memberships/:membership'],
  ['post', '/memberships/:membership/revoke'],
  ['post', '/centers/:center/invitations'],
  ['post', '/invitations/:invitation/resend'],
  ['delete', '/invitations/:invitation'],
])('%s %s', (method, pathPattern) => {
  it.each(['proctor', 'trainer'])('gives a %s 403', async role => {
    const resources = await createResources();

    const response = await resources[role][method](resolvePath(pathPattern, resources), BODY);

    expect(response.status).toBe(403);
  });

  it("gives another center's manager 404", async () => {
    const resources = await createResources();
    const { manager } = await createTestCenter();

    const response = await manager[method](resolvePath(pathPattern, resources), BODY);

    expect(response.status).toBe(404);
  });
});
