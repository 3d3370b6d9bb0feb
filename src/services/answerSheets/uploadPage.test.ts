import { CanceledError } from 'axios';
import { createFakeApi } from '../../../dev/fakeApi';
import { createPhoto, SHEET_PARAMS } from '../../../test/answerSheets';
import { configureApiClient } from '../api/client';
import { uploadPage } from './uploadPage';

/** Starts an upload that gets no response. `request` is its axios config. */
async function startUpload() {
  const { settings } = createFakeApi();
  const upload = { controller: new AbortController(), onProgress: jest.fn(), onError: jest.fn() };
  configureApiClient({
    ...settings,
    adapter(config) {
      if (!config.onUploadProgress) {
        return settings.adapter(config);
      }
      upload.request = config;
      return new Promise((_, reject) =>
        config.signal.addEventListener('abort', () => reject(new CanceledError())),
      );
    },
  });
  uploadPage(
    { ...SHEET_PARAMS, id: 'page-1', file: createPhoto(), failure: null },
    {
      createUploadFormData: async () => new FormData(),
      signal: upload.controller.signal,
      onProgress: upload.onProgress,
    },
  ).catch(upload.onError);
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the progress', async () => {
  const { request, onProgress } = await startUpload();

  request.onUploadProgress({ progress: 0.64 });

  expect(onProgress).toHaveBeenCalledWith(0.64);
});

it('times out after 15 s without progress', async () => {
  const { onError } = await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('continues past 15 s while there is progress', async () => {
  const { request, onError } = await startUpload();

  await jest.advanceTimersByTimeAsync(14_000);
  request.onUploadProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(14_000);

  expect(onError).not.toHaveBeenCalled();
});

it.each([
  ['still waits 89 s', 89_000, 0],
  ['times out 90 s', 90_000, 1],
])('%s after the last byte', async (_, elapsedMs, expectedCount) => {
  const { request, onError } = await startUpload();
  request.onUploadProgress({ progress: 1 });

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});

it('aborts the request when its signal aborts', async () => {
  const { controller, request } = await startUpload();

  controller.abort();

  expect(request.signal.aborted).toBe(true);
});
