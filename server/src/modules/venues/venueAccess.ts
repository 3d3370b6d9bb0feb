import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { rooms, venues, type Room, type TestCenter, type Venue } from '../../db/schema/index.js';
import { NotFoundError } from '../../http/errors.js';
import { lockManagedCenter } from '../centers/centerLock.js';

async function getActiveVenue(tx: Transaction, venueId: string): Promise<Venue> {
  const [venue] = await tx
    .select()
    .from(venues)
    .where(and(eq(venues.id, venueId), isNull(venues.archivedAt)));
  if (!venue) {
    throw new NotFoundError('venue');
  }
  return venue;
}

/** Locks the venue's center, and returns the venue as read after that lock. */
export async function lockManagedVenue(
  tx: Transaction,
  venueId: string,
  userId: string,
): Promise<{ center: TestCenter; venue: Venue }> {
  const { centerId } = await getActiveVenue(tx, venueId);
  const center = await lockManagedCenter(tx, centerId, userId);
  return { center, venue: await getActiveVenue(tx, venueId) };
}

function assertRoomActive(room: Room | undefined): asserts room is Room {
  if (!room || room.archivedAt) {
    throw new NotFoundError('room');
  }
}

/** Locks the center, which blocks bookings, then the room, which blocks new candidates. */
export async function lockManagedRoom(
  tx: Transaction,
  roomId: string,
  userId: string,
): Promise<{ center: TestCenter; room: Room }> {
  const hasId = eq(rooms.id, roomId);
  const [unlockedRoom] = await tx.select().from(rooms).where(hasId);
  assertRoomActive(unlockedRoom);
  const { center } = await lockManagedVenue(tx, unlockedRoom.venueId, userId);

  const [room] = await tx.select().from(rooms).where(hasId).for('no key update');
  assertRoomActive(room);
  return { center, room };
}
