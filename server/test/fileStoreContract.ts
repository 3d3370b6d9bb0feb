import { randomBytes, randomUUID } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { StorageError } from '../src/storage/fileStore.js';

/** Declares the tests that every `FileStore` passes. `failingStore` has a broken backend. */
export function testFileStoreContract(store, failingStore) {
  async function storeFile(content, fileName = 'file') {
    const key = `${randomUUID()}/nested/${fileName}`;
    await store.writeFile(key, Buffer.from(content));
    return key;
  }

  async function readText(key) {
    return text((await store.openFile(key)).content);
  }

  it('returns the bytes of a 10 MiB file', async () => {
    const content = randomBytes(10 * 1024 * 1024);

    const file = await store.openFile(await storeFile(content));

    expect(content.equals(await buffer(file.content))).toBe(true);
  });

  it('reports the size of a file', async () => {
    const file = await store.openFile(await storeFile('paper'));
    file.content.resume();

    expect(file.sizeBytes).toBe(5);
  });

  it('accepts a key with spaces, reserved and non-ASCII characters', async () => {
    const key = await storeFile('paper', 'Prüfung #1 + 100%?.pdf');

    expect(await readText(key)).toBe('paper');
  });

  it('replaces the file with the same key', async () => {
    const key = await storeFile('first');

    await store.writeFile(key, Buffer.from('second'));

    expect(await readText(key)).toBe('second');
  });

  it('returns undefined for a deleted file', async () => {
    const key = await storeFile('paper');

    await store.deleteFile(key);

    expect(await store.openFile(key)).toBeUndefined();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(store.deleteFile('missing/file')).resolves.toBeUndefined();
  });

  it.each(['writeFile', 'openFile', 'deleteFile'])(
    'rejects %s with StorageError when the backend fails',
    async methodName => {
      await expect(failingStore[methodName]('file', Buffer.from('paper'))).rejects.toThrow(
        StorageError,
      );
    },
  );
}
