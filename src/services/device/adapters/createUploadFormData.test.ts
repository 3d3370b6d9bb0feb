import { createUploadFormData } from './createUploadFormData';

it('appends the fields, then the file descriptor', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const file = { uri: 'file:///cache/1.jpg', name: '1.jpg', mimeType: 'image/jpeg', sizeBytes: 9 };

  await createUploadFormData(file, { id: 'page-1' });

  expect(append.mock.calls).toEqual([
    ['id', 'page-1'],
    ['file', { uri: 'file:///cache/1.jpg', name: '1.jpg', type: 'image/jpeg' }],
  ]);
});
