import { createUploadFormData } from './createUploadFormData';

jest.mock('react-native-blob-util', () => ({
  fs: { exists: async path => ['/cache/1.jpg', '/cache/page 1.jpg'].includes(path) },
}));

const file = { uri: 'file:///cache/1.jpg', name: '1.jpg', mimeType: 'image/jpeg', sizeBytes: 9 };

it('appends the fields, then the file descriptor', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await createUploadFormData(file, { id: 'page-1' });

  expect(append.mock.calls).toEqual([
    ['id', 'page-1'],
    ['file', { uri: 'file:///cache/1.jpg', name: '1.jpg', type: 'image/jpeg' }],
  ]);
});

it('rejects a file that the system has deleted', async () => {
  const result = createUploadFormData({ ...file, uri: 'file:///cache/deleted.jpg' });

  await expect(result).rejects.toMatchObject({ status: 422, code: 'file_missing' });
});

it.each(['file:///cache/page%201.jpg', 'content://media/1'])('accepts the uri %s', async uri => {
  await expect(createUploadFormData({ ...file, uri })).resolves.toBeInstanceOf(FormData);
});
