import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Mail } from '../../mail/mailer.js';
import { candidates } from './candidates.js';
import { createIdColumn, createTimestampColumn } from './columns.js';

export const outboxKind = pgEnum('outbox_kind', ['invitation', 'reminder', 'notice']);
export const outboxStatus = pgEnum('outbox_status', ['pending', 'failed']);
export const mailFailureReason = pgEnum('mail_failure_reason', [
  'recipient_rejected',
  'server_unavailable',
]);

/** Mail that SMTP has not accepted yet. A row is deleted once it has been sent. */
export const outboxMessages = pgTable(
  'outbox_messages',
  {
    id: createIdColumn(),
    kind: outboxKind().notNull(),
    /** Set for an invitation or reminder, which is rendered from current data when it is sent. */
    candidateId: uuid()
      .unique('outbox_messages_candidate_id_unique')
      .references(() => candidates.id, { onDelete: 'cascade' }),
    replyTo: text(),
    /** Set for a notice. */
    mail: jsonb().$type<Mail>(),
    status: outboxStatus().notNull().default('pending'),
    failureReason: mailFailureReason(),
    attemptCount: integer().notNull().default(0),
    /** The end of the current lease or retry delay. Null when any worker can claim the row. */
    lockedUntil: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    index('outbox_messages_pending_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
    check('outbox_messages_has_source', sql`num_nonnulls(${table.candidateId}, ${table.mail}) = 1`),
  ],
);

export type OutboxMessage = typeof outboxMessages.$inferSelect;
