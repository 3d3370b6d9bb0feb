import { defineConfig } from 'vitest/config';

// `.ci/test-s3` starts the S3 server that these tests need.
export default defineConfig({
  test: { include: ['src/**/*.s3.test.ts'], testTimeout: 60_000, hookTimeout: 120_000 },
});
