import { act, screen } from '@testing-library/react-native';
import { createInvitation } from '../../../dev/fakeApi/handlers/staffHandlers';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton } from '../../../test/userActions';

const INVITATION_ID = 'invitation-york';
const INVITATION_URL = `invigil://invitations/${INVITATION_ID}`;

function createInvitedApp(overrides = {}) {
  const app = createTestApp();
  const invitation = createInvitation({
    id: INVITATION_ID,
    centerId: 'center-york',
    centerName: 'York Institute',
    ...overrides,
  });
  app.api.data.staffInvitations.push(invitation);
  app.api.data.currentUser.invitations.push(invitation);
  return app;
}

it('opens the link that starts the app', async () => {
  const app = createInvitedApp();
  app.device.setInitialUrl(INVITATION_URL);

  await app.launch();

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('opens a link while the app is running', async () => {
  const app = createInvitedApp();
  await app.launch();

  await act(async () => app.device.openDeepLink(INVITATION_URL));

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('opens a link after sign-in and the first-time profile', async () => {
  const app = createInvitedApp();
  Object.assign(app.api.data.currentUser, { displayName: '', memberships: [] });
  app.device.setInitialUrl(INVITATION_URL);
  await app.launchSignedOut();

  await enterText('Email', 'nadia@northgate.example');
  await pressButton('Email me a code');
  await enterText('Six-digit code', '004271');
  await enterText('Full name', 'Nadia Rahman');
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('selects the center of an accepted invitation', async () => {
  await createInvitedApp().launch('AcceptInvitation', { invitationId: INVITATION_ID });

  await pressButton('Accept');

  expect(
    await screen.findByRole('button', { name: /Current center: York Institute/ }),
  ).toBeOnTheScreen();
});

it('removes a declined invitation from Welcome', async () => {
  const app = createInvitedApp();
  app.api.data.currentUser.memberships = [];
  await app.launch();

  await pressButton(/York Institute/);
  await pressButton('Decline');
  await pressButton('Decline invitation');

  expect(await screen.findByText('Joining a center?')).toBeOnTheScreen();
});

it.each([
  ['expired', 'This invitation has expired'],
  ['accepted', 'Already accepted'],
  ['declined', 'You declined this invitation'],
])('explains an invitation that is %s', async (status, expectedTitle) => {
  await createInvitedApp({ status }).launch('AcceptInvitation', { token: INVITATION_ID });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('explains an invitation that is withdrawn while it is open', async () => {
  const app = createInvitedApp();
  await app.launch('AcceptInvitation', { token: INVITATION_ID });
  await screen.findByText('York Institute');
  app.api.data.staffInvitations = [];

  await pressButton('Accept');

  expect(await screen.findByText('This invitation is no longer valid')).toBeOnTheScreen();
});

it('offers to switch account for an invitation to another address', async () => {
  const app = createTestApp();
  app.api.setBehavior('GET /invitation-tokens/{token}', {
    errorResponse: { status: 403, code: 'invitation_email_mismatch', message: 'For Nadia.' },
  });

  await app.launch('AcceptInvitation', { token: INVITATION_ID });

  expect(await screen.findByRole('button', { name: 'Switch account' })).toBeOnTheScreen();
});
