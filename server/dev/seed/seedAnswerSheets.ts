import { randomUUID } from 'node:crypto';
import { and, eq, lte, ne, or } from 'drizzle-orm';
import type { Dependencies } from '../../src/context.js';
import type { Transaction } from '../../src/db/client.js';
import {
  answerSheetPages,
  answerSheets,
  candidates,
  examProducts,
  exams,
  type Exam,
} from '../../src/db/schema/index.js';
import {
  generatePageKeys,
  writePageFiles,
  type PageKeys,
} from '../../src/modules/answerSheets/pageFiles.js';
import { createPageImages, type PageImages } from '../../src/modules/answerSheets/pageImages.js';
import type { FileStore } from '../../src/storage/fileStore.js';
import { drawBubbleSheet } from './drawBubbleSheet.js';

const PAGE_NUMBERS = [1, 2, 3];
/** In a started exam, lower seats have a submitted sheet and higher seats have none. */
const DRAFT_SEAT_NUMBER = 5;

interface SheetOwner {
  candidateId: string;
  seatNumber: number;
  exam: Exam;
}

function listSheetOwners(tx: Transaction): Promise<SheetOwner[]> {
  return tx
    .select({ candidateId: candidates.id, seatNumber: candidates.seatNumber, exam: exams })
    .from(candidates)
    .innerJoin(exams, eq(exams.id, candidates.examId))
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .where(
      and(
        eq(examProducts.paperBased, true),
        eq(candidates.attendance, 'present'),
        or(ne(exams.status, 'started'), lte(candidates.seatNumber, DRAFT_SEAT_NUMBER)),
      ),
    );
}

function buildSheet(
  { candidateId, seatNumber, exam }: SheetOwner,
  now: Date,
): typeof answerSheets.$inferSelect {
  const ids = { id: randomUUID(), candidateId };
  if (exam.status !== 'started') {
    const status = exam.status === 'completed' ? 'marked' : 'submitted';
    return { ...ids, status, submittedAt: exam.endAt };
  }
  return seatNumber === DRAFT_SEAT_NUMBER
    ? { ...ids, status: 'draft', submittedAt: null }
    : { ...ids, status: 'submitted', submittedAt: now };
}

function storePages(fileStore: FileStore, pages: PageImages[]): Promise<PageKeys[]> {
  return Promise.all(
    pages.map(async images => {
      const keys = generatePageKeys();
      await writePageFiles(fileStore, keys, images);
      return keys;
    }),
  );
}

export async function seedAnswerSheets(
  tx: Transaction,
  { fileStore, clock }: Dependencies,
): Promise<void> {
  const sheets = (await listSheetOwners(tx)).map(owner => buildSheet(owner, clock.now()));
  const pages = await Promise.all(
    PAGE_NUMBERS.map(pageNumber => drawBubbleSheet(pageNumber).then(createPageImages)),
  );
  // Only a draft's pages can be deleted, so all other sheets can share one set of files.
  const sharedKeys = await storePages(fileStore, pages);
  const pageRows: (typeof answerSheetPages.$inferInsert)[] = [];
  for (const sheet of sheets) {
    const pageKeys = sheet.status === 'draft' ? await storePages(fileStore, pages) : sharedKeys;
    pageRows.push(
      ...pageKeys.map((keys, index) => ({ ...keys, answerSheetId: sheet.id, position: index + 1 })),
    );
  }
  await tx.insert(answerSheets).values(sheets);
  await tx.insert(answerSheetPages).values(pageRows);
}
