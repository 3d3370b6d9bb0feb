import { screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { EXAM_IDS, getCandidateId } from '../dev/fakeApi/coreData';
import { createAnswerSheet } from '../dev/fakeApi/handlers/answerSheetHandlers';
import { listRoster } from '../dev/fakeApi/handlers/examHandlers';
import { createTestApp } from './testApp';
import { pressButton } from './userActions';

// Reanimated warns because react-native-sortables passes it dependency arrays, and because Jest's
// ScrollView has no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

export const UPLOAD_ENDPOINT = 'POST /answer-sheets/{id}/pages';

/** The route params of Amara Okafor's sheet. */
export const SHEET_PARAMS = {
  examId: EXAM_IDS.started,
  candidateId: getCandidateId(EXAM_IDS.started, 1),
};

export function createPhoto(name = 'page.jpg', sizeBytes = 1000) {
  return { uri: `file:///photos/${name}`, name, mimeType: 'image/jpeg', sizeBytes };
}

/** Everyone in the started exam is present, except Daniel Kim. `sheet` is Amara Okafor's. */
export function createSheetTestApp(pageCount = 0, status = 'draft') {
  const app = createTestApp('proctor');
  for (const candidate of listRoster(app.api.data, EXAM_IDS.started)) {
    candidate.attendance = candidate.name === 'Daniel Kim' ? 'absent' : 'present';
  }
  const sheet = createAnswerSheet(SHEET_PARAMS.candidateId, pageCount, status);
  app.api.data.answerSheets.push(sheet);
  return { ...app, sheet };
}

export async function openSheet(app) {
  await app.launch('AnswerSheet', SHEET_PARAMS);
  await screen.findByRole('heading', { name: 'Amara Okafor' });
  return app;
}

export function choosePhotos(app, photos = [createPhoto()]) {
  app.device.services.imagePicker.pickPhotos.mockResolvedValue(photos);
  return pressButton('Choose from photos');
}

/** Adds a photo whose first upload fails with a 503. */
export async function failPageUpload(app) {
  const errorResponse = { status: 503, code: 'unavailable', message: 'Storage is unavailable.' };
  app.api.setBehavior(UPLOAD_ENDPOINT, { errorResponse });
  await choosePhotos(app);
  await screen.findByText(errorResponse.message);
  app.api.setBehavior(UPLOAD_ENDPOINT, null);
}
