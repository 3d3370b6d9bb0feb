import {
  findNextUpload,
  recordUploadFailure,
  removePageUpload,
  retryAllPageUploads,
  usePageUploadStore,
  useUploadProgressStore,
  type PageUpload,
  type UploadFailure,
} from '../../store/pageUploadStore';
import { persistStore } from '../../store/persistStore';
import { getErrorMessage, RequestError } from '../api/RequestError';
import { queryClient } from '../cache/queryClient';
import type { DeviceServices, KeyValueStorage, Unsubscribe } from '../device/types';
import { subscribeToResume } from '../subscribeToResume';
import { answerSheetQueries, cacheAnswerSheet } from './answerSheetCache';
import { uploadPage } from './uploadPage';

interface PageUploadOptions extends Pick<DeviceServices, 'createUploadFormData'> {
  storage: KeyValueStorage;
  userId: string;
}

function describeFailure(error: unknown): UploadFailure {
  const isRefused = error instanceof RequestError && (error.status === 413 || error.status === 422);
  return { message: getErrorMessage(error), canRetry: !isRefused };
}

/** Restores the user's page uploads and sends them one at a time, until the result is called. */
export async function startPageUploads({
  storage,
  createUploadFormData,
  userId,
}: PageUploadOptions): Promise<Unsubscribe> {
  const stopPersistence = await persistStore(
    usePageUploadStore,
    storage,
    `pageUploads.v1.${userId}`,
  );
  const controller = new AbortController();
  const { signal } = controller;
  let isUploading = false;

  async function processUpload(upload: PageUpload): Promise<void> {
    const onProgress = (fraction: number): void =>
      useUploadProgressStore.setState({ uploadId: upload.id, fraction });
    onProgress(0);
    try {
      const sheet = await uploadPage(upload, { createUploadFormData, signal, onProgress });
      cacheAnswerSheet(upload.examId, sheet);
      removePageUpload(upload.id);
      // Replaces a running fetch, whose response would not hold the new page.
      void queryClient.invalidateQueries(answerSheetQueries.createList(upload.examId));
    } catch (error) {
      if (!signal.aborted) {
        recordUploadFailure(upload.id, describeFailure(error));
      }
    }
    useUploadProgressStore.setState({ uploadId: null });
  }

  async function processQueue(): Promise<void> {
    if (isUploading) {
      return;
    }
    isUploading = true;
    for (let upload = findNextUpload(); upload && !signal.aborted; upload = findNextUpload()) {
      await processUpload(upload);
    }
    isUploading = false;
  }

  const unsubscribeFromStore = usePageUploadStore.subscribe(processQueue);
  const unsubscribeFromResume = subscribeToResume(retryAllPageUploads);
  retryAllPageUploads();
  void processQueue();
  return () => {
    unsubscribeFromStore();
    unsubscribeFromResume();
    stopPersistence();
    controller.abort();
    usePageUploadStore.setState({ uploads: [] });
  };
}
