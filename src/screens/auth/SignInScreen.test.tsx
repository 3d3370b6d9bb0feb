import { screen } from '@testing-library/react-native';
import { FAKE_TOKEN } from '../../../dev/fakeApi/handlers/authHandlers';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton } from '../../../test/userActions';

async function submitPassword(app) {
  await app.launchSignedOut();
  await enterText('Email', 'maria@northgate.example');
  await enterText('Password', 'correct password');
  await pressButton('Sign in');
}

async function submitCode(app, code) {
  await app.launchSignedOut();
  await enterText('Email', ' Nora@Example.com');
  await pressButton('Email me a code');
  await enterText('Six-digit code', code);
}

it('opens Exams after a password sign-in', async () => {
  await submitPassword(createTestApp());

  expect(await screen.findByRole('heading', { name: 'Exams' })).toBeOnTheScreen();
});

it('stores the token in the token storage', async () => {
  const app = createTestApp();

  await submitPassword(app);

  expect(await app.device.services.tokenStorage.getToken()).toBe(FAKE_TOKEN);
});

it('shows wrong credentials inline', async () => {
  const app = createTestApp();
  const message = 'Email or password is wrong.';
  app.api.setBehavior('POST /auth/login', {
    errorResponse: { status: 401, code: 'invalid_credentials', message },
  });

  await submitPassword(app);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('offers "Try again" after a timeout', async () => {
  const app = createTestApp();
  app.api.setBehavior('POST /auth/login', { failure: 'timeout' });

  await submitPassword(app);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('asks for an address before it requests a code', async () => {
  await createTestApp().launchSignedOut();

  await pressButton('Email me a code');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address.');
});

it('submits a code with its leading zeros when the last digit is entered', async () => {
  const app = createTestApp();

  await submitCode(app, '004271');

  expect(app.api.getRequests('POST /auth/verify')).toMatchObject([
    { body: { email: 'nora@example.com', code: '004271' } },
  ]);
});

it('asks a new user for their name before it opens Exams', async () => {
  const app = createTestApp();
  app.api.data.currentUser.displayName = '';
  await submitCode(app, '123456');

  await enterText('Full name', 'Nora Quinn');
  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Exams' })).toBeOnTheScreen();
  expect(app.api.data.currentUser.displayName).toBe('Nora Quinn');
});
