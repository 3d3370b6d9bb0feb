import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

function normalizeText(text: SQLWrapper | string): SQL {
  // Without the first argument, `unaccent` looks up its dictionary on every call.
  return sql`lower(unaccent('unaccent', ${text}))`;
}

/** Builds a condition: `column` contains `searchText`, ignoring case and accents. */
export function containsText(column: SQLWrapper, searchText: string | Placeholder): SQL {
  // The subquery normalizes `searchText` once instead of once per row.
  return sql`strpos(${normalizeText(column)}, (select ${normalizeText(searchText)})) > 0`;
}

export function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
