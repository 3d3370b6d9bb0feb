import { screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createTestApp } from '../../../test/testApp';
import { DAY_MS } from '../../utils/time';

async function launchWithCachedExams() {
  const app = createTestApp();
  await app.launch();
  await screen.findByText('IT Service Essentials');
  return app;
}

it('shows cached exams at launch before any response', async () => {
  const app = await launchWithCachedExams();
  for (const endpoint of Object.keys(app.api.handlers)) {
    app.api.handlers[endpoint] = () => new Promise(() => {});
  }

  await app.restart();

  expect(await screen.findByText('IT Service Essentials')).toBeOnTheScreen();
});

it('starts offline with cached exams under the offline banner', async () => {
  const app = await launchWithCachedExams();
  await app.setConnected(false);

  await app.restart();

  expect(await screen.findByText(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('IT Service Essentials')).toBeOnTheScreen();
});

it('discards cached data after 30 days', async () => {
  const app = await launchWithCachedExams();
  await app.setConnected(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY_MS);

  await app.restart();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('deletes a cached roster when a visibility flag changes', async () => {
  const app = createTestApp('trainer');
  const listStoredKeys = async () =>
    (await app.device.services.keyValueStorage.getAllKeys()).join();
  await app.launch('ExamDetail', { examId: EXAM_IDS.completed });
  await waitFor(async () => expect(await listStoredKeys()).toContain(EXAM_IDS.completed));
  app.api.data.currentUser.memberships[0].center.allowTrainerCandidateDetails = true;

  await app.restart();

  await waitFor(async () => expect(await listStoredKeys()).not.toContain(EXAM_IDS.completed));
});
