import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Builds a condition: `column` contains `searchText`, ignoring case and accents. */
export function containsText(column: SQLWrapper, searchText: string | Placeholder): SQL {
  return sql`strpos(lower(unaccent(${column})), lower(unaccent(${searchText}))) > 0`;
}

export function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
