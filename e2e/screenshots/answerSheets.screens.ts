import {
  choosePhotos,
  getPageTile,
  openStartedExam,
  setCameraPermission,
} from '../support/answerSheets';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import { getButton, getVisibleText, pressButton, signIn } from '../support/userActions';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Smith';

async function openSeedSheets(page, cameraStatus) {
  await signIn(page, 'priya@northgate.example');
  await setCameraPermission(page, cameraStatus);
  await pressButton(page, /In progress/);
  await pressButton(page, 'Answer sheets');
  await getVisibleText(page, 'Present candidates').waitFor();
}

test('answer sheets', async ({ page }) => {
  await openSeedSheets(page, 'granted');
  await captureScreen(page, 'answer-sheets');
  await pressButton(page, /Amara.*Submitted/);
  await captureScreen(page, 'answer-sheet-submitted');
  await pressButton(page, 'Next candidate');
  await captureScreen(page, 'answer-sheet-draft');
  await getPageTile(page, 2).click();
  await captureScreen(page, 'answer-sheet-page');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'answer-sheet-page-menu');
});

test('answer sheets with the camera denied', async ({ page }) => {
  await openSeedSheets(page, 'denied');
  await captureScreen(page, 'answer-sheets-camera-denied');
  await pressButton(page, /Omar.*No pages yet/);
  await captureScreen(page, 'answer-sheet-camera-denied');
});

test('answer sheets with nobody present', async ({ page }) => {
  await openStartedExam(page, []);
  await pressButton(page, 'Answer sheets');
  await getVisibleText(page, 'Nobody is marked present').waitFor();
  await captureScreen(page, 'answer-sheets-empty');
});

test('answer sheet uploads', async ({ page, context }) => {
  await openStartedExam(page, [LONG_NAME, 'Ben Cole']);
  await pressButton(page, 'Answer sheets');
  await pressButton(page, /Maximiliana.*No pages yet/);
  await choosePhotos(getButton(page, 'Take photo'), 1);
  await pressButton(page, 'Submit for marking');
  await captureScreen(page, 'answer-sheet-confirmation');
  await pressButton(page, 'Cancel');

  await context.setOffline(true);
  await choosePhotos(getButton(page, 'Choose from photos'), 2);
  await captureScreen(page, 'answer-sheet-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'answer-sheets-offline');

  // A route that is never answered keeps the upload in progress.
  await page.route('**/pages', () => undefined);
  await context.setOffline(false);
  await pressButton(page, LONG_NAME);
  await captureScreen(page, 'answer-sheet-uploading');
});
