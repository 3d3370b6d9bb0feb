import { findDatabaseError, isDatabaseUnavailable, unwrapQueryError } from './db/errors.js';
import { NOT_MIGRATED_MESSAGE } from './db/migrate.js';

const CAUSES_BY_SQLSTATE: Record<string, string> = {
  '28000': 'PostgreSQL refused the login in DATABASE_URL',
  '28P01': 'PostgreSQL refused the login in DATABASE_URL',
  '3D000': 'The database in DATABASE_URL is missing',
  '42501': 'The role in DATABASE_URL lacks a privilege',
  '42P01': NOT_MIGRATED_MESSAGE,
};

/** Returns one line that names the cause of a failed start-up or command. */
export function describeStartupError(error: unknown): string {
  const databaseError = findDatabaseError(error);
  if (databaseError) {
    const summary =
      CAUSES_BY_SQLSTATE[databaseError.code ?? ''] ?? 'PostgreSQL refused a statement';
    return `${summary}: ${databaseError.message}`;
  }
  if (isDatabaseUnavailable(error)) {
    return 'PostgreSQL is unreachable at the address in DATABASE_URL.';
  }
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? cause.message : String(cause);
}

export function exitWithStartupError(error: unknown): never {
  console.error(describeStartupError(error));
  process.exit(1);
}
