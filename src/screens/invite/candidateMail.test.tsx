import { screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createCandidate, getTimestampAfter } from '../../../dev/fakeApi/fixtures';
import { createTestApp } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';
import { HOUR_MS } from '../../utils/time';

const examId = EXAM_IDS.approved;
const PENDING = { delivery: { kind: 'invitation', status: 'pending', failureReason: null } };
const FAILED = {
  delivery: { kind: 'invitation', status: 'failed', failureReason: 'recipient_rejected' },
};

/** Candidate detail shows the first candidate of the roster. */
async function openScreen(routeName, rosterOverrides) {
  const app = createTestApp('proctor');
  const roster = rosterOverrides.map(overrides => createCandidate(examId, 'Wei Zhang', overrides));
  app.api.data.candidates = roster;
  await app.launch(routeName, { examId, candidateId: roster[0]?.id });
  return { ...app, roster };
}

describe('Exam detail', () => {
  it('counts the reminders that can be sent now', async () => {
    await openScreen('ExamDetail', [
      {},
      { nextReminderAt: getTimestampAfter(-HOUR_MS) },
      { nextReminderAt: getTimestampAfter(HOUR_MS) },
      { registered: true },
      FAILED,
    ]);

    expect(await screen.findByText('2 can be sent now')).toBeOnTheScreen();
  });

  it.each([
    ['Nobody invited yet', []],
    ['All have registered', [{ registered: true }]],
    ['Invitation not sent', [FAILED]],
  ])('disables reminders with "%s"', async (reason, rosterOverrides) => {
    await openScreen('ExamDetail', rosterOverrides);

    expect(await screen.findByRole('button', { name: reason })).toBeDisabled();
  });

  it('shows the next allowed time after a reminder', async () => {
    await openScreen('ExamDetail', [{}]);

    await pressButton('Send reminder');

    expect(await screen.findByRole('button', { name: /Next allowed \d\d:\d\d/ })).toBeDisabled();
  });

  it('says how many reminders were skipped', async () => {
    const { api } = await openScreen('ExamDetail', [{}]);
    api.handlers['POST /exams/{id}/reminders'] = () => ({ queuedCount: 1, skippedCount: 2 });

    await pressButton('Send reminder');

    expect(await screen.findByText('Sending 1 reminder · 2 skipped')).toBeOnTheScreen();
  });

  it('says that a reminder needs a connection', async () => {
    const app = await openScreen('ExamDetail', [{}]);
    await screen.findByText('1 can be sent now');
    await app.setConnected(false);

    await pressButton('Send reminder');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('shows a failure as soon as a pending mail fails', async () => {
    const { roster } = await openScreen('ExamDetail', [PENDING]);
    await screen.findByText('Sending 1 email');

    Object.assign(roster[0], FAILED);

    expect(await screen.findByText('Not sent · Mailbox not found')).toBeOnTheScreen();
  });

  it('retries all failures at once', async () => {
    await openScreen('ExamDetail', [FAILED, FAILED]);

    await pressButton('Retry all');

    await waitFor(() => expect(screen.queryByText("2 emails weren't sent")).not.toBeOnTheScreen());
  });
});

describe('Candidate detail', () => {
  it('reminds only this candidate', async () => {
    const { roster } = await openScreen('CandidateDetail', [{}, {}]);

    await pressButton('Send reminder');

    await screen.findByText(/Next allowed/);
    expect(roster.map(candidate => candidate.reminderCount)).toEqual([1, 0]);
  });

  it("retries only this candidate's failed invitation", async () => {
    const { roster } = await openScreen('CandidateDetail', [FAILED, FAILED]);

    await pressButton('Retry for Wei Zhang');

    await screen.findByText(/^Sent · /);
    expect(roster.map(candidate => candidate.delivery)).toEqual([null, FAILED.delivery]);
  });
});
