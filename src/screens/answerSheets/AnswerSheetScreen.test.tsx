import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  choosePhotos,
  createPhoto,
  createSheetTestApp,
  openSheet,
} from '../../../test/answerSheets';
import { pressButton } from '../../../test/userActions';

it('adds a page from the camera', async () => {
  const app = await openSheet(createSheetTestApp());
  app.device.services.imagePicker.capturePhoto.mockResolvedValue(createPhoto());

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Page 1' })).toBeOnTheScreen();
});

it('opens the camera once on a double tap', async () => {
  const app = await openSheet(createSheetTestApp());
  const { capturePhoto } = app.device.services.imagePicker;
  capturePhoto.mockReturnValue(new Promise(() => undefined));

  await pressButton('Take photo');
  await pressButton('Take photo');

  expect(capturePhoto).toHaveBeenCalledTimes(1);
});

it('reports a camera failure', async () => {
  const app = await openSheet(createSheetTestApp());
  app.device.services.imagePicker.capturePhoto.mockRejectedValue(new Error('camera_unavailable'));

  await pressButton('Take photo');

  expect(await screen.findByText(/Couldn't open the camera/)).toBeOnTheScreen();
});

it('limits the photo selection to the remaining pages', async () => {
  const app = await openSheet(createSheetTestApp(3));

  await choosePhotos(app, []);

  expect(app.device.services.imagePicker.pickPhotos).toHaveBeenCalledWith(17);
});

it('states the limit instead of offering a 21st page', async () => {
  await openSheet(createSheetTestApp(20));

  expect(screen.getByText(/at most 20 pages/)).toBeOnTheScreen();
  expect(screen.queryByText(/Take photo|Choose from photos/)).not.toBeOnTheScreen();
});

it('reorders a page with a screen reader action', async () => {
  const { sheet } = await openSheet(createSheetTestApp(2));
  const [firstPage, secondPage] = sheet.pages;

  fireEvent(screen.getByRole('button', { name: 'Page 1' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move later' },
  });

  await waitFor(() => expect(sheet.pages).toEqual([secondPage, firstPage]));
});

it('deletes a page after a confirmation', async () => {
  const { sheet } = await openSheet(createSheetTestApp(2));
  const [, secondPage] = sheet.pages;

  await pressButton('Delete page 1');
  await pressButton('Delete');

  await screen.findByText('Page deleted');
  expect(sheet.pages).toEqual([secondPage]);
});

it('disables submission without pages', async () => {
  await openSheet(createSheetTestApp());

  expect(screen.getByRole('button', { name: 'Submit for marking' })).toBeDisabled();
});

it("confirms the candidate's name and the page count before submission", async () => {
  const { sheet } = await openSheet(createSheetTestApp(2));

  await pressButton('Submit for marking');

  expect(screen.getByText('Submit 2 pages for Amara Okafor?')).toBeOnTheScreen();
  expect(sheet.status).toBe('draft');
});

it('opens the next present candidate after submission', async () => {
  await openSheet(createSheetTestApp(1));

  await pressButton('Submit for marking');
  await pressButton('Submit');

  expect(await screen.findByRole('heading', { name: 'Inés Díaz' })).toBeOnTheScreen();
});

it('stays on the sheet when the submission fails', async () => {
  const app = await openSheet(createSheetTestApp(1));
  await app.setConnected(false);

  await pressButton('Submit for marking');
  await pressButton('Submit');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
});

it('is read-only after submission', async () => {
  await openSheet(createSheetTestApp(2, 'submitted'));

  expect(screen.getByRole('button', { name: 'Page 1' })).toHaveProp('accessibilityActions', [
    { name: 'activate' },
  ]);
  expect(screen.queryByRole('button', { name: /Delete|photo|Submit/ })).not.toBeOnTheScreen();
});
