import { act, screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createPhoto } from '../../../test/answerSheets';
import { createTestApp } from '../../../test/testApp';
import { ATTENDANCE_ENDPOINT, createErrorBehavior } from '../../../test/testQueue';
import { pressButton, pressControl, pressTab } from '../../../test/userActions';
import { enqueueCloseout } from '../../services/sync/queueActions';
import { addPageUploads } from '../../store/pageUploadStore';

async function markAmaraAbsent(app) {
  await app.launch('Attendance', { examId: EXAM_IDS.started });
  await pressControl('radio', 'Absent: Amara Okafor');
  return app;
}

function markWithErrorResponse(status, message?) {
  const app = createTestApp('proctor');
  app.api.setBehavior(ATTENDANCE_ENDPOINT, createErrorBehavior(status, 'failed', message));
  return markAmaraAbsent(app);
}

async function openConflict() {
  const app = createTestApp('proctor');
  app.api.data.nextAttendanceDecisions.set(app.api.data.candidates[0].id, {
    outcome: 'conflict',
    conflict: {
      operationId: 'other-phone',
      recordedByName: 'Maria Lindqvist',
      recordedAt: new Date().toISOString(),
    },
  });
  await markAmaraAbsent(app);
  await pressButton('Amara Okafor was marked Present on another phone');
  return app;
}

async function openRefusal() {
  await markWithErrorResponse(409, 'This exam was cancelled.');
  await pressButton('Amara Okafor was not changed. This exam was cancelled.');
}

it('lists the exams that are ready without a connection', async () => {
  await createTestApp('proctor').launch('Sync');

  expect(await screen.findByText('Project Management Foundation')).toBeOnTheScreen();
  expect(screen.getByText(/ · 4 candidates$/)).toBeOnTheScreen();
});

it('shows pending marks with their last error', async () => {
  await markWithErrorResponse(503, 'The server is busy.');

  await pressButton('1 change is waiting to send');

  expect(await screen.findByText('1 attendance mark')).toBeOnTheScreen();
  expect(screen.getByText('Last try: The server is busy.')).toBeOnTheScreen();
});

it('sends pending marks at once on Retry', async () => {
  const { api } = await markWithErrorResponse(503);
  await pressButton('1 change is waiting to send');
  const requestCount = api.getRequests(ATTENDANCE_ENDPOINT).length;

  await pressButton('Retry');

  expect(api.getRequests(ATTENDANCE_ENDPOINT).length).toBeGreaterThan(requestCount);
});

it('does not say that everything is sent while a page is not uploaded', async () => {
  const app = createTestApp('proctor');
  await app.launch('Sync');
  await screen.findByText('Everything is sent');
  await app.setConnected(false);

  await act(async () =>
    addPageUploads(EXAM_IDS.started, app.api.data.candidates[0].id, [createPhoto()]),
  );

  expect(await screen.findByText('1 answer sheet page')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is sent')).not.toBeOnTheScreen();
});

it('deletes the pages of an exam that the user can no longer see', async () => {
  const app = createTestApp('proctor');
  await app.launch('Sync');
  await screen.findByText('Everything is sent');
  app.api.setBehavior('POST /candidates/{id}/answer-sheet', createErrorBehavior(404));
  await act(async () => addPageUploads('hidden-exam', 'hidden-candidate', [createPhoto()]));

  await pressButton('Delete 1 answer sheet page');
  await pressButton('Delete');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('says who had marked Present, and when', async () => {
  await openConflict();

  expect(
    await screen.findByText(/Maria Lindqvist had marked Present at \d\d:\d\d/),
  ).toBeOnTheScreen();
});

it('offers only to report an absence once the exam is closed out', async () => {
  const app = await openConflict();
  app.api.data.exams.find(({ id }) => id === EXAM_IDS.started).status = 'closed_out';

  await app.restart('Sync');

  expect(
    await screen.findByRole('button', { name: 'Report Absent: Amara Okafor' }),
  ).toBeOnTheScreen();
});

it('sends nothing more for Keep Present', async () => {
  const { api } = await openConflict();

  await pressButton('Keep Present: Amara Okafor');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(api.data.attendanceRecords).toHaveLength(1);
});

it("names the other phone's mark when Absent is confirmed", async () => {
  const { api } = await openConflict();

  await pressButton('Mark Absent: Amara Okafor');

  await waitFor(() =>
    expect(api.data.attendanceRecords[1]).toMatchObject({
      attendance: 'absent',
      previousOperationId: 'other-phone',
    }),
  );
});

it('shows a refused mark by name with its reason', async () => {
  await openRefusal();

  expect(await screen.findByText('This exam was cancelled.')).toBeOnTheScreen();
  expect(screen.getByText(/^Amara Okafor: Absent at \d\d:\d\d/)).toBeOnTheScreen();
});

it('removes a refused mark when it is dismissed', async () => {
  await openRefusal();

  await pressButton('Dismiss');
  await pressButton('Delete');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('reopens a refused closeout as the draft', async () => {
  const app = createTestApp('proctor');
  const [exam] = app.api.data.exams;
  const irregularities = 'Started 2 minutes late.';
  app.api.setBehavior('POST /exams/{id}/closeout', createErrorBehavior(409));
  await app.launch('Sync');
  await screen.findByText('Everything is sent');
  await act(() =>
    enqueueCloseout(exam, {
      actualStart: exam.startAt,
      actualEnd: exam.endAt,
      irregularities,
      incident: false,
      signatureConfirmed: true,
    }),
  );

  await pressButton('Reopen report');

  expect(await screen.findByDisplayValue(irregularities)).toBeOnTheScreen();
});

it('warns before signing out with unsent marks', async () => {
  await markWithErrorResponse(503);
  await pressButton('Done');
  await pressTab('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText("1 change hasn't been sent")).toBeOnTheScreen();
});
