import { fireEvent, screen } from '@testing-library/react-native';
import { createSheetTestApp, SHEET_PARAMS } from '../../../test/answerSheets';
import { pressButton } from '../../../test/userActions';

async function openFirstPage(status = 'draft') {
  const app = createSheetTestApp(3, status);
  await app.launch('AnswerSheetPage', { ...SHEET_PARAMS, pageId: app.sheet.pages[0].id });
  await screen.findByText('Page 1 of 3');
  return app;
}

it('shows the next page', async () => {
  await openFirstPage();

  await pressButton('Next');

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

it('moves the page from the menu', async () => {
  await openFirstPage();

  await pressButton('More actions');
  await pressButton('Move later');

  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
});

it('restores the order when the move fails', async () => {
  const app = await openFirstPage();
  await app.setConnected(false);

  await pressButton('More actions');
  await pressButton('Move later');

  await screen.findByText("You're offline");
  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
});

it('has no menu after submission', async () => {
  await openFirstPage('submitted');

  expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
});

it('says when the image cannot be loaded', async () => {
  await openFirstPage();

  fireEvent(screen.getByLabelText('Page 1'), 'error');

  expect(await screen.findByText("Couldn't load this page")).toBeOnTheScreen();
});
