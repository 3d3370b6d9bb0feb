import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const serverEnvFile = path.join(ROOT_DIRECTORY, 'server/.env');
if (existsSync(serverEnvFile)) {
  process.loadEnvFile(serverEnvFile);
}

// The tests use four consecutive ports of their own, so they can run beside `npm run dev`.
const basePort = Number(process.env.E2E_BASE_PORT ?? 4100);
export const ports = {
  api: basePort,
  preview: basePort + 1,
  smtp: basePort + 2,
  inbox: basePort + 3,
};

export const API_URL = `http://127.0.0.1:${ports.api}`;
export const PREVIEW_URL = `http://127.0.0.1:${ports.preview}`;
export const INBOX_URL = `http://127.0.0.1:${ports.inbox}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost');
databaseUrl.pathname = `invigil_e2e_${databaseUrl.username}_${basePort}_dev`;

export const serverEnvironment = {
  DATABASE_URL: databaseUrl.href,
  SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  MAIL_FROM: 'Invigil <no-reply@invigil.example>',
  PUBLIC_URL: API_URL,
  HOST: '127.0.0.1',
  PORT: String(ports.api),
  STORAGE_DIRECTORY: path.join(ROOT_DIRECTORY, 'build/e2e-storage'),
};

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePaths = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? executablePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
