import { act, screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { findById } from '../../../dev/fakeApi/errors';
import { createResult } from '../../../dev/fakeApi/handlers/resultHandlers';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';
import { queryClient } from '../../services/cache/queryClient';

const examId = EXAM_IDS.completed;

async function openResults(results?) {
  const app = createTestApp();
  if (results) {
    app.api.data.resultsByExamId[examId] = results;
  }
  await app.launch('Results', { examId });
  return app;
}

function hideResults(app, disabledReason) {
  findById(app.api.data.exams, examId).actionWindows.viewResults = { disabledReason };
}

it('shows the pass rate, average score and pass mark', async () => {
  await openResults([createResult(90), createResult(52)]);

  expect(await screen.findByText('50%')).toBeOnTheScreen();
  expect(screen.getByText('71')).toBeOnTheScreen();
  expect(screen.getByText('60')).toBeOnTheScreen();
});

it('describes the distribution to screen readers', async () => {
  await openResults([createResult(420), createResult(910), createResult(950)]);

  expect(await screen.findByLabelText(/900 to 999: 2 candidates/)).toBeOnTheScreen();
});

it('filters the failed candidates', async () => {
  await openResults();

  await pressTab('Failed 1');

  expect(screen.getByText('Inés Díaz')).toBeOnTheScreen();
  expect(screen.queryByText('Amara Okafor')).not.toBeOnTheScreen();
});

it('says when nobody failed', async () => {
  await openResults([createResult(90)]);

  await pressTab('Failed 0');

  expect(screen.getByText('Nobody failed')).toBeOnTheScreen();
});

it('searches a long list without accents', async () => {
  const otherResults = Array.from({ length: 50 }, () => createResult(70));
  await openResults([...otherResults, createResult(80, { candidateName: 'Inés Díaz' })]);

  await enterText('Search by name', 'diaz');

  expect(await screen.findByText('Inés Díaz')).toBeOnTheScreen();
});

it('labels each result while only some are official', async () => {
  await openResults([createResult(90), createResult(52, { kind: 'preliminary', seatNumber: 2 })]);

  expect(await screen.findByText('Partly official')).toBeOnTheScreen();
  expect(screen.getByText('Seat 2 · Preliminary')).toBeOnTheScreen();
});

it('says that results are not published yet', async () => {
  await openResults([]);

  expect(await screen.findByText('Not published yet')).toBeOnTheScreen();
});

it.each([
  ['results_hidden_by_center', 'Hidden by your center'],
  ['results_hidden_by_awarding_body', 'Hidden by the awarding body'],
])('explains %s without requesting the scores', async (disabledReason, expectedTitle) => {
  const app = createTestApp('trainer');
  hideResults(app, disabledReason);

  await app.launch('Results', { examId });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(app.api.getRequests('GET /exams/{id}/results')).toEqual([]);
});

it('removes cached scores from the screen once they are hidden', async () => {
  const app = await openResults();
  await screen.findByText('88');
  hideResults(app, 'results_hidden_by_awarding_body');

  await act(() => queryClient.invalidateQueries());

  await screen.findByText('Hidden by the awarding body');
  expect(screen.queryByText('88')).not.toBeOnTheScreen();
});

it.each(['Name,Score', '\uFEFFName,Score'])('shares %j with one byte order mark', async text => {
  const app = await openResults();
  app.api.handlers['GET /exams/{id}/exports/results'] = () => text;

  await pressButton('Share results');

  await waitFor(() =>
    expect(app.device.services.shareTextFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^BEB2-\d{4}-\d\d-\d\d-results\.csv$/),
      mimeType: 'text/csv',
      content: '\uFEFFName,Score',
    }),
  );
});

it('says that sharing needs a connection', async () => {
  const app = await openResults();
  await screen.findByText('88');
  await app.setConnected(false);

  await pressButton('Share results');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
