import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

/** The result of a route that returns a page, document or file instead of JSON. */
export const fileResponseSchema = z.object({
  content: z.union([z.string(), z.instanceof(Readable)]),
  /** The length of a stream, which clients need to show progress. */
  sizeBytes: z.number().optional(),
  /** Makes the response a download with this name. */
  fileName: z.string().optional(),
  /** Overrides the route's status, for an HTML page that reports a failure. */
  status: z.number().optional(),
});

export type FileResponse = z.infer<typeof fileResponseSchema>;

export async function sendFileResponse(
  response: Response,
  contentType: string,
  file: FileResponse,
  logger: Logger,
): Promise<void> {
  if (file.fileName) {
    response.attachment(file.fileName);
  }
  response.status(file.status ?? 200).type(contentType);
  if (typeof file.content === 'string') {
    response.send(file.content);
    return;
  }
  if (file.sizeBytes !== undefined) {
    response.setHeader('Content-Length', file.sizeBytes);
  }
  try {
    await pipeline(file.content, response);
  } catch (error) {
    // `pipeline` has destroyed the socket, so no error response can follow.
    const isClientAbort =
      error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientAbort) {
      logger.warn({ err: error }, 'File response aborted');
    }
  }
}
