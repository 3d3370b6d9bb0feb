import { act, screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { FakeApiError } from '../../../dev/fakeApi/errors';
import { createCandidate, createExam, getTimestampAfter } from '../../../dev/fakeApi/fixtures';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';
import { queryClient } from '../../services/cache/queryClient';
import { DAY_MS, MINUTE_MS } from '../../utils/time';

const COMPLETED_EXAM = { status: 'completed', startAt: getTimestampAfter(-DAY_MS) };

async function openExam(role, overrides = {}) {
  const app = createTestApp(role);
  const exam = createExam(role, { id: EXAM_IDS.approved, ...overrides });
  app.api.data.exams = [exam];
  await app.launch('ExamDetail', { examId: exam.id });
  await screen.findByRole('heading', { name: exam.product.title });
  return { app, exam };
}

async function cancelExam() {
  await pressButton('More actions');
  await pressButton('Cancel exam');
  await screen.findByText('Cancel IT Service Essentials?');
  await pressButton('Cancel exam');
}

it('lists non-registered candidates under their own tab', async () => {
  await openExam('proctor');

  await pressTab('Non-registered 1');

  expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Amara Okafor')).not.toBeOnTheScreen();
});

it('disables invitations after the deadline', async () => {
  await openExam('proctor', { registrationDeadline: getTimestampAfter(-MINUTE_MS) });

  expect(screen.getByRole('button', { name: 'Invite candidates' })).toBeDisabled();
});

it('omits the actions that have closed from the menu of a completed exam', async () => {
  await openExam('manager', COMPLETED_EXAM);

  await pressButton('More actions');

  expect(
    screen.queryByRole('button', { name: /Cancel exam|Edit exam|Attendance/ }),
  ).not.toBeOnTheScreen();
});

it.each(['Invite candidates', 'Send reminder'])(
  'lists "%s" as disabled in the menu of a completed exam',
  async name => {
    await openExam('manager', COMPLETED_EXAM);

    await pressButton('More actions');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('keeps the search field when a searched roster becomes short', async () => {
  const app = createTestApp();
  app.api.data.candidates = Array.from({ length: 26 }, (_, index) =>
    createCandidate(EXAM_IDS.approved, `Candidate ${index}`),
  );
  await app.launch('ExamDetail', { examId: EXAM_IDS.approved });
  await enterText('Search candidates', '25');

  app.api.data.candidates.pop();
  await act(() => queryClient.invalidateQueries());

  await screen.findByText('No matches');
  expect(screen.getByLabelText('Search candidates')).toHaveDisplayValue('25');
});

it('says when attendance opens', async () => {
  await openExam('proctor');

  expect(screen.getByRole('button', { name: 'Attendance', disabled: true })).toHaveTextContent(
    /Opens \w{3} \d\d:\d\d/,
  );
});

it('opens attendance at the start without a connection', async () => {
  const { app, exam } = await openExam('proctor');
  await app.setConnected(false);

  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(exam.startAt));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Attendance' })).toBeEnabled());
});

it('hides the actions that a trainer never has', async () => {
  await openExam('trainer');

  expect(screen.queryByRole('button', { name: /Attendance|Print material/ })).not.toBeOnTheScreen();
});

it("names the time zone when it differs from the phone's", async () => {
  await openExam('manager', { timezone: 'Europe/Athens', startAt: '2027-06-15T06:00:00Z' });

  expect(screen.getByText(/09:00–10:00 · Athens time/)).toBeOnTheScreen();
});

it('shows the reason for a rejection and offers to rebook', async () => {
  await openExam('manager', { status: 'rejected', rejectionReason: 'The paper is being revised.' });

  expect(screen.getByText(/The paper is being revised\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel and rebook' })).toBeEnabled();
});

it('marks an exam that is still pending at its start', async () => {
  await openExam('manager', { status: 'pending_approval', startAt: getTimestampAfter(-MINUTE_MS) });

  expect(screen.getByText('Not approved in time')).toBeOnTheScreen();
});

it('cancels the exam after a confirmation', async () => {
  await openExam('manager');

  await cancelExam();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('hides the actions that the viewer has lost after a 403', async () => {
  const { app, exam } = await openExam('manager');
  app.api.handlers['POST /exams/{id}/cancel'] = () => {
    exam.actionWindows = {};
    throw new FakeApiError({ status: 403, code: 'forbidden', message: 'Not allowed.' });
  };

  await cancelExam();

  await waitFor(() => expect(screen.queryByText('Invite candidates')).not.toBeOnTheScreen());
});
