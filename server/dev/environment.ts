import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../src/config.js';

const ENV_FILE = fileURLToPath(new URL('../.env', import.meta.url));

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/invigil_dev',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Invigil <no-reply@invigil.example>',
  PUBLIC_URL: 'http://localhost:4000',
  STORAGE_DIRECTORY: fileURLToPath(new URL('../.storage', import.meta.url)),
  LOG_LEVEL: 'warn',
};

/** Precedence: the process environment, then `server/.env`, then the development defaults. */
export function loadDevConfig(): Config {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return parseConfig({ ...DEFAULT_ENVIRONMENT, ...process.env });
}
