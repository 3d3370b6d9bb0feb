import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/context.js';
import { getSingleRow } from '../../src/db/rows.js';
import { candidates, examEvents, exams, rooms, venues } from '../../src/db/schema/index.js';
import type { Candidate, Exam, ExamStatus, Room } from '../../src/db/schema/index.js';
import { generateRegistrationCode } from '../../src/modules/candidates/registrationCode.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import type { ScenarioStaff } from './scenarioStaff.js';

export interface ScenarioExam extends Exam {
  roster: Candidate[];
  firstCandidate: Candidate;
}

export function createCandidateList(size: number): { name: string; email: string }[] {
  return Array.from({ length: size }, (_, index) => ({
    name: 'Zuleika Quist',
    email: `zuleika.quist${index}@example.com`,
  }));
}

/** Creates a venue with one 500-seat room. */
export async function createScenarioRoom({ db }: Dependencies, centerId: string): Promise<Room> {
  const venueId = randomUUID();
  await db
    .insert(venues)
    .values({ id: venueId, centerId, name: venueId, addressLine: '4 College Road' });
  return getSingleRow(
    await db.insert(rooms).values({ venueId, name: 'Hall', capacity: 500 }).returning(),
  );
}

export async function createEmptyExam(
  dependencies: Dependencies,
  { centerId, users }: ScenarioStaff,
  productId: string,
  status: ExamStatus,
): Promise<Exam> {
  const startAt = addMilliseconds(
    dependencies.clock.now(),
    ['pending_approval', 'approved'].includes(status) ? 7 * DAY_MS : -2 * HOUR_MS,
  );
  const row = {
    centerId,
    productId,
    roomId: (await createScenarioRoom(dependencies, centerId)).id,
    proctorId: users.proctor.id,
    trainerId: users.trainer.id,
    createdBy: users.manager.id,
    startAt,
    durationMin: 60,
    registrationDeadline: addMilliseconds(startAt, -DAY_MS),
    status,
    processedStatus: status,
  };
  return getSingleRow(await dependencies.db.insert(exams).values(row).returning());
}

/** Adds `size` invited candidates, who are present unless the exam is still ahead. */
export async function addRoster(
  { db, clock }: Dependencies,
  exam: Exam,
  size: number,
): Promise<ScenarioExam> {
  const attendance = exam.status === 'approved' ? 'unknown' : 'present';
  const rows = createCandidateList(size).map(
    (candidate, index): typeof candidates.$inferInsert => ({
      ...candidate,
      examId: exam.id,
      seatNumber: index + 1,
      registrationCode: generateRegistrationCode(),
      invitedAt: clock.now(),
      attendance,
    }),
  );
  const roster = await db.insert(candidates).values(rows).returning();
  const event = {
    examId: exam.id,
    type: 'candidates_invited',
    itemCount: 1,
    createdAt: clock.now(),
  } as const;
  await db.insert(examEvents).values(roster.map(() => event));
  return { ...exam, roster, firstCandidate: getSingleRow(roster.slice(0, 1)) };
}
