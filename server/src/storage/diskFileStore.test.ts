import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { testFileStoreContract } from '../../test/fileStoreContract.js';
import { createFileStore } from './createFileStore.js';

const parentDirectory = await mkdtemp(path.join(tmpdir(), 'invigil-test-'));
const rootDirectory = path.join(parentDirectory, 'working');
const store = await createFileStore({ STORAGE_DIRECTORY: rootDirectory });

/** Returns a store whose directory has been replaced by a file. */
async function createFailingStore() {
  const directory = path.join(parentDirectory, 'failing');
  const failingStore = await createFileStore({ STORAGE_DIRECTORY: directory });
  await rm(directory, { recursive: true });
  await writeFile(directory, '');
  return failingStore;
}

afterAll(() => rm(parentDirectory, { recursive: true }));

testFileStoreContract(store, await createFailingStore());

it('keeps a key with ".." inside its directory', async () => {
  await store.writeFile('../paper.pdf', Buffer.from('paper'));

  expect(existsSync(path.join(rootDirectory, 'paper.pdf'))).toBe(true);
});
