import Share from 'react-native-share';
import { shareTextFile } from './shareTextFile';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./temporaryFiles', () => ({
  writeTemporaryFile: async (fileName: string) => `/cache/${fileName}`,
}));

const file = { name: 'Exam results.csv', mimeType: 'text/csv', content: 'Name,Score' };

it('shares the file by its encoded URL', async () => {
  await shareTextFile(file);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/Exam%20results.csv', type: 'text/csv' }),
  );
});

it('resolves on cancellation', async () => {
  jest.mocked(Share.open).mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: '' };
  });

  await expect(shareTextFile(file)).resolves.toBeUndefined();
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));

  await expect(shareTextFile(file)).rejects.toThrow('not_available');
});
