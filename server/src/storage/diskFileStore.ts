import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { StorageError, type FileStore } from './fileStore.js';

async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export async function createDiskFileStore(rootDirectory: string): Promise<FileStore> {
  await mkdir(rootDirectory, { recursive: true });

  function resolveKey(key: string): string {
    // Normalizing against "/" removes ".." segments, so no key leaves `rootDirectory`.
    return path.join(rootDirectory, path.normalize(`/${key}`));
  }

  return {
    async writeFile(key, content) {
      try {
        await writeFileAtomically(resolveKey(key), content);
      } catch (error) {
        throw new StorageError(error);
      }
    },
    async openFile(key) {
      try {
        const { size: sizeBytes } = await stat(resolveKey(key));
        const fileHandle = await open(resolveKey(key));
        return { content: fileHandle.createReadStream(), sizeBytes };
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
          return undefined;
        }
        throw new StorageError(error);
      }
    },
    async deleteFile(key) {
      try {
        await rm(resolveKey(key), { force: true });
      } catch (error) {
        throw new StorageError(error);
      }
    },
  };
}
