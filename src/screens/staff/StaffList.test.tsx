import { act, screen } from '@testing-library/react-native';
import { CENTER } from '../../../dev/fakeApi/fixtures';
import { addMembership } from '../../../dev/fakeApi/handlers/staffHandlers';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressControl, pressTab } from '../../../test/userActions';
import { refetchMemberships } from '../../hooks/queries/useCenters';

async function openStaffList(app = createTestApp()) {
  await app.launch();
  await pressTab('Center');
  await pressTab(/^Staff/);
  return app;
}

async function confirmDialog(title, buttonName) {
  await screen.findByText(title);
  await pressButton(buttonName);
}

it('lists a new invitation with the chosen role', async () => {
  await openStaffList();

  await pressButton('Invite');
  await enterText('Email', 'Jonas@Example.com');
  await pressControl('radio', /^Trainer/);
  await pressButton('Send invitation');

  expect(await screen.findByRole('button', { name: /^jonas@example.com/ })).toHaveTextContent(
    /Trainer/,
  );
});

it('closes a filled invitation form when a revocation selects another center', async () => {
  const app = createTestApp();
  await app.launch('InviteStaff');
  await enterText('Email', 'jonas@example.com');
  app.api.data.currentUser.memberships = [];
  addMembership(app.api.data, { ...CENTER, id: 'center-york', name: 'York Institute' }, 'manager');

  await act(refetchMemberships);

  expect(await screen.findByRole('heading', { name: 'Exams' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send invitation' })).not.toBeOnTheScreen();
});

it('resends an expired invitation', async () => {
  await openStaffList();

  await pressButton(/oliver@northgate.example/);
  await pressButton(/^Resend invitation/);

  expect(await screen.findByText('Invitation sent to oliver@northgate.example')).toBeOnTheScreen();
});

it('withdraws an invitation after a confirmation', async () => {
  const app = await openStaffList();

  await pressButton(/nadia@northgate.example/);
  await pressButton('Withdraw invitation');
  await confirmDialog('Withdraw this invitation?', 'Withdraw invitation');

  expect(await screen.findByText('Invitation withdrawn')).toBeOnTheScreen();
  expect(app.api.data.staffInvitations).toMatchObject([{ email: 'oliver@northgate.example' }]);
});

it("warns about a proctor's open exams before revoking", async () => {
  await openStaffList();

  await pressButton(/Priya Nair/);
  await pressButton('Revoke access');

  expect(await screen.findByText(/3 open exams will need a new proctor/)).toBeOnTheScreen();
});

it('marks a member as revoked', async () => {
  await openStaffList();

  await pressButton(/Tom Adler/);
  await pressButton('Revoke access');
  await confirmDialog('Revoke access for Tom Adler?', 'Revoke access');

  expect(await screen.findByText('Trainer · Revoked')).toBeOnTheScreen();
});

it('invites a revoked member again', async () => {
  const app = createTestApp();
  app.api.data.staffMembers.find(member => member.role === 'trainer').status = 'revoked';
  await openStaffList(app);

  await pressButton(/Tom Adler/);
  await pressButton(/^Invite again/);

  expect(await screen.findByText('Invitation sent to tom@northgate.example')).toBeOnTheScreen();
});

it("changes a member's role", async () => {
  const app = await openStaffList();

  await pressButton(/Tom Adler/);
  await pressButton('Change role');
  await pressControl('radio', /^Manager/);
  await confirmDialog('Make Tom Adler a manager?', 'Change role');

  expect(await screen.findByText('Role changed')).toBeOnTheScreen();
  expect(app.api.getRequests('PATCH /memberships/{id}')).toMatchObject([
    { body: { role: 'manager' } },
  ]);
});

it('disables leaving for the last manager', async () => {
  await openStaffList();

  await pressButton(/Maria Lindqvist/);

  expect(await screen.findByRole('button', { name: /^Leave center/ })).toBeDisabled();
});
