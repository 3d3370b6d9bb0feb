import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import {
  REQUEST_TIMEOUT_MS,
  createOfflineError,
  createResponseError,
  createTimeoutError,
} from '../../api/RequestError';
import type { RemoteFile } from '../types';

interface DownloadOptions {
  file: RemoteFile;
  outputPath: string;
  onProgress(fraction: number): void;
}

/** Times out without progress. The library's `timeout` does not cover file reads on Android. */
async function sendRequest({
  file,
  outputPath,
  onProgress,
}: DownloadOptions): Promise<FetchBlobResponse> {
  const task = BlobUtil.config({ path: outputPath }).fetch('GET', file.url, file.headers);
  let hasTimedOut = false;
  let timeoutId = setTimeout(cancelTask, REQUEST_TIMEOUT_MS);

  function cancelTask(): void {
    hasTimedOut = true;
    task.cancel();
  }

  function handleProgress(receivedBytes: number, totalBytes: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(cancelTask, REQUEST_TIMEOUT_MS);
    // `totalBytes` is -1 when the response has no Content-Length.
    if (totalBytes > 0) {
      onProgress(receivedBytes / totalBytes);
    }
  }

  try {
    return await task.progress(handleProgress);
  } catch {
    throw hasTimedOut ? createTimeoutError() : createOfflineError();
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Rejects with `RequestError`. After a failure, `outputPath` can hold a partial or error body. */
export async function downloadFile(options: DownloadOptions): Promise<void> {
  const response = await sendRequest(options);
  const { status } = response.info();
  if (status !== 200) {
    throw createResponseError(status, await response.json().catch(() => null));
  }
  // Progress events are throttled, so the last one can be missing.
  options.onProgress(1);
}
