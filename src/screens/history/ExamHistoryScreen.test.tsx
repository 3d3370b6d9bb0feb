import { screen } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createHistoryEntry } from '../../../dev/fakeApi/handlers/bookingHandlers';
import { createTestApp } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';

const TIMESTAMP = '2026-06-15T08:00:00Z';

function openHistory(...entries) {
  const app = createTestApp();
  app.api.data.historyByExamId[EXAM_IDS.completed] = entries;
  return app.launch('ExamHistory', { examId: EXAM_IDS.completed });
}

it("shows the actor and the center's local time", async () => {
  await openHistory(createHistoryEntry('booked', TIMESTAMP));

  expect(await screen.findByText('09:00 · Maria Lindqvist')).toBeOnTheScreen();
});

it('attributes an entry without an actor to the awarding body', async () => {
  await openHistory(createHistoryEntry('approved', TIMESTAMP, { actorName: null }));

  expect(await screen.findByText('09:00 · Awarding body')).toBeOnTheScreen();
});

it('puts the entries of one local day under one heading', async () => {
  await openHistory(
    createHistoryEntry('approved', TIMESTAMP),
    createHistoryEntry('booked', '2026-06-14T23:30:00Z'),
  );

  expect(await screen.findAllByRole('heading', { name: /Jun/ })).toHaveLength(1);
});

it.each([
  ['attendance_marked', 'present', '2 marked present'],
  ['attendance_marked', 'unknown', '2 marks cleared'],
  ['attendance_refused', 'absent', '2 late “absent” marks refused after closeout'],
  ['attendance_corrected', 'present', '2 corrected to present'],
])('words %s with %s as "%s"', async (type, attendance, expectedTitle) => {
  await openHistory(createHistoryEntry(type, TIMESTAMP, { attendance, itemCount: 2 }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('reveals every name of a long run on request', async () => {
  const subjectNames = ['Ana', 'Bo', 'Cem', 'Dee', 'Eli'];
  await openHistory(createHistoryEntry('candidate_registered', TIMESTAMP, { subjectNames }));

  await pressButton(/Show 2 more/);

  expect(screen.getByText('Ana, Bo, Cem, Dee, Eli')).toBeOnTheScreen();
});

it('explains an empty history', async () => {
  await openHistory();

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});
