import { expect, it } from 'vitest';
import {
  createTestCenter,
  createTestExam,
  createTestUser,
  createTestVoucher,
  findRow,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { testCenters } from '../../db/schema/index.js';

const CENTER_INPUT = { name: 'Harbour Skills Academy', country: 'GB', timezone: 'Europe/London' };

it("makes a center's creator its manager", async () => {
  const user = await createTestUser();

  await user.post('/centers', CENTER_INPUT).expect(201);

  expect((await user.get('/me')).body.memberships).toMatchObject([
    { role: 'manager', center: CENTER_INPUT },
  ]);
});

it('creates a center with every visibility flag off', async () => {
  const user = await createTestUser();

  const response = await user.post('/centers', CENTER_INPUT);

  expect(response.body).toMatchObject({
    allowPreliminaryProctor: false,
    allowPreliminaryTrainer: false,
    allowTrainerCandidateDetails: false,
  });
});

it.each(['UTC', 'Asia/Calcutta', 'Europe/Kyiv', 'America/Argentina/Buenos_Aires'])(
  'accepts the time zone %s',
  async timezone => {
    const user = await createTestUser();

    const response = await user.post('/centers', { ...CENTER_INPUT, timezone });

    expect(response.body.timezone).toBe(timezone);
  },
);

it.each([
  ['name', '  '],
  ['country', 'United Kingdom'],
  ['country', 'UK'],
  ['country', 'XX'],
  ['country', 'EU'],
  ['timezone', 'Europe/Atlantis'],
  ['timezone', 'BST'],
  ['timezone', '+02:00'],
])('rejects the %s "%s"', async (fieldName, value) => {
  const user = await createTestUser();

  const response = await user.post('/centers', { ...CENTER_INPUT, [fieldName]: value });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.details.fieldErrors)).toEqual([fieldName]);
});

it('states the limit for a name of 201 characters', async () => {
  const user = await createTestUser();

  const response = await user.post('/centers', { ...CENTER_INPUT, name: 'a'.repeat(201) });

  expect(response.body.message).toBe('Use at most 200 characters.');
});

it('keeps both of two concurrent flag changes', async () => {
  const { center, manager } = await createTestCenter();

  await Promise.all([
    manager.patch(`/centers/${center.id}`, { allowPreliminaryProctor: true }),
    manager.patch(`/centers/${center.id}`, { allowPreliminaryTrainer: true }),
  ]);

  expect(await findRow(testCenters, center.id)).toEqual({
    ...center,
    allowPreliminaryProctor: true,
    allowPreliminaryTrainer: true,
  });
});

it('accepts an update without changes', async () => {
  const { center, manager } = await createTestCenter();

  const response = await manager.patch(`/centers/${center.id}`, {});

  expect(response.body.name).toBe(center.name);
});

it('deletes a center without history', async () => {
  const { center, manager } = await createTestCenter();

  await manager.delete(`/centers/${center.id}`).expect(204);

  expect(await findRow(testCenters, center.id)).toBeUndefined();
});

it.each([
  ['a completed exam', fixture => createTestExam(fixture, { status: 'completed' })],
  ['a voucher order', fixture => createTestVoucher(fixture)],
])('archives a center that has %s', async (_, createHistory) => {
  const fixture = await createTestCenter();
  await createHistory(fixture);

  await fixture.manager.delete(`/centers/${fixture.center.id}`).expect(204);

  expect((await findRow(testCenters, fixture.center.id)).archivedAt).not.toBeNull();
});

it('omits an archived center from the memberships of its staff', async () => {
  const { proctor } = await createTestCenter({ archivedAt: clock.now() });

  expect((await proctor.get('/me')).body.memberships).toEqual([]);
});
