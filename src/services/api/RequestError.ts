import { z } from 'zod';
import i18next from '../../i18n';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.looseObject({ fieldErrors: z.record(z.string(), z.string()).optional() }).optional(),
});

type ErrorBody = z.infer<typeof errorBodySchema>;

/** A failed API request. `message` is ready to show to the user. */
export class RequestError extends Error {
  /** The HTTP status, or null when no response of the API arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly details: NonNullable<ErrorBody['details']>;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = 'RequestError';
    this.status = status;
    this.code = body.code;
    this.details = body.details ?? {};
  }

  /** True when the same request can succeed later without any change. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function createOfflineError(): RequestError {
  return new RequestError(null, { code: 'offline', message: i18next.t('errors.offline') });
}

export function createTimeoutError(): RequestError {
  return new RequestError(null, { code: 'timeout', message: i18next.t('errors.timeout') });
}

/** A body that is not the API's error format comes from a proxy or captive portal: offline. */
export function createResponseError(status: number, body: unknown): RequestError {
  const parsedBody = errorBodySchema.safeParse(body);
  return parsedBody.success ? new RequestError(status, parsedBody.data) : createOfflineError();
}

export function hasErrorCode(error: unknown, code: string): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : i18next.t('errors.unexpected');
}

/** True when no response of the API arrived. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && error.status === null;
}

/** True when the user may not, or may no longer, see the requested resource. */
export function isAccessError(error: unknown): boolean {
  return error instanceof RequestError && (error.status === 403 || error.status === 404);
}
