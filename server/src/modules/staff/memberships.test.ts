import { expect, it } from 'vitest';
import { createTestCenter, createTestExam, createTestMember } from '../../../test/factories.js';

function revokeMember(manager, member) {
  return manager.post(`/memberships/${member.membershipId}/revoke`);
}

it('lists each member with their open exams as proctor', async () => {
  const fixture = await createTestCenter();
  await createTestExam(fixture);
  await createTestExam(fixture, { status: 'completed' });

  const response = await fixture.manager.get(`/centers/${fixture.center.id}/staff`);

  expect(response.body.items).toMatchObject([
    { displayName: 'Maria Lindqvist', role: 'manager', openExamCount: 0 },
    { displayName: 'Priya Nair', role: 'proctor', openExamCount: 1 },
    { displayName: 'Tom Adler', role: 'trainer', openExamCount: 0 },
  ]);
});

it("ends a revoked member's access on their next request", async () => {
  const { center, manager, proctor } = await createTestCenter();

  await revokeMember(manager, proctor);

  expect((await proctor.get(`/centers/${center.id}/exams`)).status).toBe(404);
});

it("marks a revoked proctor's open exam as needing a proctor", async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  await revokeMember(fixture.manager, fixture.proctor);

  expect((await fixture.manager.get(`/exams/${exam.id}`)).body.needsProctor).toBe(true);
});

it('refuses to revoke the last manager', async () => {
  const { manager } = await createTestCenter();

  const response = await revokeMember(manager, manager);

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('last_manager');
});

it('lets one of two managers leave', async () => {
  const { center, manager } = await createTestCenter();
  await createTestMember(center, 'manager');

  const response = await revokeMember(manager, manager);

  expect(response.body.status).toBe('revoked');
});

it('keeps one of two managers who revoke each other', { repeats: 5 }, async () => {
  const { center, manager } = await createTestCenter();
  const otherManager = await createTestMember(center, 'manager');

  const responses = await Promise.all([
    revokeMember(manager, otherManager),
    revokeMember(otherManager, manager),
  ]);

  expect(responses.map(response => response.status).toSorted()).toEqual([200, 404]);
});

it("changes a member's role", async () => {
  const { manager, proctor } = await createTestCenter();

  await manager.patch(`/memberships/${proctor.membershipId}`, { role: 'manager' });

  expect((await proctor.get('/me')).body.memberships).toMatchObject([{ role: 'manager' }]);
});

it("refuses to change the last manager's role", async () => {
  const { manager } = await createTestCenter();

  const response = await manager.patch(`/memberships/${manager.membershipId}`, { role: 'proctor' });

  expect(response.body.code).toBe('last_manager');
});

it('gives a revoked member the role of a new invitation', async () => {
  const { center, manager, proctor } = await createTestCenter();
  await revokeMember(manager, proctor);
  const { body } = await manager.post(`/centers/${center.id}/invitations`, {
    email: proctor.email,
    role: 'trainer',
  });

  await proctor.post(`/invitations/${body.id}/accept`);

  expect((await proctor.get('/me')).body.memberships).toMatchObject([{ role: 'trainer' }]);
});
