import {
  REQUEST_TIMEOUT_MS,
  createOfflineError,
  createResponseError,
  createTimeoutError,
} from '../../../src/services/api/RequestError';
import type { RemoteFile } from '../../../src/services/device/types';

type ProgressListener = (fraction: number) => void;

function sendRequest(file: RemoteFile, onProgress?: ProgressListener): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', file.url);
    request.responseType = 'blob';
    request.timeout = REQUEST_TIMEOUT_MS;
    Object.entries(file.headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? loaded / total : 0);
    request.onload = () => resolve(request);
    request.onerror = () => reject(createOfflineError());
    request.ontimeout = () => reject(createTimeoutError());
    request.send();
  });
}

/** Rejects with `RequestError`. */
export async function downloadBlob(file: RemoteFile, onProgress?: ProgressListener): Promise<Blob> {
  const { status, response } = await sendRequest(file, onProgress);
  if (status !== 200) {
    throw createResponseError(status, await new Response(response).json().catch(() => null));
  }
  return response;
}
