import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import {
  choosePhotos,
  createSheetTestApp,
  failPageUpload,
  SHEET_PARAMS,
} from '../../../test/answerSheets';
import { createTestApp } from '../../../test/testApp';
import { pressButton, pressControl } from '../../../test/userActions';

async function openList(app, cameraStatus = 'granted') {
  app.device.setCameraPermission(cameraStatus);
  await app.launch('AnswerSheets', { examId: SHEET_PARAMS.examId });
  return app;
}

it("shows a candidate's page count and status", async () => {
  await openList(createSheetTestApp(3));

  expect(await screen.findByRole('button', { name: /Amara Okafor/ })).toHaveTextContent(
    /3 pages.*Draft/,
  );
});

it('counts submitted sheets among the present candidates only', async () => {
  await openList(createSheetTestApp(3, 'submitted'));

  expect(await screen.findByText('1 of 3 submitted')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Kim')).not.toBeOnTheScreen();
});

it('leads to attendance when nobody is present', async () => {
  await openList(createTestApp('proctor'));

  expect(await screen.findByRole('button', { name: 'Open attendance' })).toBeOnTheScreen();
});

it('retries the uploads of a sheet that is no longer open', async () => {
  const app = await openList(createSheetTestApp());
  await pressButton(/Amara Okafor/);
  await failPageUpload(app);
  await pressButton('Back');

  await pressButton("1 page hasn't been uploaded. Tap to retry.");

  await waitFor(() => expect(app.sheet.pages).toHaveLength(1));
});

it('detects a blocked camera that only a request reveals', async () => {
  const app = createSheetTestApp();
  app.device.services.cameraPermission.requestAccess.mockResolvedValue('denied');

  await openList(app, 'requestable');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  it('opens Settings', async () => {
    const app = await openList(createSheetTestApp(), 'denied');

    await pressButton('Open Settings');

    expect(app.device.services.cameraPermission.openSettings).toHaveBeenCalled();
  });

  it('uploads library photos for the chosen candidate', async () => {
    const app = await openList(createSheetTestApp(), 'denied');

    await choosePhotos(app);
    await pressControl('radio', /Amara Okafor/);

    expect(await screen.findByRole('button', { name: 'Page 1' })).toBeOnTheScreen();
    expect(app.sheet.pages).toHaveLength(1);
  });

  it('removes the prompt on return from Settings with the permission', async () => {
    const app = await openList(createSheetTestApp(), 'denied');
    await screen.findByText('Camera access is off');

    focusManager.setFocused(false);
    app.device.setCameraPermission('granted');
    focusManager.setFocused(true);

    await waitFor(() => expect(screen.queryByText('Camera access is off')).not.toBeOnTheScreen());
  });
});
