import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { updateRow } from '../../../test/factories.js';
import { clock, runJobs, smtpSink } from '../../../test/testServer.js';
import { exams } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../utils/time.js';

/** Sends the queued mail and returns the properties of the latest calendar file, by name. */
async function receiveCalendarEvent() {
  await runJobs();
  const calendarFile = smtpSink.messages.flatMap(message => message.attachments).at(-1);
  const lines = String(calendarFile.content).split(/\r?\n/);
  return Object.fromEntries(lines.map(line => line.split(':')));
}

async function createRegistration() {
  clock.setTime('2027-06-01T08:00Z');
  const fixture = await createCandidateFixture({
    exam: { status: 'pending_approval', createdAt: clock.now() },
  });
  await fixture.proctor.post(`${fixture.candidatePath}/registration`, {
    idDocType: 'passport',
    idDocLast4: '4821',
  });
  const firstEvent = await receiveCalendarEvent();
  clock.advanceTime(MINUTE_MS);
  return { ...fixture, firstEvent };
}

it("moves a registered candidate's event when the exam is rescheduled", async () => {
  const { manager, exam, firstEvent } = await createRegistration();

  await manager.patch(`/exams/${exam.id}`, { startAt: '2027-06-15T08:00:00Z' });

  expect(await receiveCalendarEvent()).toMatchObject({
    UID: firstEvent.UID,
    DTSTART: '20270615T080000Z',
  });
});

it('cancels the event when the exam is cancelled', async () => {
  const { manager, exam, firstEvent } = await createRegistration();

  await manager.post(`/exams/${exam.id}/cancel`);

  expect(await receiveCalendarEvent()).toMatchObject({ UID: firstEvent.UID, STATUS: 'CANCELLED' });
});

it('cancels the event when the exam is rejected', async () => {
  const { exam, firstEvent } = await createRegistration();

  await updateRow(exams, exam.id, { status: 'rejected' });

  expect(await receiveCalendarEvent()).toMatchObject({ UID: firstEvent.UID, STATUS: 'CANCELLED' });
});

it('gives an update a higher sequence number', async () => {
  const { manager, exam, firstEvent } = await createRegistration();

  await manager.patch(`/exams/${exam.id}`, { durationMin: 90 });

  const event = await receiveCalendarEvent();
  expect(Number(event.SEQUENCE)).toBeGreaterThan(Number(firstEvent.SEQUENCE));
});

it('sends no event to a candidate who has not registered', async () => {
  const { manager, exam } = await createCandidateFixture();

  await manager.post(`/exams/${exam.id}/cancel`);
  await runJobs();

  expect(smtpSink.messages).toMatchObject([{ attachments: [] }]);
});
