import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './db/errors.js';

const LOGGED_ERROR_FIELDS = ['code', 'syscall', 'responseCode', 'table', 'constraint', 'routine'];

/** Omits the message: those of PostgreSQL, Drizzle and SMTP quote parameters and addresses. */
function serializeError(wrappedError: unknown): Record<string, unknown> {
  const error = unwrapQueryError(wrappedError);
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const fields = Object.entries(error).filter(([name]) => LOGGED_ERROR_FIELDS.includes(name));
  return {
    type: error.constructor.name,
    ...Object.fromEntries(fields),
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
