import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { createIdColumn, createTimestampColumn } from './columns.js';

export const testCenters = pgTable('test_centers', {
  id: createIdColumn(),
  name: text().notNull(),
  country: text().notNull(),
  timezone: text().notNull(),
  allowPreliminaryProctor: boolean().notNull().default(false),
  allowPreliminaryTrainer: boolean().notNull().default(false),
  allowTrainerCandidateDetails: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull().defaultNow(),
  archivedAt: createTimestampColumn(),
});

export const staffRole = pgEnum('staff_role', ['manager', 'proctor', 'trainer']);
export const membershipStatus = pgEnum('membership_status', ['active', 'revoked']);

export const memberships = pgTable(
  'memberships',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    centerId: uuid()
      .notNull()
      .references(() => testCenters.id, { onDelete: 'cascade' }),
    role: staffRole().notNull(),
    status: membershipStatus().notNull().default('active'),
  },
  table => [uniqueIndex().on(table.userId, table.centerId), index().on(table.centerId)],
);

export const invitationStatus = pgEnum('invitation_status', [
  'sent',
  'accepted',
  'declined',
  'expired',
]);

export const invitations = pgTable(
  'invitations',
  {
    id: createIdColumn(),
    centerId: uuid()
      .notNull()
      .references(() => testCenters.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    role: staffRole().notNull(),
    tokenHash: text().notNull().unique('invitations_token_hash_unique'),
    status: invitationStatus().notNull().default('sent'),
    invitedByName: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('invitations_pending_unique')
      .on(table.email, table.centerId)
      .where(sql`${table.status} = 'sent'`),
    index().on(table.centerId),
  ],
);

export const venues = pgTable(
  'venues',
  {
    id: createIdColumn(),
    centerId: uuid()
      .notNull()
      .references(() => testCenters.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    addressLine: text().notNull(),
    archivedAt: createTimestampColumn(),
  },
  table => [index().on(table.centerId)],
);

export const rooms = pgTable(
  'rooms',
  {
    id: createIdColumn(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    capacity: integer().notNull(),
    archivedAt: createTimestampColumn(),
  },
  table => [
    index().on(table.venueId),
    check('rooms_capacity_range', sql`${table.capacity} between 1 and 500`),
  ],
);

export type TestCenter = typeof testCenters.$inferSelect;
export type StaffRole = (typeof staffRole.enumValues)[number];
export type Venue = typeof venues.$inferSelect;
export type Room = typeof rooms.$inferSelect;
