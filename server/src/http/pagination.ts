import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { ValidationError } from './errors.js';
import { idSchema, timestampSchema } from './schemas.js';

export const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const cursorSchema = z.string().max(2000).optional();

/** Text in a cursor. It is not trimmed, and PostgreSQL rejects a parameter that contains NUL. */
export const cursorTextSchema = z.string().refine(text => !text.includes('\0'));

/** The sort key of a list that is ordered by a timestamp, then by id. */
export const timestampKeySchema = z.tuple([timestampSchema, idSchema]);

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query limited to `PAGE_SIZE + 1`; the extra row signals another page. */
export function createPage<Item>(rows: Item[], getSortKey: (item: Item) => unknown[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError(
      'invalid_cursor',
      "The next page couldn't be loaded. Refresh the list.",
    );
  }
}

/** Builds the condition for the rows after `cursorKey` in a list that is ordered by `sortKey`. */
export function followsCursor(
  sortKey: SQLWrapper[],
  cursorKey: unknown[],
  direction: 'asc' | 'desc' = 'asc',
): SQL {
  return direction === 'asc' ? sql`${sortKey} > ${cursorKey}` : sql`${sortKey} < ${cursorKey}`;
}
