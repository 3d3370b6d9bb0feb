import type { Readable } from 'node:stream';
import { ServiceUnavailableError } from '../http/errors.js';

export interface StoredFile {
  content: Readable;
  sizeBytes: number | undefined;
}

/** A key is a relative path with forward slashes. Methods reject with `StorageError`. */
export interface FileStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to undefined when no file has this key. */
  openFile(key: string): Promise<StoredFile | undefined>;
  /** Also resolves when no file has this key. */
  deleteFile(key: string): Promise<void>;
}

export class StorageError extends ServiceUnavailableError {
  constructor(cause: unknown) {
    super(
      'storage_unavailable',
      'Files are temporarily unavailable. Try again in a moment.',
      cause,
    );
  }
}
