import { findDatabaseError, isDatabaseUnavailable } from './db/errors.js';

const CAUSES_BY_SQLSTATE: Record<string, string> = {
  '28000': 'PostgreSQL refused the login in DATABASE_URL',
  '28P01': 'PostgreSQL refused the login in DATABASE_URL',
  '3D000': 'The database in DATABASE_URL is missing',
  '42501': 'The role in DATABASE_URL lacks a privilege',
  '42P01': 'The database in DATABASE_URL is not migrated; run "npm run db:migrate"',
};

/** Returns one line that names the cause of a failed start-up or command. */
export function describeStartupError(error: unknown): string {
  if (isDatabaseUnavailable(error)) {
    return 'PostgreSQL is unreachable at the address in DATABASE_URL.';
  }
  const databaseError = findDatabaseError(error);
  if (databaseError) {
    const cause = CAUSES_BY_SQLSTATE[databaseError.code ?? ''] ?? 'PostgreSQL refused a statement';
    return `${cause}: ${databaseError.message}`;
  }
  return error instanceof Error ? error.message : String(error);
}

export function exitWithStartupError(error: unknown): never {
  console.error(describeStartupError(error));
  process.exit(1);
}
