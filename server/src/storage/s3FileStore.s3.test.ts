import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { beforeAll, expect, it, vi } from 'vitest';
import { testFileStoreContract } from '../../test/fileStoreContract.js';
import s3Identities from '../../test/s3Identities.json' with { type: 'json' };
import { createFileStore } from './createFileStore.js';
import { StorageError } from './fileStore.js';

const STARTUP_POLLING = { timeout: 60_000, interval: 500 };

const [{ accessKey, secretKey }] = s3Identities.identities[0].credentials;
const config = {
  S3_ENDPOINT: `http://127.0.0.1:${process.env.S3_TEST_PORT ?? 8333}`,
  S3_REGION: 'us-east-1',
  S3_BUCKET: `invigil-${randomUUID()}`,
  S3_ACCESS_KEY_ID: accessKey,
  S3_SECRET_ACCESS_KEY: secretKey,
};

beforeAll(async () => {
  const client = new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  await vi.waitFor(() => client.createBucket({ Bucket: config.S3_BUCKET }), STARTUP_POLLING);
  // For 15 s after its start, SeaweedFS accepts one small write and blocks the rest. This large
  // write has no timeout, so it returns when that period has ended.
  const probe = { Bucket: config.S3_BUCKET, Key: 'probe', Body: Buffer.alloc(20 * 1024 * 1024) };
  await vi.waitFor(() => client.putObject(probe), STARTUP_POLLING);
});

testFileStoreContract(
  await createFileStore(config),
  await createFileStore({ ...config, S3_SECRET_ACCESS_KEY: 'incorrect' }),
);

it('reports a missing bucket as a failure, not as a missing file', async () => {
  const store = await createFileStore({ ...config, S3_BUCKET: 'missing-bucket' });

  await expect(store.openFile('file')).rejects.toThrow(StorageError);
});
