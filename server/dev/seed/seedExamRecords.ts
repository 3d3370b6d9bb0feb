import type { Transaction } from '../../src/db/client.js';
import {
  attendanceUpdates,
  closeoutReports,
  examEvents,
  results,
} from '../../src/db/schema/index.js';
import type { Candidate, Exam, User } from '../../src/db/schema/index.js';
import { CLOSED_OUT_STATUSES } from '../../src/modules/exams/examStatus.js';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/time.js';

const PASS_MARK = 60;
const SCORES = [88, 74, 52, 67, 93, 71, 79, 64, 82, 45, 76, 69, 85, 58, 73, 62, 77, 38, 81];

export interface SeededExam {
  exam: Exam;
  roster: Candidate[];
  manager: User;
  proctor: User;
}

async function seedHistory(
  tx: Transaction,
  { exam, roster, manager, proctor }: SeededExam,
): Promise<void> {
  const { status, createdAt, endAt } = exam;
  const decidedAt = addMilliseconds(createdAt, DAY_MS);
  const invitedAt = roster[0]?.invitedAt;
  const events: Omit<typeof examEvents.$inferInsert, 'examId'>[] = [
    { type: 'booked', actorName: manager.displayName, createdAt },
  ];
  if (status === 'cancelled' || status === 'rejected') {
    const actorName = status === 'cancelled' ? manager.displayName : null;
    events.push({ type: status, actorName, createdAt: addMilliseconds(createdAt, 4 * DAY_MS) });
  } else if (status !== 'pending_approval') {
    events.push({ type: 'approved', createdAt: decidedAt });
  }
  if (invitedAt) {
    events.push({
      type: 'candidates_invited',
      actorName: manager.displayName,
      itemCount: roster.length,
      createdAt: invitedAt,
    });
  }
  if (CLOSED_OUT_STATUSES.includes(status)) {
    events.push({
      type: 'closed_out',
      actorName: proctor.displayName,
      createdAt: addMilliseconds(endAt, 15 * MINUTE_MS),
    });
  }
  if (status === 'completed') {
    events.push({ type: 'completed', createdAt: addMilliseconds(endAt, 7 * DAY_MS) });
  }
  await tx.insert(examEvents).values(events.map(event => ({ ...event, examId: exam.id })));
}

async function seedAttendanceLog(
  tx: Transaction,
  { exam, roster, proctor }: SeededExam,
): Promise<void> {
  const updates = roster.flatMap(({ id, attendance, attendanceOperationId, seatNumber }) => {
    if (!attendanceOperationId) {
      return [];
    }
    const recordedAt = addMilliseconds(exam.startAt, seatNumber * 10 * SECOND_MS);
    return {
      operationId: attendanceOperationId,
      examId: exam.id,
      candidateId: id,
      attendance,
      outcome: 'applied' as const,
      recordedBy: proctor.id,
      recordedByName: proctor.displayName,
      recordedAt,
      receivedAt: recordedAt,
    };
  });
  if (updates.length > 0) {
    await tx.insert(attendanceUpdates).values(updates);
  }
}

async function seedCloseout(tx: Transaction, { exam, proctor }: SeededExam): Promise<void> {
  await tx.insert(closeoutReports).values({
    examId: exam.id,
    actualStart: addMilliseconds(exam.startAt, 2 * MINUTE_MS),
    actualEnd: addMilliseconds(exam.endAt, 2 * MINUTE_MS),
    irregularities: 'Started 2 minutes late.',
    submittedBy: proctor.id,
    submittedByName: proctor.displayName,
    submittedAt: addMilliseconds(exam.endAt, 15 * MINUTE_MS),
  });
}

async function seedResults(tx: Transaction, { exam, roster }: SeededExam): Promise<void> {
  const isOfficial = exam.status === 'completed';
  const rows = roster
    .filter(candidate => candidate.attendance === 'present')
    .map((candidate, index): typeof results.$inferInsert => {
      const score = SCORES[index % SCORES.length] ?? PASS_MARK;
      return {
        candidateId: candidate.id,
        kind: isOfficial ? 'official' : 'preliminary',
        score,
        passMark: PASS_MARK,
        passed: score >= PASS_MARK,
        publishedAt: addMilliseconds(exam.endAt, isOfficial ? 7 * DAY_MS : DAY_MS),
      };
    });
  await tx.insert(results).values(rows);
}

/** Adds the history, attendance log, closeout report and results that the exam's status implies. */
export async function seedExamRecords(tx: Transaction, seededExam: SeededExam): Promise<void> {
  await seedHistory(tx, seededExam);
  await seedAttendanceLog(tx, seededExam);
  if (CLOSED_OUT_STATUSES.includes(seededExam.exam.status)) {
    await seedCloseout(tx, seededExam);
    await seedResults(tx, seededExam);
  }
}
