import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../context.js';
import type { FileStore } from '../../storage/fileStore.js';
import type { PageImages } from './pageImages.js';

export interface PageKeys {
  fileKey: string;
  thumbnailKey: string;
}

/** Keys are unique per call, so parallel uploads of one page never share a file. */
export function generatePageKeys(): PageKeys {
  const name = randomUUID();
  // The two-character subdirectory bounds the size of each directory in the disk store.
  const prefix = `answer-sheets/${name.slice(0, 2)}/${name}`;
  return { fileKey: `${prefix}.jpg`, thumbnailKey: `${prefix}.thumbnail.jpg` };
}

export async function writePageFiles(
  fileStore: FileStore,
  keys: PageKeys,
  images: PageImages,
): Promise<void> {
  // Sequential, so that no write is still running when the caller cleans up after a failure.
  await fileStore.writeFile(keys.fileKey, images.page);
  await fileStore.writeFile(keys.thumbnailKey, images.thumbnail);
}

/** Logs a failure instead of throwing, because the request's outcome is already decided. */
export async function deletePageFiles(
  { fileStore, logger }: Dependencies,
  keys: PageKeys,
): Promise<void> {
  for (const key of [keys.fileKey, keys.thumbnailKey]) {
    try {
      await fileStore.deleteFile(key);
    } catch (error) {
      logger.warn({ err: error, key }, 'Unreferenced file not deleted');
    }
  }
}
