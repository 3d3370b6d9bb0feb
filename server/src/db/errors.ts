import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
// operator intervention. 55000 is a database that does not accept connections.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|55000)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EPIPE',
  'ETIMEDOUT',
];
// pg reports these connection failures as plain errors without a code.
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|not queryable|timeout exceeded when trying to connect/;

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

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) {
    return false;
  }
  const isSocketError = 'code' in cause && SOCKET_ERROR_CODES.includes(String(cause.code));
  return isSocketError || CONNECTION_MESSAGE_PATTERN.test(cause.message);
}
