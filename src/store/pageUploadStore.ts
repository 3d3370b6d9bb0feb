import { create } from 'zustand';
import type { LocalFile } from '../services/device/types';
import { createId } from '../utils/createId';

export interface UploadFailure {
  message: string;
  /** False when the photo itself was refused. */
  canRetry: boolean;
}

/** A photo that the server has not confirmed yet. */
export interface PageUpload {
  /** Becomes the page's id, which makes a retry idempotent. */
  id: string;
  examId: string;
  candidateId: string;
  file: LocalFile;
  failure: UploadFailure | null;
}

interface UploadProgress {
  uploadId: string | null;
  fraction: number;
}

export const usePageUploadStore = create<{ uploads: PageUpload[] }>(() => ({ uploads: [] }));

/** Separate from `usePageUploadStore`, which is written to storage on every change. */
export const useUploadProgressStore = create<UploadProgress>(() => ({
  uploadId: null,
  fraction: 0,
}));

function updateUploads(update: (uploads: PageUpload[]) => PageUpload[]): void {
  usePageUploadStore.setState(state => ({ uploads: update(state.uploads) }));
}

function clearRetryableFailure(upload: PageUpload): PageUpload {
  return upload.failure?.canRetry ? { ...upload, failure: null } : upload;
}

export function retryPageUploads(candidateId: string): void {
  updateUploads(uploads =>
    uploads.map(upload =>
      upload.candidateId === candidateId ? clearRetryableFailure(upload) : upload,
    ),
  );
}

export function retryAllPageUploads(): void {
  updateUploads(uploads => uploads.map(clearRetryableFailure));
}

/** Also retries the candidate's failed uploads, which the new ones would otherwise wait for. */
export function addPageUploads(examId: string, candidateId: string, files: LocalFile[]): void {
  const newUploads = files.map(file => ({
    id: createId(),
    examId,
    candidateId,
    file,
    failure: null,
  }));
  retryPageUploads(candidateId);
  updateUploads(uploads => [...uploads, ...newUploads]);
}

export function recordUploadFailure(uploadId: string, failure: UploadFailure): void {
  updateUploads(uploads =>
    uploads.map(upload => (upload.id === uploadId ? { ...upload, failure } : upload)),
  );
}

export function removePageUpload(uploadId: string): void {
  updateUploads(uploads => uploads.filter(upload => upload.id !== uploadId));
}

export function removeExamPageUploads(examId: string): void {
  updateUploads(uploads => uploads.filter(upload => upload.examId !== examId));
}

/** Skips a candidate who has an upload to retry, so that the sheet's pages arrive in order. */
export function findNextUpload(): PageUpload | undefined {
  const { uploads } = usePageUploadStore.getState();
  const blockedCandidateIds = new Set(
    uploads.filter(upload => upload.failure?.canRetry).map(upload => upload.candidateId),
  );
  return uploads.find(upload => !upload.failure && !blockedCandidateIds.has(upload.candidateId));
}
