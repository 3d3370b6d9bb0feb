import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { createTestVoucher, findRow } from '../../../test/factories.js';
import { vouchers } from '../../db/schema/index.js';

it('removes a candidate from the roster', async () => {
  const { proctor, exam, candidatePath } = await createCandidateFixture();

  await proctor.delete(candidatePath).expect(204);

  expect((await proctor.get(`/exams/${exam.id}/candidates`)).body.items).toEqual([]);
});

it.each(['scheduled', 'redeemed'])('releases a %s voucher', async state => {
  const fixture = await createCandidateFixture();
  const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id, state });

  await fixture.proctor.delete(fixture.candidatePath);

  expect(await findRow(vouchers, voucher.id)).toMatchObject({
    state: 'not_scheduled',
    candidateId: null,
  });
});

it('refuses a removal once the exam has started', async () => {
  const { manager, candidatePath } = await createCandidateFixture({ exam: { status: 'started' } });

  const response = await manager.delete(candidatePath);

  expect(response.body.code).toBe('exam_started');
});
