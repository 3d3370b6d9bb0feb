import type { Readable } from 'node:stream';
import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { S3Config } from '../config.js';
import { StorageError, type FileStore } from './fileStore.js';

const MAX_ATTEMPTS = 2;
/** Applies until the response headers arrive. The SDK has no timeout by default. */
const REQUEST_TIMEOUT_MS = 6000;

function createS3Client(config: S3Config): S3 {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  return new S3({
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    // A self-hosted endpoint has no DNS name for each bucket.
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
    maxAttempts: MAX_ATTEMPTS,
    requestHandler: { requestTimeout: REQUEST_TIMEOUT_MS, throwOnRequestTimeout: true },
  });
}

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

export function createS3FileStore(config: S3Config): FileStore {
  const client = createS3Client(config);
  const bucket = config.S3_BUCKET;

  return {
    async writeFile(key, content) {
      await client.putObject({ Bucket: bucket, Key: key, Body: content }).catch(throwStorageError);
    },
    async openFile(key) {
      try {
        const object = await client.getObject({ Bucket: bucket, Key: key });
        // The SDK's type also covers browsers. On Node.js the body is always a `Readable`.
        return { content: object.Body as Readable, sizeBytes: object.ContentLength };
      } catch (error) {
        return error instanceof NoSuchKey ? undefined : throwStorageError(error);
      }
    },
    async deleteFile(key) {
      await client.deleteObject({ Bucket: bucket, Key: key }).catch(throwStorageError);
    },
  };
}
