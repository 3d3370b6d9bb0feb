import { screen } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createCandidate, createExam } from '../../../dev/fakeApi/fixtures';
import { createIncidentNote } from '../../../dev/fakeApi/handlers/closeoutHandlers';
import { createTestApp } from '../../../test/testApp';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  pressTab,
} from '../../../test/userActions';

const PARAMS = { examId: EXAM_IDS.started };
const SUBMIT_ENDPOINT = 'POST /exams/{id}/closeout';
const REFUSAL = {
  status: 409,
  code: 'attendance_incomplete',
  message: 'Mark 1 more candidate present or absent before you close out.',
};

function createCloseoutApp({ attendance = 'present', ...examOverrides } = {}) {
  const app = createTestApp('proctor');
  const exam = createExam('proctor', {
    id: EXAM_IDS.started,
    status: 'started',
    startAt: '2026-01-14T09:00:00.000Z',
    ...examOverrides,
  });
  app.api.data.exams = [exam];
  app.api.data.candidates = [createCandidate(exam.id, 'Jonas Weber', { attendance })];
  return { ...app, exam };
}

async function openForm(app = createCloseoutApp()) {
  await app.launch('Closeout', PARAMS);
  await screen.findByText('Any incidents?');
  return app;
}

async function signAndSubmit() {
  await pressControl('checkbox', /I, Priya Nair, confirm/);
  await pressButton('Submit closeout');
}

async function waitForSubmittedBody(app) {
  await screen.findByText('Closeout submitted');
  return app.api.getRequests(SUBMIT_ENDPOINT).at(-1).body;
}

it("submits times across midnight in the center's time zone", async () => {
  const app = await openForm(
    createCloseoutApp({ startAt: '2026-01-14T21:30:00.000Z', timezone: 'Europe/Athens' }),
  );

  await pickDateTime('Started', '23:32');
  await pickDateTime('Ended', '00:34');
  await signAndSubmit();

  expect(await waitForSubmittedBody(app)).toMatchObject({
    actualStart: '2026-01-14T21:32:00.000Z',
    actualEnd: '2026-01-14T22:34:00.000Z',
  });
});

it.each([
  ['online', true],
  ['offline', false],
])('refuses to submit with an unmarked candidate when %s', async (_, isConnected) => {
  const app = await openForm(createCloseoutApp({ attendance: 'unknown' }));
  await app.setConnected(isConnected);

  await signAndSubmit();

  expect(
    await screen.findByText('Mark Jonas Weber present or absent before you submit.'),
  ).toBeOnTheScreen();
  expect(app.api.getRequests(SUBMIT_ENDPOINT)).toEqual([]);
});

it('warns about missing answer sheets without blocking the closeout', async () => {
  await openForm();
  expect(screen.getByText('0 of 1 submitted')).toBeOnTheScreen();

  await signAndSubmit();

  expect(await screen.findByText('Closeout submitted')).toBeOnTheScreen();
});

it('requires the signature', async () => {
  await openForm();

  await pressButton('Submit closeout');

  expect(screen.getByText('Confirm that the report is complete and true.')).toBeOnTheScreen();
});

it('requires the end to follow the start', async () => {
  await openForm();

  await pickDateTime('Ended', '08:30');
  await signAndSubmit();

  expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
});

it('requires a description of an incident', async () => {
  await openForm();

  await pressTab('Yes');
  await signAndSubmit();

  expect(screen.getByText('Describe the incident.')).toBeOnTheScreen();
});

it('omits the description when the answer changes back to No', async () => {
  const app = await openForm();
  await pressTab('Yes');
  await enterText('What happened?', 'A phone rang.');

  await pressTab('No');
  await signAndSubmit();

  expect(await waitForSubmittedBody(app)).toMatchObject({ incident: false, incidentNotes: '' });
});

it('reports an incident by default when the exam has a note', async () => {
  const app = createCloseoutApp();
  app.api.data.incidentNotes = [createIncidentNote(app.exam, 'A phone rang.')];
  await openForm(app);
  await screen.findByText('A phone rang.');

  await signAndSubmit();

  expect(await waitForSubmittedBody(app)).toMatchObject({ incident: true });
});

it('restores the draft after a restart', async () => {
  const app = await openForm();
  await enterText('Irregularities', 'Started late.');

  await app.restart('Closeout', PARAMS);

  expect(await screen.findByDisplayValue('Started late.')).toBeOnTheScreen();
});

it('asks for the signature again after a restart', async () => {
  const app = await openForm();
  await pressControl('checkbox', /confirm/);

  await app.restart('Closeout', PARAMS);

  expect(await screen.findByRole('checkbox')).not.toBeChecked();
});

it('stays on the previous screen when the user leaves during the request', async () => {
  const app = await openForm();
  app.api.setBehavior(SUBMIT_ENDPOINT, { delayMs: 500 });
  await signAndSubmit();

  await pressButton('Back');

  await screen.findByText('Closeout submitted');
  expect(screen.getByRole('heading', { name: 'Exams' })).toBeOnTheScreen();
});

it('saves the report on the phone when offline', async () => {
  const app = await openForm();
  await app.setConnected(false);

  await signAndSubmit();

  expect(await screen.findByText('Report saved on this phone')).toBeOnTheScreen();
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

it('shows a queued report as submitted once the connection returns', async () => {
  const app = await openForm();
  await app.setConnected(false);
  await signAndSubmit();

  await app.setConnected(true);

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

it("shows the server's refusal in the form", async () => {
  const app = await openForm();
  app.api.setBehavior(SUBMIT_ENDPOINT, { errorResponse: REFUSAL });

  await signAndSubmit();

  expect(await screen.findByText(REFUSAL.message)).toBeOnTheScreen();
});

it('reopens a queued report that the server refused', async () => {
  const app = await openForm();
  app.api.setBehavior(SUBMIT_ENDPOINT, { errorResponse: REFUSAL });
  await app.setConnected(false);
  await enterText('Irregularities', 'Started late.');
  await signAndSubmit();
  await app.setConnected(true);

  await pressButton('Review your report');

  expect(await screen.findByDisplayValue('Started late.')).toBeOnTheScreen();
});
