import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../test/testApp';

const OFFLINE_BANNER = /^Offline – last updated/;

async function restartWithFailure(failure) {
  const app = createTestApp();
  await app.launch();
  await screen.findByText('IT Service Essentials');
  app.api.setBehavior('*', { failure });
  await app.restart();
  return app;
}

it.each(['network', 'timeout', 'captivePortal'])(
  'treats a %s failure as offline',
  async failure => {
    await restartWithFailure(failure);

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  },
);

it('notices when the server is reachable again', async () => {
  const app = await restartWithFailure('network');
  await screen.findByText(OFFLINE_BANNER);

  app.api.setBehavior('*', null);

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
});
