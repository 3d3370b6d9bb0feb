import { expect, it } from 'vitest';
import { createCandidateFixture, createTestResult } from '../../../test/candidateFactories.js';
import { createTestCandidate, updateRow } from '../../../test/factories.js';
import { examProducts } from '../../db/schema/index.js';

async function createResultFixture(center = {}) {
  const fixture = await createCandidateFixture({ center, exam: { status: 'closed_out' } });
  await createTestResult(fixture.candidate);
  return { ...fixture, resultsPath: `/exams/${fixture.exam.id}/results` };
}

it('lists nothing before results are published', async () => {
  const { manager, exam } = await createCandidateFixture({ exam: { status: 'closed_out' } });

  const response = await manager.get(`/exams/${exam.id}/results`);

  expect(response.body).toEqual({ items: [] });
});

it('replaces a preliminary result only for the candidate with an official one', async () => {
  const { manager, exam, candidate, resultsPath } = await createResultFixture();
  await createTestResult(candidate, { kind: 'official', score: 58, passed: false });
  await createTestResult(await createTestCandidate(exam, { name: 'Bo Li' }));

  const response = await manager.get(resultsPath);

  expect(response.body.items).toMatchObject([
    { candidateName: 'Ana Ruiz', seatNumber: 1, kind: 'official', score: 58, passed: false },
    { candidateName: 'Bo Li', seatNumber: 2, kind: 'preliminary', score: 74, passed: true },
  ]);
});

it.each([
  ['proctor', 'allowPreliminaryProctor'],
  ['trainer', 'allowPreliminaryTrainer'],
])('shows results to a %s with %s', async (role, flag) => {
  const fixture = await createResultFixture({ [flag]: true });

  const response = await fixture[role].get(fixture.resultsPath);

  expect(response.body.items).toMatchObject([{ score: 74 }]);
});

it.each([
  ['proctor', 'allowPreliminaryTrainer'],
  ['trainer', 'allowPreliminaryProctor'],
])('hides results from a %s with only %s', async (role, flag) => {
  const fixture = await createResultFixture({ [flag]: true });

  const response = await fixture[role].get(fixture.resultsPath);

  expect(response.status).toBe(403);
  expect(response.body.code).toBe('results_hidden_by_center');
});

it("hides results from a trainer under the awarding body's rule", async () => {
  const { trainer, product, resultsPath } = await createResultFixture({
    allowPreliminaryTrainer: true,
  });
  await updateRow(examProducts, product.id, { allowTrainerResults: false });

  const response = await trainer.get(resultsPath);

  expect(response.status).toBe(403);
  expect(response.body.code).toBe('results_hidden_by_awarding_body');
});

it('omits the seat for a trainer', async () => {
  const { trainer, resultsPath } = await createResultFixture({ allowPreliminaryTrainer: true });

  const response = await trainer.get(resultsPath);

  expect(response.body.items[0]).not.toHaveProperty('seatNumber');
});
