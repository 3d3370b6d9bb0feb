import { and, eq, getTableColumns, gt, inArray, isNull } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { exams, rooms, venues, type Venue } from '../../db/schema/index.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { lockManagedCenter } from '../centers/centerLock.js';
import { assertNoOpenExam } from '../centers/openExams.js';
import { IS_OPEN_EXAM } from '../exams/examStatus.js';
import { lockManagedVenue } from './venueAccess.js';
import type { VenueInput, VenueWithRooms } from './venueSchemas.js';

// Numeric collation sorts "Room 2" before "Room 10".
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

export async function listVenues(
  { db, user, clock }: RequestContext,
  centerId: string,
): Promise<{ items: VenueWithRooms[] }> {
  await getManagedCenter(db, centerId, user.id);

  const isListedVenue = and(eq(venues.centerId, centerId), isNull(venues.archivedAt));
  const upcomingExamCount = db.$count(
    exams,
    and(eq(exams.roomId, rooms.id), IS_OPEN_EXAM, gt(exams.startAt, clock.now())),
  );
  const venueRows = await db.select().from(venues).where(isListedVenue);
  const roomRows = await db
    .select({ ...getTableColumns(rooms), upcomingExamCount })
    .from(rooms)
    .innerJoin(venues, eq(venues.id, rooms.venueId))
    .where(and(isListedVenue, isNull(rooms.archivedAt)));

  return {
    items: sortByName(venueRows).map(venue => ({
      ...venue,
      rooms: sortByName(roomRows.filter(room => room.venueId === venue.id)),
    })),
  };
}

export function createVenue(
  { db, user }: RequestContext,
  centerId: string,
  input: VenueInput,
): Promise<Venue> {
  return runInTransaction(db, async tx => {
    await lockManagedCenter(tx, centerId, user.id);
    return getSingleRow(
      await tx
        .insert(venues)
        .values({ ...input, centerId })
        .returning(),
    );
  });
}

export function updateVenue(
  { db, user }: RequestContext,
  venueId: string,
  changes: Partial<VenueInput>,
): Promise<Venue> {
  return runInTransaction(db, async tx => {
    const { venue } = await lockManagedVenue(tx, venueId, user.id);
    const updatedVenue = { ...venue, ...changes };
    await tx.update(venues).set(updatedVenue).where(eq(venues.id, venueId));
    return updatedVenue;
  });
}

export function deleteVenue({ db, user, clock }: RequestContext, venueId: string): Promise<void> {
  return runInTransaction(db, async tx => {
    const { center } = await lockManagedVenue(tx, venueId, user.id);
    const roomIds = tx.select({ id: rooms.id }).from(rooms).where(eq(rooms.venueId, venueId));
    const isVenueExam = inArray(exams.roomId, roomIds);
    await assertNoOpenExam(tx, 'venue', isVenueExam, center.timezone);

    if ((await tx.$count(exams, isVenueExam)) > 0) {
      const archivedAt = clock.now();
      await tx.update(venues).set({ archivedAt }).where(eq(venues.id, venueId));
      await tx.update(rooms).set({ archivedAt }).where(eq(rooms.venueId, venueId));
    } else {
      await tx.delete(venues).where(eq(venues.id, venueId));
    }
  });
}
