import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/context.js';
import {
  answerSheetPages,
  answerSheets,
  closeoutReports,
  incidentNotes,
  materials,
  results,
  voucherOrders,
  vouchers,
} from '../../src/db/schema/index.js';
import { addMilliseconds, DAY_MS, getLocalDate } from '../../src/utils/time.js';
import type { ScenarioExam } from './scenarioExams.js';

export interface ScenarioFiles {
  answerSheetId: string;
  pageId: string;
  materialId: string;
}

export interface ScenarioVouchers {
  freeVoucherId: string;
  scheduledVoucherId: string;
}

/** Gives each candidate a draft answer sheet with one page, and the exam one material. */
export async function addExamFiles(
  { db, fileStore }: Dependencies,
  exam: ScenarioExam,
): Promise<ScenarioFiles> {
  const fileKey = `scenario/${exam.id}`;
  await fileStore.writeFile(fileKey, Buffer.from('file content'));
  // A sheet and its page reuse the candidate's id, so the first candidate identifies both.
  await db.insert(answerSheets).values(exam.roster.map(({ id }) => ({ id, candidateId: id })));
  await db.insert(answerSheetPages).values(
    exam.roster.map(({ id }) => ({
      id,
      answerSheetId: id,
      position: 1,
      fileKey,
      thumbnailKey: fileKey,
    })),
  );
  const materialId = randomUUID();
  await db
    .insert(materials)
    .values({ id: materialId, examId: exam.id, title: 'Paper', fileUrl: fileKey });
  return { answerSheetId: exam.firstCandidate.id, pageId: exam.firstCandidate.id, materialId };
}

export async function addCloseoutRecords(
  { db }: Dependencies,
  { id: examId, startAt, endAt, roster }: ScenarioExam,
): Promise<void> {
  const note = { examId, text: 'A phone rang.', recordedByName: 'Sam Taylor', recordedAt: startAt };
  const result = { kind: 'preliminary', score: 72, passMark: 60, passed: true } as const;
  await db.insert(closeoutReports).values({
    examId,
    actualStart: startAt,
    actualEnd: endAt,
    submittedByName: 'Sam Taylor',
    submittedAt: endAt,
  });
  await db.insert(incidentNotes).values(roster.map(() => note));
  await db.insert(results).values(roster.map(({ id }) => ({ ...result, candidateId: id })));
}

/** Adds one free voucher per candidate, each in its own order, and schedules one for the last. */
export async function addVouchers(
  { db, clock }: Dependencies,
  { centerId, productId, roster }: ScenarioExam,
): Promise<ScenarioVouchers> {
  const [freeVoucherId, scheduledVoucherId] = [randomUUID(), randomUUID()];
  const ids = [scheduledVoucherId, freeVoucherId, ...roster.slice(1).map(() => randomUUID())];
  const order = {
    centerId,
    productId,
    quantity: 1,
    status: 'fulfilled',
    processedStatus: 'fulfilled',
  } as const;
  const assignment = { state: 'scheduled', candidateId: roster.at(-1)?.id } as const;
  const expiresAt = getLocalDate(addMilliseconds(clock.now(), 20 * DAY_MS), 'UTC');

  await db.insert(voucherOrders).values(ids.map(id => ({ ...order, id })));
  await db.insert(vouchers).values(
    ids.map(id => ({
      id,
      orderId: id,
      code: id,
      productId,
      expiresAt,
      ...(id === scheduledVoucherId && assignment),
    })),
  );
  return { freeVoucherId, scheduledVoucherId };
}
