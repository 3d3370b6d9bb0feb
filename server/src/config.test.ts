import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/invigil',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@invigil.example',
  PUBLIC_URL: 'https://invigil.example',
  STORAGE_DIRECTORY: '/var/lib/invigil',
};
const S3_SETTINGS = { S3_BUCKET: 'invigil', S3_REGION: 'eu-west-2' };

it('selects the disk when S3_BUCKET is empty', () => {
  const config = parseConfig({ ...ENVIRONMENT, S3_BUCKET: '' });

  expect(config).toMatchObject({ STORAGE_DIRECTORY: '/var/lib/invigil' });
  expect(config).not.toHaveProperty('S3_BUCKET');
});

it('prefers S3_BUCKET to STORAGE_DIRECTORY', () => {
  const config = parseConfig({ ...ENVIRONMENT, ...S3_SETTINGS });

  expect(config).toMatchObject(S3_SETTINGS);
  expect(config).not.toHaveProperty('STORAGE_DIRECTORY');
});

it.each([
  ['DATABASE_URL: is not set', { DATABASE_URL: undefined }],
  ['STORAGE_DIRECTORY: is not set, and neither is S3_BUCKET', { STORAGE_DIRECTORY: undefined }],
  ['S3_REGION: is not set', { S3_BUCKET: 'invigil' }],
  ['S3_ENDPOINT: Invalid URL', { ...S3_SETTINGS, S3_ENDPOINT: 'localhost:8333' }],
  [
    'S3_ACCESS_KEY_ID: must be set together with S3_SECRET_ACCESS_KEY',
    { ...S3_SETTINGS, S3_ACCESS_KEY_ID: 'key' },
  ],
])('reports "%s"', (expectedMessage, overrides) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});
