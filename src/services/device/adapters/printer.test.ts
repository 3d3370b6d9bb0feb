import RNPrint from 'react-native-print';
import { createOfflineError } from '../../api/RequestError';
import { downloadFile } from './downloadFile';
import { printer } from './printer';

const mockPaths = new Set<string>();

jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('./downloadFile', () => ({
  downloadFile: jest.fn(async ({ outputPath }) => mockPaths.add(outputPath)),
}));
jest.mock('./temporaryFiles', () => ({
  createTemporaryPath: async (fileName: string) => `/cache/${fileName}`,
  removeTemporaryPath: async (path: string) => mockPaths.delete(path),
}));

const pdfOptions = {
  file: { url: 'https://api.example.test/a.pdf', headers: {} },
  jobName: 'Question paper',
  onProgress: jest.fn(),
};

afterEach(() => {
  jest.clearAllMocks();
  mockPaths.clear();
});

it('prints the download by its bare path', async () => {
  await printer.printPdf(pdfOptions);

  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: '/cache/document.pdf',
    jobName: 'Question paper',
  });
});

it('keeps the download while the dialog is open', async () => {
  let fileCount = 0;
  jest.mocked(RNPrint.print).mockImplementationOnce(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    fileCount = mockPaths.size;
  });

  await printer.printPdf(pdfOptions);

  expect(fileCount).toBe(1);
});

it('removes the download after the dialog closes', async () => {
  await printer.printPdf(pdfOptions);

  expect(mockPaths.size).toBe(0);
});

it('removes the download when printing fails', async () => {
  jest.mocked(RNPrint.print).mockRejectedValueOnce(new Error('Unable to print'));

  await expect(printer.printPdf(pdfOptions)).rejects.toThrow('Unable to print');

  expect(mockPaths.size).toBe(0);
});

it('opens no dialog when the download fails', async () => {
  jest.mocked(downloadFile).mockRejectedValueOnce(createOfflineError());

  await expect(printer.printPdf(pdfOptions)).rejects.toMatchObject({ code: 'offline' });

  expect(RNPrint.print).not.toHaveBeenCalled();
});

it('prints HTML', async () => {
  await printer.printHtml({ html: '<h1>Roster</h1>', jobName: 'Roster' });

  expect(RNPrint.print).toHaveBeenCalledWith({ html: '<h1>Roster</h1>', jobName: 'Roster' });
});
