import { documentPicker } from './documentPicker';

const mockPick = jest.fn();
const mockKeepLocalCopy = jest.fn();

jest.mock('@react-native-documents/picker', () => ({
  pick: (options: unknown) => mockPick(options),
  keepLocalCopy: (options: unknown) => mockKeepLocalCopy(options),
  isErrorWithCode: (error: object) => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {
    csv: ['text/csv', 'text/comma-separated-values'],
    plainText: 'text/plain',
    xlsx: 'xlsx',
  },
}));

beforeEach(() => {
  mockPick.mockResolvedValue([
    { uri: 'content://files/1', name: 'roster.csv', type: 'text/csv', size: 120 },
  ]);
  mockKeepLocalCopy.mockImplementation(async ({ files, destination }) => [
    { status: 'success', localUri: `file:///${destination}/${files[0].fileName}` },
  ]);
});

it('returns a copy in the cache directory', async () => {
  expect(await documentPicker.pickSpreadsheet()).toEqual({
    uri: 'file:///cachesDirectory/roster.csv',
    name: 'roster.csv',
    mimeType: 'text/csv',
    sizeBytes: 120,
  });
});

it('offers CSV, text and .xlsx files', async () => {
  await documentPicker.pickSpreadsheet();

  expect(mockPick).toHaveBeenLastCalledWith({
    type: ['text/csv', 'text/comma-separated-values', 'text/plain', 'xlsx'],
  });
});

it('returns null on cancellation', async () => {
  mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

it.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE'])('rejects on error %s', async code => {
  mockPick.mockRejectedValue({ code });

  await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({ code });
});

it('rejects when the copy fails', async () => {
  mockKeepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('No space left');
});
