import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns.js';

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    email: text().notNull().unique(),
    /** Empty until the user has completed the first-time profile. */
    displayName: text().notNull().default(''),
    passwordHash: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [check('users_email_normalized', sql`${table.email} = lower(btrim(${table.email}))`)],
);

export const signInMethod = pgEnum('sign_in_method', ['password', 'code']);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    method: signInMethod().notNull(),
    createdAt: createTimestampColumn().notNull(),
    lastUsedAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  createdAt: createTimestampColumn().notNull(),
});

/** The columns and their order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export type User = typeof users.$inferSelect;
export type Session = typeof sessions.$inferSelect;
