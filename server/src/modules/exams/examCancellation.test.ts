import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestVoucher,
  findRow,
} from '../../../test/factories.js';
import { clock, runJobs, smtpSink } from '../../../test/testServer.js';
import { vouchers } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../utils/time.js';

it.each(['pending_approval', 'approved', 'rejected'])(
  'cancels an exam that is %s',
  async status => {
    const fixture = await createTestCenter();
    const exam = await createTestExam(fixture, { status });

    const response = await fixture.manager.post(`/exams/${exam.id}/cancel`);

    expect(response.body.status).toBe('cancelled');
  },
);

it('cancels an exam that was not approved in time', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'pending_approval' });
  clock.setTime(exam.endAt);

  const response = await fixture.manager.post(`/exams/${exam.id}/cancel`);

  expect(response.body.status).toBe('cancelled');
});

it('refuses to cancel an approved exam at its start', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  clock.setTime(exam.startAt);

  const response = await fixture.manager.post(`/exams/${exam.id}/cancel`);

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('exam_started');
});

it('releases a redeemed voucher', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const candidate = await createTestCandidate(exam, { registered: true });
  const voucher = await createTestVoucher(fixture, {
    candidateId: candidate.id,
    state: 'redeemed',
  });

  await fixture.manager.post(`/exams/${exam.id}/cancel`);

  expect(await findRow(vouchers, voucher.id)).toMatchObject({
    state: 'not_scheduled',
    candidateId: null,
  });
});

it('notifies only the candidates who have been invited', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const invitedCandidate = await createTestCandidate(exam);
  await createTestCandidate(exam, { invitedAt: null });

  await fixture.manager.post(`/exams/${exam.id}/cancel`);
  await runJobs();

  expect(smtpSink.messages).toMatchObject([
    { recipients: [invitedCandidate.email], subject: 'Cancelled: IT Service Essentials' },
  ]);
});

it('retries a notice after SMTP has failed', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const candidate = await createTestCandidate(exam);
  await fixture.manager.post(`/exams/${exam.id}/cancel`);
  smtpSink.isAvailable = false;
  await runJobs();
  smtpSink.isAvailable = true;

  clock.advanceTime(MINUTE_MS);
  await runJobs();

  expect(smtpSink.getMessagesTo(candidate.email)).toHaveLength(1);
});
