import { screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton } from '../../../test/userActions';

const PARAMS = { examId: EXAM_IDS.started };
const NOTE_TEXT = 'The fire alarm rang.';

async function openNotes(app = createTestApp('proctor')) {
  await app.launch('IncidentNotes', PARAMS);
  await screen.findByLabelText('New note');
  return app;
}

async function addNote() {
  await enterText('New note', NOTE_TEXT);
  await pressButton('Add note');
  await screen.findByText(NOTE_TEXT);
}

it('lists a new note with its time and author', async () => {
  await openNotes();

  await addNote();

  expect(screen.getByText(/\d\d:\d\d · Priya Nair/)).toBeOnTheScreen();
});

it('clears the field for the next note', async () => {
  await openNotes();

  await addNote();

  await waitFor(() => expect(screen.getByLabelText('New note')).toHaveDisplayValue(''));
  expect(screen.queryByText('Describe what happened.')).not.toBeOnTheScreen();
});

it('refuses an empty note', async () => {
  await openNotes();

  await pressButton('Add note');

  expect(screen.getByText('Describe what happened.')).toBeOnTheScreen();
});

it('shows a note that was added offline as waiting', async () => {
  const app = await openNotes();
  await app.setConnected(false);

  await addNote();

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

it('sends a note that was added offline when the connection returns', async () => {
  const app = await openNotes();
  await app.setConnected(false);
  await addNote();

  await app.setConnected(true);

  await waitFor(() => expect(app.api.data.incidentNotes.at(-1).text).toBe(NOTE_TEXT));
});

it('shows a waiting note in the closeout form', async () => {
  const app = await openNotes();
  app.api.setBehavior('POST /exams/{id}/incident-notes', { failure: 'timeout' });
  await addNote();

  await app.restart('Closeout', PARAMS);

  expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
});

it("says when the server's notes could not be loaded", async () => {
  const app = createTestApp('proctor');
  app.api.setBehavior('GET /exams/{id}/incident-notes', { failure: 'timeout' });

  await openNotes(app);

  expect(await screen.findByText(/some may be missing/)).toBeOnTheScreen();
});

it('asks before it discards a typed note', async () => {
  await openNotes();
  await enterText('New note', NOTE_TEXT);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
