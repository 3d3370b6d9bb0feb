import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { HttpError, PayloadTooLargeError, ServiceUnavailableError } from './errors.js';

export const MAX_BODY_BYTES = 1024 * 1024;

export interface UploadLimit {
  maxBytes: number;
  tooLargeMessage: string;
}

/** A temporary file, which is deleted when the route handler has finished. */
export type UploadedFile = Pick<Express.Multer.File, 'path' | 'originalname' | 'size'>;

export const uploadedFileSchema = z
  .custom<UploadedFile>(file => file !== undefined, 'Attach a file.')
  .meta({ type: 'string', format: 'binary' });

const parseJsonBody = promisify(express.json({ limit: MAX_BODY_BYTES }));
const parseFormBody = promisify(express.urlencoded({ limit: MAX_BODY_BYTES }));

function createMalformedBodyError(): HttpError {
  return new HttpError(400, 'malformed_body', "The request couldn't be read. Try again.");
}

export async function readTextBody(
  request: Request,
  response: Response,
  isFormBody = false,
): Promise<unknown> {
  try {
    await (isFormBody ? parseFormBody : parseJsonBody)(request, response);
  } catch (error) {
    if (error instanceof Error && 'status' in error && error.status === 413) {
      throw new PayloadTooLargeError('This is too much to send at once. The limit is 1 MB.');
    }
    throw createMalformedBodyError();
  }
  return request.body ?? {};
}

export async function readMultipartBody(
  request: Request,
  response: Response,
  limit: UploadLimit,
): Promise<unknown> {
  const limits = { fileSize: limit.maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  try {
    await promisify(multer({ dest: tmpdir(), limits }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new PayloadTooLargeError(limit.tooLargeMessage);
    }
    if (error instanceof Error && 'syscall' in error) {
      throw new ServiceUnavailableError(
        'upload_failed',
        "The upload couldn't be saved. Try again.",
        error,
      );
    }
    throw createMalformedBodyError();
  }
  return { ...request.body, file: request.file };
}
