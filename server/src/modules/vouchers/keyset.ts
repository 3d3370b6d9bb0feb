import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

/** Text in a cursor. It is not trimmed, and PostgreSQL rejects a parameter that contains NUL. */
export const cursorTextSchema = z.string().refine(text => !text.includes('\0'));

/** Builds the condition for rows after `cursorKey` in a list that ascends by `sortKey`. */
export function followsCursor(sortKey: SQLWrapper[], cursorKey: unknown[]): SQL {
  return sql`${sortKey} > ${cursorKey}`;
}
