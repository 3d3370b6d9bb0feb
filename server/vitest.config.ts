import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { jsx: { runtime: 'automatic', importSource: 'preact' } },
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    // These need an S3 server: see vitest.s3.config.ts.
    exclude: ['**/*.s3.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    // A zone other than UTC exposes code that depends on the server's time zone.
    env: { TZ: 'Europe/Berlin' },
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
