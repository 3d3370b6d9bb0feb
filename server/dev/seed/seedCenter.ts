import type { Transaction } from '../../src/db/client.js';
import { getSingleRow } from '../../src/db/rows.js';
import {
  examProducts,
  exams,
  memberships,
  rooms,
  testCenters,
  users,
  venues,
} from '../../src/db/schema/index.js';
import type { Room, StaffRole, User } from '../../src/db/schema/index.js';
import { eq } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, toLocalTime } from '../../src/utils/time.js';
import { seedCandidates } from './seedCandidates.js';
import { SEED_USERS, type SeedCenter, type SeedExam } from './seedData.js';
import { seedExamRecords } from './seedExamRecords.js';

const REJECTION_REASON = 'This paper is being revised that week. Please book a later date.';

function getStartTime({ start }: SeedExam, timeZone: string, now: Date): Date {
  const localNow = toLocalTime(now, timeZone).startOf('minute');
  if (!start) {
    return localNow.minus({ minutes: 20 + (localNow.minute % 5) }).toJSDate();
  }
  const [dayOffset, hour] = start;
  return localNow.plus({ days: dayOffset }).set({ hour, minute: 0 }).toJSDate();
}

/** Returns the first member of each role. */
async function seedStaff(
  tx: Transaction,
  centerId: string,
  seed: SeedCenter,
): Promise<Partial<Record<StaffRole, User>>> {
  const usersByRole: Partial<Record<StaffRole, User>> = {};
  for (const { user: userKey, role } of seed.staff) {
    const user = getSingleRow(
      await tx.select().from(users).where(eq(users.email, SEED_USERS[userKey].email)),
    );
    await tx.insert(memberships).values({ centerId, userId: user.id, role });
    usersByRole[role] ??= user;
  }
  return usersByRole;
}

async function seedVenues(tx: Transaction, centerId: string, seed: SeedCenter): Promise<Room[]> {
  const centerRooms: Room[] = [];
  for (const seedVenue of seed.venues) {
    const venue = getSingleRow(
      await tx
        .insert(venues)
        .values({ ...seedVenue, centerId })
        .returning(),
    );
    const roomRows = seedVenue.rooms.map(room => ({ ...room, venueId: venue.id }));
    centerRooms.push(...(await tx.insert(rooms).values(roomRows).returning()));
  }
  return centerRooms;
}

export async function seedCenter(tx: Transaction, seed: SeedCenter, now: Date): Promise<void> {
  const center = getSingleRow(
    await tx
      .insert(testCenters)
      .values({ ...seed, allowPreliminaryProctor: true })
      .returning(),
  );
  const centerRooms = await seedVenues(tx, center.id, seed);
  const { manager, proctor, trainer } = await seedStaff(tx, center.id, seed);
  if (!manager || !proctor) {
    throw new Error(`Seed center "${seed.name}" needs a manager and a proctor in staff`);
  }

  for (const seedExam of seed.exams) {
    const product = getSingleRow(
      await tx.select().from(examProducts).where(eq(examProducts.code, seedExam.product)),
    );
    const startAt = getStartTime(seedExam, center.timezone, now);
    const examRow = {
      centerId: center.id,
      roomId: getSingleRow(centerRooms.filter(room => room.name === seedExam.room)).id,
      productId: product.id,
      proctorId: proctor.id,
      trainerId: seedExam.product === 'BEB2' ? null : trainer?.id,
      startAt,
      durationMin: product.durationMin,
      registrationDeadline: addMilliseconds(startAt, -2 * DAY_MS),
      status: seedExam.status,
      processedStatus: seedExam.status,
      rejectionReason: seedExam.status === 'rejected' ? REJECTION_REASON : null,
      createdBy: manager.id,
      createdAt: addMilliseconds(startAt < now ? startAt : now, -7 * DAY_MS),
    };
    const exam = getSingleRow(await tx.insert(exams).values(examRow).returning());
    const roster = await seedCandidates(tx, exam, seedExam.candidateCount, now);
    await seedExamRecords(tx, { exam, roster, manager, proctor });
  }
}
