import BlobUtil from 'react-native-blob-util';
import { createId } from '../../../utils/createId';

const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

function getRootDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/documents`;
}

/** Returns an absolute path for `fileName` in a new directory under the cache directory. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${getRootDirectory()}/${createId()}`;
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
}

/** Returns the absolute path of the new file. */
export async function writeTemporaryFile(fileName: string, content: string): Promise<string> {
  const path = await createTemporaryPath(fileName);
  await BlobUtil.fs.writeFile(path, content, 'utf8');
  return path;
}

/** Never rejects: `clearTemporaryFiles` retries at the next launch. */
export async function removeTemporaryPath(path: string): Promise<void> {
  try {
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  } catch (error) {
    console.warn(`Removing ${path} failed`, error);
  }
}

/** Removes shared files, and any download that remained when the process was terminated. */
export function clearTemporaryFiles(): Promise<void> {
  return removeTemporaryPath(getRootDirectory());
}
