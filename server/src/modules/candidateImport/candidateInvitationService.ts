import { eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { candidates, exams, rooms, type Room } from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';
import { formatCount } from '../../utils/text.js';
import { enqueueInvitations } from '../candidateMail/candidateOutbox.js';
import { generateRegistrationCode } from '../candidates/registrationCode.js';
import { listRoster } from '../candidates/rosterService.js';
import { lockExam, type ExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed, requireActionWindow } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import { assignAvailableVouchers } from '../vouchers/bulkAssignment.js';
import type { InvitationBatch, InvitationBatchResult, Invitee } from './candidateImportSchemas.js';

/** The shared lock on the room keeps its capacity from dropping until the commit. */
async function lockRoomAndExam(
  tx: Transaction,
  context: RequestContext,
  examId: string,
): Promise<{ room: Room; access: ExamAccess }> {
  const [row] = await tx
    .select({ room: rooms })
    .from(rooms)
    .innerJoin(exams, eq(exams.roomId, rooms.id))
    .where(eq(exams.id, examId))
    .for('share', { of: rooms });
  const access = await lockExam(tx, context, examId);
  if (row?.room.id !== access.exam.roomId) {
    throw new ConflictError('room_changed', 'This exam has just moved to another room. Try again.');
  }
  return { room: row.room, access };
}

function removeDuplicates(invitees: Invitee[], invitedEmails: string[]): Invitee[] {
  const knownEmails = new Set(invitedEmails);
  return invitees.filter(({ email }) => {
    const isNew = !knownEmails.has(email);
    knownEmails.add(email);
    return isNew;
  });
}

function assertSeatsAvailable(room: Room, takenCount: number, requestedCount: number): void {
  const freeSeatCount = Math.max(0, room.capacity - takenCount);
  if (requestedCount > freeSeatCount) {
    throw new ConflictError(
      'capacity_exceeded',
      `Nobody was invited: ${room.name} has ${formatCount(freeSeatCount, 'free seat')} of ${room.capacity}.`,
      { freeSeatCount },
    );
  }
}

function* generateFreeSeatNumbers(takenSeatNumbers: Set<number>): Generator<number, never> {
  for (let seatNumber = 1; ; seatNumber += 1) {
    if (!takenSeatNumbers.has(seatNumber)) {
      yield seatNumber;
    }
  }
}

/** Adds the invitees who are not on the roster yet, and returns their ids. */
async function insertNewCandidates(
  tx: Transaction,
  examId: string,
  room: Room,
  invitees: Invitee[],
): Promise<string[]> {
  const roster = await tx
    .select({ email: candidates.email, seatNumber: candidates.seatNumber })
    .from(candidates)
    .where(eq(candidates.examId, examId));
  const invitedEmails = roster.map(candidate => candidate.email);
  const newInvitees = removeDuplicates(invitees, invitedEmails);
  if (newInvitees.length === 0) {
    return [];
  }
  assertSeatsAvailable(room, roster.length, newInvitees.length);

  const seatNumbers = generateFreeSeatNumbers(new Set(roster.map(row => row.seatNumber)));
  const values = newInvitees.map(invitee => ({
    ...invitee,
    examId,
    registrationCode: generateRegistrationCode(),
    seatNumber: seatNumbers.next().value,
  }));
  const rows = await tx.insert(candidates).values(values).returning({ id: candidates.id });
  return rows.map(row => row.id);
}

/** Skips known addresses, so a retry after a lost response invites nobody twice. */
export function inviteCandidates(
  context: RequestContext,
  examId: string,
  batch: InvitationBatch,
): Promise<InvitationBatchResult> {
  return runInTransaction(context.db, async tx => {
    const { room, access } = await lockRoomAndExam(tx, context, examId);
    if (batch.assignVouchers) {
      requireActionWindow('assignVouchers', access);
    }
    assertActionAllowed('invite', access, context.clock.now());

    const candidateIds = await insertNewCandidates(tx, examId, room, batch.candidates);
    const itemCount = candidateIds.length;
    const skippedCount = batch.candidates.length - itemCount;
    if (itemCount === 0) {
      return { items: [], skippedCount };
    }

    await enqueueInvitations(tx, context, access.center.id, candidateIds);
    await recordExamEvent(tx, context, { examId, type: 'candidates_invited', itemCount });
    const vouchers = batch.assignVouchers
      ? await assignAvailableVouchers(tx, context, access, candidateIds)
      : undefined;

    const roster = await listRoster(tx, access);
    return { items: roster.filter(({ id }) => candidateIds.includes(id)), skippedCount, vouchers };
  });
}
