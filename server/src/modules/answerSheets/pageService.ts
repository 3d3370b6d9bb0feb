import { and, eq, max, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { answerSheetPages } from '../../db/schema/index.js';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors.js';
import type { StoredFile } from '../../storage/fileStore.js';
import { getSheetAccess, lockSheet, type SheetAccess } from './answerSheetAccess.js';
import { assertCandidatePresent, assertSheetEditable } from './answerSheetGuards.js';
import { buildPageResponse } from './answerSheetQueries.js';
import { MAX_PAGE_COUNT, type AnswerSheetPage, type PageUpload } from './answerSheetSchemas.js';
import { deletePageFiles, generatePageKeys, writePageFiles, type PageKeys } from './pageFiles.js';
import { decodeUploadedPhoto } from './pageImages.js';

function isPageOfSheet(sheetId: string, pageId: string): SQL | undefined {
  return and(eq(answerSheetPages.answerSheetId, sheetId), eq(answerSheetPages.id, pageId));
}

function findPage({ sheet }: SheetAccess, pageId: string | undefined): AnswerSheetPage | undefined {
  return sheet.pages.find(page => page.id === pageId);
}

function assertCanAddPage(access: SheetAccess, now: Date): void {
  assertSheetEditable(access, now);
  assertCandidatePresent(access.candidate);
  if (access.sheet.pages.length >= MAX_PAGE_COUNT) {
    throw new ValidationError(
      'too_many_pages',
      `An answer sheet has at most ${MAX_PAGE_COUNT} pages.`,
    );
  }
}

async function insertLastPage(
  tx: Transaction,
  answerSheetId: string,
  values: PageKeys & { id?: string },
): Promise<AnswerSheetPage> {
  const { lastPosition } = getSingleRow(
    await tx
      .select({ lastPosition: max(answerSheetPages.position) })
      .from(answerSheetPages)
      .where(eq(answerSheetPages.answerSheetId, answerSheetId)),
  );
  const [page] = await tx
    .insert(answerSheetPages)
    .values({ ...values, answerSheetId, position: (lastPosition ?? 0) + 1 })
    .onConflictDoNothing()
    .returning();
  if (!page) {
    throw new ConflictError('id_in_use', 'This page belongs to another answer sheet.');
  }
  return buildPageResponse(answerSheetId, page.id);
}

export async function addPage(
  context: RequestContext,
  sheetId: string,
  { id, file }: PageUpload,
): Promise<AnswerSheetPage> {
  const access = await getSheetAccess(context, sheetId);
  const storedPage = findPage(access, id);
  if (storedPage) {
    return storedPage;
  }
  assertCanAddPage(access, context.clock.now());

  const images = await decodeUploadedPhoto(file.path);
  const keys = generatePageKeys();
  let mayBeCommitted = false;
  try {
    await writePageFiles(context.fileStore, keys, images);
    return await runInTransaction(context.db, async tx => {
      const lockedAccess = await lockSheet(tx, context, sheetId);
      const concurrentPage = findPage(lockedAccess, id);
      if (concurrentPage) {
        return concurrentPage;
      }
      assertCanAddPage(lockedAccess, context.clock.now());
      const page = await insertLastPage(tx, sheetId, { id, ...keys });
      // A COMMIT that fails on a lost connection may still have succeeded, so the files must stay.
      mayBeCommitted = true;
      return page;
    });
  } finally {
    if (!mayBeCommitted) {
      await deletePageFiles(context, keys);
    }
  }
}

export async function deletePage(
  context: RequestContext,
  sheetId: string,
  pageId: string,
): Promise<void> {
  const [page] = await runInTransaction(context.db, async tx => {
    assertSheetEditable(await lockSheet(tx, context, sheetId), context.clock.now());
    return tx.delete(answerSheetPages).where(isPageOfSheet(sheetId, pageId)).returning();
  });
  if (!page) {
    throw new NotFoundError('page');
  }
  await deletePageFiles(context, page);
}

export async function openPageFile(
  context: RequestContext,
  sheetId: string,
  pageId: string,
  keyName: keyof PageKeys,
): Promise<StoredFile> {
  await getSheetAccess(context, sheetId);
  const [page] = await context.db
    .select()
    .from(answerSheetPages)
    .where(isPageOfSheet(sheetId, pageId));
  const file = page && (await context.fileStore.openFile(page[keyName]));
  if (!file) {
    throw new NotFoundError('page');
  }
  return file;
}
