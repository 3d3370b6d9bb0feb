import BlobUtil from 'react-native-blob-util';
import { REQUEST_TIMEOUT_MS } from '../../api/RequestError';
import { downloadFile } from './downloadFile';

jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));

const file = { url: 'https://api.example.test/a.pdf', headers: { Authorization: 'Bearer token' } };

function startDownload() {
  let resolveTask: (response: unknown) => void;
  let rejectTask: (error: Error) => void;
  const promise = new Promise((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  const progress = jest.fn().mockReturnValue(promise);
  const cancel = () => rejectTask(new Error('canceled'));
  const fetch = jest.fn().mockReturnValue(Object.assign(promise, { progress, cancel }));
  jest.mocked(BlobUtil.config).mockReturnValue({ ...BlobUtil, fetch });
  const onProgress = jest.fn();

  return {
    fetch,
    onProgress,
    result: downloadFile({ file, outputPath: '/cache/a.pdf', onProgress }),
    emitProgress: (received: number, total: number) => progress.mock.lastCall[0](received, total),
    failRequest: () => rejectTask(new Error('Download interrupted.')),
    sendResponse: (status: number, body = '') =>
      resolveTask({ info: () => ({ status }), json: async () => JSON.parse(body) }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('requests the file with its headers', () => {
  const download = startDownload();

  expect(download.fetch).toHaveBeenCalledWith('GET', file.url, file.headers);
});

it('writes the response to outputPath', () => {
  startDownload();

  expect(BlobUtil.config).toHaveBeenLastCalledWith({ path: '/cache/a.pdf' });
});

it('reports progress as a fraction that ends at 1', async () => {
  const download = startDownload();

  download.emitProgress(25, 100);
  download.sendResponse(200);
  await download.result;

  expect(download.onProgress.mock.calls).toEqual([[0.25], [1]]);
});

it('reports no fraction while the size is unknown', () => {
  const download = startDownload();

  download.emitProgress(25, -1);

  expect(download.onProgress).not.toHaveBeenCalled();
});

it("rejects with the API's error", async () => {
  const download = startDownload();

  download.sendResponse(403, '{"code":"forbidden","message":"Not available yet"}');

  await expect(download.result).rejects.toMatchObject({
    status: 403,
    message: 'Not available yet',
  });
});

it('rejects as offline when the error body is not JSON', async () => {
  const download = startDownload();

  download.sendResponse(502, '<h1>Bad Gateway</h1>');

  await expect(download.result).rejects.toMatchObject({ code: 'offline' });
});

it('rejects as offline when the connection fails', async () => {
  const download = startDownload();

  download.failRequest();

  await expect(download.result).rejects.toMatchObject({ code: 'offline' });
});

it('times out without progress', async () => {
  const download = startDownload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(download.result).rejects.toMatchObject({ code: 'timeout' });
});

it('restarts the timeout on progress', async () => {
  const download = startDownload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  download.emitProgress(50, 100);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  download.sendResponse(200);

  await expect(download.result).resolves.toBeUndefined();
});
