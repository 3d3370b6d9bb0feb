import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { createTestCandidate } from '../../../test/factories.js';

async function listSeats({ proctor, exam }) {
  const response = await proctor.get(`/exams/${exam.id}/candidates`);
  return response.body.items.map(({ seatNumber, name }) => `${seatNumber} ${name}`);
}

it('swaps seats with the candidate who has the chosen seat', async () => {
  const fixture = await createCandidateFixture();
  await createTestCandidate(fixture.exam, { name: 'Bo Li' });

  await fixture.proctor.patch(fixture.candidatePath, { seatNumber: 2 });

  expect(await listSeats(fixture)).toEqual(['1 Bo Li', '2 Ana Ruiz']);
});

it('moves a candidate to a free seat', async () => {
  const fixture = await createCandidateFixture();
  await createTestCandidate(fixture.exam, { name: 'Bo Li' });

  await fixture.proctor.patch(fixture.candidatePath, { seatNumber: 20 });

  expect(await listSeats(fixture)).toEqual(['2 Bo Li', '20 Ana Ruiz']);
});

it("leaves another exam's seats unchanged", async () => {
  const fixture = await createCandidateFixture();
  const otherFixture = await createCandidateFixture();

  await fixture.proctor.patch(fixture.candidatePath, { seatNumber: 2 });
  await fixture.proctor.patch(fixture.candidatePath, { seatNumber: 1 });

  expect(await listSeats(otherFixture)).toEqual(['1 Ana Ruiz']);
});

it('accepts parallel moves to one seat', async () => {
  const { proctor, exam, candidate } = await createCandidateFixture();
  const roster = [candidate, await createTestCandidate(exam), await createTestCandidate(exam)];

  const responses = await Promise.all(
    roster.map(({ id }) => proctor.patch(`/candidates/${id}`, { seatNumber: 9 })),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
});

it.each([21, 2 ** 40])('refuses seat %i in a room of 20', async seatNumber => {
  const { proctor, candidatePath } = await createCandidateFixture();

  const response = await proctor.patch(candidatePath, { seatNumber });

  expect(response.status).toBe(422);
  expect(response.body.message).toBe('Room 2 has only 20 seats.');
});

it('records extra time after the exam has started', async () => {
  const { proctor, candidatePath } = await createCandidateFixture({ exam: { status: 'started' } });

  const response = await proctor.patch(candidatePath, { extraTimeMin: 15 });

  expect(response.body.extraTimeMin).toBe(15);
});

it.each([-1, 1.5, 481])('refuses %d extra minutes', async extraTimeMin => {
  const { proctor, candidatePath } = await createCandidateFixture();

  const response = await proctor.patch(candidatePath, { extraTimeMin });

  expect(response.body.message).toBe('Enter whole minutes from 0 to 480.');
});

it('refuses a change after the closeout', async () => {
  const { proctor, candidatePath } = await createCandidateFixture({
    exam: { status: 'closed_out' },
  });

  const response = await proctor.patch(candidatePath, { seatNumber: 2 });

  expect(response.body.code).toBe('exam_closed_out');
});

it.each([
  [{ seatNumber: 2, extraTimeMin: 0 }, 'seat_changed'],
  [{ seatNumber: 1, extraTimeMin: 15 }, 'extra_time_changed'],
])('records %j in the history as %s', async (changes, expectedType) => {
  const { manager, proctor, exam, candidatePath } = await createCandidateFixture();

  await proctor.patch(candidatePath, changes);

  expect((await manager.get(`/exams/${exam.id}/history`)).body.items).toMatchObject([
    { type: expectedType, actorName: 'Priya Nair', subjectNames: ['Ana Ruiz'] },
  ]);
});
