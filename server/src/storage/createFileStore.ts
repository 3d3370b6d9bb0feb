import type { StorageConfig } from '../config.js';
import { createDiskFileStore } from './diskFileStore.js';
import type { FileStore } from './fileStore.js';

export async function createFileStore(config: StorageConfig): Promise<FileStore> {
  if ('S3_BUCKET' in config) {
    // A dynamic import keeps the AWS SDK out of the memory of a server that uses the disk.
    const { createS3FileStore } = await import('./s3FileStore.js');
    return createS3FileStore(config);
  }
  return createDiskFileStore(config.STORAGE_DIRECTORY);
}
