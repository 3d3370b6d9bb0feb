import { timestamp, uuid } from 'drizzle-orm/pg-core';
import type { PgTimestampBuilderInitial, PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';

export function createIdColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision matches `Date`, so a value survives the round trip through a cursor. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ mode: 'date', withTimezone: true, precision: 3 });
}
