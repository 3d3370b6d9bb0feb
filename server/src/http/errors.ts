export type ErrorDetails = Record<string, unknown>;

/** An expected failure. `message` is shown to the user; `code` is stable and meant for clients. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code = 'forbidden', message = "Your role at this center doesn't allow this.") {
    super(403, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(
      404,
      'not_found',
      `This ${resourceName} doesn't exist, or you no longer have access to it.`,
    );
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

/** A conflict that the app shows under the form field `fieldName`. */
export class FieldConflictError extends ConflictError {
  constructor(fieldName: string, code: string, message: string, details?: ErrorDetails) {
    super(code, message, { ...details, fieldErrors: { [fieldName]: message } });
  }
}

export class PayloadTooLargeError extends HttpError {
  constructor(message: string) {
    super(413, 'payload_too_large', message);
  }
}

export class ValidationError extends HttpError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(422, code, message, details);
  }
}

/** A validation error that the app shows under the form field `fieldName`. */
export class FieldError extends ValidationError {
  constructor(fieldName: string, code: string, message: string) {
    super(code, message, { fieldErrors: { [fieldName]: message } });
  }
}

export class RateLimitError extends HttpError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
    code = 'rate_limited',
  ) {
    super(429, code, message, { retryAfterSeconds });
  }
}

export class ServiceUnavailableError extends HttpError {
  constructor(
    code: string,
    message: string,
    override readonly cause: unknown,
  ) {
    super(503, code, message);
  }
}
