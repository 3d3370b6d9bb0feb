import i18next from '../../i18n';
import type { PageUpload } from '../../store/pageUploadStore';
import { sendRequest } from '../api/client';
import { createTimeoutError, REQUEST_TIMEOUT_MS, RequestError } from '../api/RequestError';
import type { Schemas } from '../api/types';
import type { DeviceServices } from '../device/types';

const MAX_PAGE_MEBIBYTES = 10;
/** Applies after the last byte: the server decodes the pages of all phones a few at a time. */
const PROCESSING_TIMEOUT_MS = 90_000;

interface UploadOptions extends Pick<DeviceServices, 'createUploadFormData'> {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Times out without progress rather than by duration: a large photo can outlast any limit. */
async function sendPage(
  sheetId: string,
  body: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<Schemas['AnswerSheetPage']> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) {
    abortRequest();
  }
  try {
    return await sendRequest('POST /answer-sheets/{id}/pages', {
      path: { id: sheetId },
      body,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimer);
        const timeoutMs = progress < 1 ? REQUEST_TIMEOUT_MS : PROCESSING_TIMEOUT_MS;
        stallTimer = setTimeout(abortRequest, timeoutMs);
        onProgress(progress);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal.aborted ? createTimeoutError() : error;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Resolves to the candidate's sheet with the new page. */
export async function uploadPage(
  { id, candidateId, file }: PageUpload,
  options: UploadOptions,
): Promise<Schemas['AnswerSheet']> {
  if ((file.sizeBytes ?? 0) > MAX_PAGE_MEBIBYTES * 1024 * 1024) {
    const message = i18next.t('answerSheets.upload.tooLarge', { maxSize: MAX_PAGE_MEBIBYTES });
    throw new RequestError(413, { code: 'payload_too_large', message });
  }
  const sheet = await sendRequest('POST /candidates/{id}/answer-sheet', {
    path: { id: candidateId },
    signal: options.signal,
  });
  // An earlier attempt stored the page, and its response was lost.
  if (sheet.pages.some(page => page.id === id)) {
    return sheet;
  }
  const page = await sendPage(sheet.id, await options.createUploadFormData(file, { id }), options);
  return { ...sheet, pages: [...sheet.pages, page] };
}
