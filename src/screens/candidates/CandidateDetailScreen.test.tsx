import { screen } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createCandidateApp, NON_REGISTERED_SEAT } from '../../../test/candidateApp';
import { pressButton } from '../../../test/userActions';

it('shows the email address and the masked ID document', async () => {
  await createCandidateApp().openScreen();

  expect(await screen.findByText('amaraokafor@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Passport ••4821')).toBeOnTheScreen();
});

it('opens from the roster without a connection', async () => {
  const app = createCandidateApp();
  await app.openScreen('ExamDetail');
  await screen.findByText('Amara Okafor');
  await app.setConnected(false);

  await pressButton(/Amara Okafor/);

  expect(await screen.findByText('Passport ••4821')).toBeOnTheScreen();
});

it('tells a trainer why the details are missing', async () => {
  const app = createCandidateApp({ role: 'trainer' });
  app.candidate.email = undefined;

  await app.openScreen();

  expect(await screen.findByText(/doesn't show email addresses and ID data/)).toBeOnTheScreen();
});

it('offers a trainer no way to change the candidate', async () => {
  await createCandidateApp({ role: 'trainer', seatNumber: NON_REGISTERED_SEAT }).openScreen();

  await screen.findByText('Non-registered');
  expect(screen.queryAllByRole('button', { name: /Register|Correct|Remove|Seat/ })).toEqual([]);
});

it('says why a candidate of a started exam cannot be removed', async () => {
  await createCandidateApp({ examId: EXAM_IDS.started }).openScreen();

  const button = await screen.findByRole('button', { name: /Remove candidate/, disabled: true });
  expect(button).toHaveTextContent(/Exam has started/);
});

it('removes the candidate after a confirmation that names them', async () => {
  const app = createCandidateApp();
  await app.openScreen();

  await pressButton('Remove candidate');
  await screen.findByText('Remove Amara Okafor?');
  await pressButton('Remove');

  expect(await screen.findByText('Amara Okafor was removed')).toBeOnTheScreen();
  expect(app.api.data.candidates).not.toContain(app.candidate);
});

it('keeps the candidate when the confirmation is cancelled', async () => {
  const app = createCandidateApp();
  await app.openScreen();

  await pressButton('Remove candidate');
  await pressButton('Cancel');

  expect(app.api.getRequests('DELETE /candidates/{id}')).toEqual([]);
});

it('shows why the server refused a removal', async () => {
  const app = createCandidateApp();
  app.api.setBehavior('DELETE /candidates/{id}', {
    errorResponse: { status: 409, code: 'exam_started', message: 'This exam has already started.' },
  });
  await app.openScreen();

  await pressButton('Remove candidate');
  await pressButton('Remove');

  expect(await screen.findByText('This exam has already started.')).toBeOnTheScreen();
});

it.each(['CandidateDetail', 'EditCandidate'])(
  'says on %s that the candidate was removed',
  async routeName => {
    const app = createCandidateApp();
    app.api.data.candidates = [];

    await app.openScreen(routeName);

    expect(await screen.findByText('No longer on this exam')).toBeOnTheScreen();
  },
);

it("shows the candidate's own result", async () => {
  await createCandidateApp({ examId: EXAM_IDS.completed, seatNumber: 3 }).openScreen();

  expect(await screen.findByText('52')).toBeOnTheScreen();
  expect(screen.getByText('Fail')).toBeOnTheScreen();
});

it("says that a started exam's result is not published yet", async () => {
  await createCandidateApp({ examId: EXAM_IDS.started }).openScreen();

  expect(await screen.findByText('Not published yet')).toBeOnTheScreen();
});

it('requests no result when results are hidden', async () => {
  const app = createCandidateApp({ examId: EXAM_IDS.completed });
  app.exam.actionWindows.viewResults = { disabledReason: 'results_hidden_by_center' };

  await app.openScreen();

  await screen.findByText('Passport ••4821');
  expect(app.api.getRequests('GET /exams/{id}/results')).toEqual([]);
});
