import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // Connection exception
  '25006', // Write to a read-only server, as during a failover
  '25P03', // idle_in_transaction_session_timeout
  '40', // Deadlock or serialization failure
  '53', // Insufficient resources
  '55000', // The database does not accept connections
  '55P03', // lock_timeout
  '57', // Shutdown, start-up or statement_timeout
];
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EPIPE',
  'ETIMEDOUT',
];
// pg reports these connection failures as plain errors without a code.
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout|not queryable|timeout exceeded when trying to connect/;
const FOREIGN_KEY_VIOLATION = '23503';

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findDatabaseError(error)?.constraint === constraintName;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return findDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some(prefix => cause.code?.startsWith(prefix));
  }
  if (!(cause instanceof Error)) {
    return false;
  }
  const isSocketError = 'code' in cause && SOCKET_ERROR_CODES.includes(String(cause.code));
  return isSocketError || CONNECTION_MESSAGE_PATTERN.test(cause.message);
}
