import { defineConfig } from '@playwright/test';
import {
  API_URL,
  findChromium,
  ports,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  serverEnvironment,
} from './support/environment';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';
const SERVER_OPTIONS = { cwd: ROOT_DIRECTORY, timeout: 300_000 };

export default defineConfig({
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', timeout: 300_000 },
    { name: 'bench', testMatch: '*.bench.ts' },
  ],
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: [
    {
      ...SERVER_OPTIONS,
      command: `npm --prefix server run dev:inbox -- --smtp ${ports.smtp} --web ${ports.inbox}`,
      port: ports.inbox,
    },
    {
      ...SERVER_OPTIONS,
      command: 'cd server && npm run db:reset && node --import tsx dev/main.ts',
      env: serverEnvironment,
      url: `${API_URL}/health`,
    },
    {
      ...SERVER_OPTIONS,
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${ports.preview}`,
      env: { PREVIEW_API_URL: API_URL },
      url: PREVIEW_URL,
    },
  ],
});
