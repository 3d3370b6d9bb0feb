import BlobUtil from 'react-native-blob-util';
import {
  clearTemporaryFiles,
  createTemporaryPath,
  removeTemporaryPath,
  writeTemporaryFile,
} from './temporaryFiles';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    mkdir: jest.fn(),
    writeFile: jest.fn(),
    exists: jest.fn(async () => true),
    unlink: jest.fn(),
  },
}));

const fs = jest.mocked(BlobUtil.fs);

afterEach(() => jest.clearAllMocks());

it('writes a UTF-8 file under the cache directory', async () => {
  await writeTemporaryFile('results.csv', 'Zoë,71');

  expect(fs.writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/cache\/documents\/[\w-]+\/results\.csv$/),
    'Zoë,71',
    'utf8',
  );
});

it('creates distinct paths for the same file name', async () => {
  expect(await createTemporaryPath('a.pdf')).not.toBe(await createTemporaryPath('a.pdf'));
});

it('replaces reserved characters in a file name', async () => {
  expect(await createTemporaryPath('CI/CD #2.csv')).toMatch(/\/CI-CD -2\.csv$/);
});

it('skips the removal of a missing file', async () => {
  fs.exists.mockResolvedValueOnce(false);

  await removeTemporaryPath('/cache/documents/1/a.pdf');

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('resolves when a removal fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  fs.unlink.mockRejectedValueOnce(new Error('Failed to delete'));

  await expect(removeTemporaryPath('/cache/documents/1/a.pdf')).resolves.toBeUndefined();
});

it('clears only its own directory', async () => {
  await clearTemporaryFiles();

  expect(fs.unlink.mock.calls).toEqual([['/cache/documents']]);
});
