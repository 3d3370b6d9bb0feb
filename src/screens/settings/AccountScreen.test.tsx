import { screen } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createTestApp } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';
import { setCloseoutDraft } from '../../store/closeoutDraftStore';

async function answerDeletionDialog(buttonName) {
  await pressButton('Delete account');
  await screen.findByText(/This deletes maria@northgate.example/);
  await pressButton(buttonName);
}

it('offers to set a password when the user has none', async () => {
  const app = createTestApp();
  app.api.data.currentUser.hasPassword = false;

  await app.launch('Account');

  expect(await screen.findByText('Set a password')).toBeOnTheScreen();
});

it('deletes the account of a user without a center', async () => {
  const app = createTestApp();
  app.api.data.currentUser.memberships = [];
  await app.launch('Account');

  await answerDeletionDialog('Delete account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it("removes a deleted user's drafts from the phone", async () => {
  const app = createTestApp();
  await app.launch('Account');
  await screen.findByText('Leaving Invigil');
  setCloseoutDraft(EXAM_IDS.started, { irregularities: 'Late start', incidentNotes: '' });

  await answerDeletionDialog('Delete account');
  await screen.findByText('Your account is deleted');

  const keys = await app.device.services.keyValueStorage.getAllKeys();
  expect(keys).not.toContainEqual(expect.stringContaining('closeoutDrafts'));
});

it('keeps the account when the deletion is not confirmed', async () => {
  const app = createTestApp();
  await app.launch('Account');

  await answerDeletionDialog('Cancel');

  expect(app.api.getRequests('DELETE /me')).toEqual([]);
});

it('shows why a deletion is refused', async () => {
  const app = createTestApp();
  const message = "You're the last manager of Northgate Test Center.";
  app.api.setBehavior('DELETE /me', {
    errorResponse: { status: 409, code: 'last_manager', message },
  });
  await app.launch('Account');

  await answerDeletionDialog('Delete account');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
