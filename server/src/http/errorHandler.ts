import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../db/errors.js';
import { renderErrorPage } from '../pages/renderErrorPage.js';
import { HttpError, NotFoundError, RateLimitError, ServiceUnavailableError } from './errors.js';

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  // The router throws URIError for a path parameter with malformed percent-encoding.
  if (error instanceof URIError) {
    return new NotFoundError('page');
  }
  if (isDatabaseUnavailable(error)) {
    return new ServiceUnavailableError(
      'database_unavailable',
      'Invigil is temporarily unavailable. Try again in a moment.',
      error,
    );
  }
  // A referenced row was deleted after the request had checked it. A retry gets the proper error.
  if (isForeignKeyViolation(error)) {
    return new ServiceUnavailableError(
      'concurrent_change',
      'Something changed while this was being saved. Try again.',
      error,
    );
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

/** A browser prefers HTML. The app also requests HTML documents, but with a bearer token. */
function isBrowserRequest(request: Request): boolean {
  return !request.headers.authorization && request.accepts(['json', 'html']) === 'html';
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const httpError = toHttpError(error);
    if (httpError.status >= 500) {
      logger.error({ err: error }, 'Request failed');
    }
    if (httpError instanceof RateLimitError) {
      response.setHeader('Retry-After', httpError.retryAfterSeconds);
    }
    const { status, code, message, details } = httpError;
    if (isBrowserRequest(request)) {
      response.status(status).type('html').send(renderErrorPage(httpError));
    } else {
      response.status(status).json({ code, message, details });
    }
  };
}
