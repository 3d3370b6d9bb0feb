import { screen, waitFor } from '@testing-library/react-native';
import {
  choosePhotos,
  createPhoto,
  createSheetTestApp,
  failPageUpload,
  openSheet,
  SHEET_PARAMS,
  UPLOAD_ENDPOINT,
} from '../../../test/answerSheets';
import { pressButton } from '../../../test/userActions';

function listSentFileNames(app) {
  return app.api.getRequests(UPLOAD_ENDPOINT).map(request => request.body.get('file').name);
}

async function choosePhotosOffline(photos?) {
  const app = await openSheet(createSheetTestApp());
  await app.setConnected(false);
  await choosePhotos(app, photos);
  return app;
}

it('says "You\'re offline" without a request', async () => {
  const app = await choosePhotosOffline();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(listSentFileNames(app)).toEqual([]);
});

it('blocks submission while a page is not uploaded', async () => {
  await choosePhotosOffline();

  expect(screen.getByRole('button', { name: 'Submit for marking' })).toBeDisabled();
});

it('uploads a failed page on Retry', async () => {
  const app = await openSheet(createSheetTestApp());
  await failPageUpload(app);

  await pressButton('Retry page 1');

  await waitFor(() => expect(app.sheet.pages).toHaveLength(1));
});

it('sends the pages in order when the connection returns', async () => {
  const app = await choosePhotosOffline([createPhoto('1.jpg'), createPhoto('2.jpg')]);

  await app.setConnected(true);

  await waitFor(() => expect(listSentFileNames(app)).toEqual(['1.jpg', '2.jpg']));
});

it('keeps a photo across a restart', async () => {
  const app = await choosePhotosOffline();

  await app.restart('AnswerSheet', SHEET_PARAMS);

  expect(await screen.findByRole('button', { name: 'Retry page 1' })).toBeOnTheScreen();
});

it("hides one user's photos from the next user", async () => {
  const app = await choosePhotosOffline();
  screen.unmount();
  app.device.setConnected(true);
  await app.device.services.tokenStorage.removeToken();
  app.api.data.currentUser.id = 'another-user';

  await openSheet(app);

  expect(screen.getByText('0 of 20')).toBeOnTheScreen();
});

it('uploads one page at a time', async () => {
  const app = await openSheet(createSheetTestApp());
  app.api.handlers[UPLOAD_ENDPOINT] = () => new Promise(() => undefined);

  await choosePhotos(app, [createPhoto('1.jpg'), createPhoto('2.jpg')]);

  expect(await screen.findByText('Waiting to upload')).toBeOnTheScreen();
  expect(listSentFileNames(app)).toEqual(['1.jpg']);
});

it('adds no second page on Retry after a lost response', async () => {
  const app = await openSheet(createSheetTestApp());
  app.api.setBehavior(UPLOAD_ENDPOINT, { failure: 'lostResponse' });
  await choosePhotos(app);

  await pressButton('Retry page 1');

  await screen.findByRole('button', { name: 'Page 1' });
  expect(app.sheet.pages).toHaveLength(1);
});

it('skips a photo over 10 MiB and states the limit', async () => {
  const app = await openSheet(createSheetTestApp());

  await choosePhotos(app, [createPhoto('1.jpg', 10 * 1024 * 1024 + 1), createPhoto('2.jpg')]);

  expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
  await waitFor(() => expect(listSentFileNames(app)).toEqual(['2.jpg']));
});

it('shows why the server refused a photo, without Retry', async () => {
  const app = await openSheet(createSheetTestApp());
  const errorResponse = { status: 422, code: 'image_damaged', message: 'This photo is damaged.' };
  app.api.setBehavior(UPLOAD_ENDPOINT, { errorResponse });

  await choosePhotos(app);

  expect(await screen.findByText('This photo is damaged.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('deletes a photo that was not uploaded', async () => {
  await choosePhotosOffline();

  await pressButton('Delete page 1');
  await pressButton('Delete');

  expect(await screen.findByText('0 of 20')).toBeOnTheScreen();
});
