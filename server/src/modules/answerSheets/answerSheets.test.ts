import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { countStoredFiles, createTestSheet } from '../../../test/answerSheets.js';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  updateRow,
} from '../../../test/factories.js';
import { clock, db } from '../../../test/testServer.js';
import { candidates, examEvents, examProducts, exams } from '../../db/schema/index.js';

it('lists no sheets before the exam starts', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  const response = await fixture.proctor.get(`/exams/${exam.id}/answer-sheets`);

  expect(response.body).toEqual({ items: [] });
});

describe('creation', () => {
  it('returns the sheet that the candidate already has', async () => {
    const { proctor, candidate, sheet, pages } = await createTestSheet(1);

    const response = await proctor.post(`/candidates/${candidate.id}/answer-sheet`);

    expect(response.body).toEqual({ ...sheet, pages });
  });

  it.each(['absent', 'unknown'])('refuses a candidate who is %s', async attendance => {
    const { proctor, exam } = await createTestSheet();
    const candidate = await createTestCandidate(exam, { attendance });

    const response = await proctor.post(`/candidates/${candidate.id}/answer-sheet`);

    expect(response.body.code).toBe('candidate_not_present');
  });

  it('refuses an exam that is not paper-based', async () => {
    const { proctor, product, candidate } = await createTestSheet();
    await updateRow(examProducts, product.id, { paperBased: false });

    const response = await proctor.post(`/candidates/${candidate.id}/answer-sheet`);

    expect(response.status).toBe(403);
  });
});

describe('page order', () => {
  it('is the upload order at first', async () => {
    const { pages, listPages } = await createTestSheet(3);

    expect(await listPages()).toEqual(pages);
  });

  it('follows the given ids', async () => {
    const { proctor, sheetUrl, pages, listPages } = await createTestSheet(3);
    const expectedPages = [pages[2], pages[0], pages[1]];

    await proctor.put(`${sheetUrl}/page-order`, { pageIds: expectedPages.map(page => page.id) });

    expect(await listPages()).toEqual(expectedPages);
  });

  it.each([
    ['omits a page', [1]],
    ['repeats a page', [1, 1]],
  ])('is refused when it %s', async (_, indexes) => {
    const { proctor, sheetUrl, pages } = await createTestSheet(2);

    const response = await proctor.put(`${sheetUrl}/page-order`, {
      pageIds: indexes.map(index => pages[index].id),
    });

    expect(response.body.code).toBe('pages_changed');
  });

  it('puts a new page last after a deletion', async () => {
    const { proctor, sheetUrl, pages, uploadPage, listPages } = await createTestSheet(3);
    await proctor.delete(`${sheetUrl}/pages/${pages[0].id}`);
    await proctor.delete(`${sheetUrl}/pages/${pages[1].id}`);

    const response = await uploadPage();

    expect(await listPages()).toEqual([pages[2], response.body]);
  });
});

describe('page files', () => {
  it('are deleted with their page', async () => {
    const { proctor, sheetUrl, pages } = await createTestSheet(1);
    const fileCount = await countStoredFiles();

    await proctor.delete(`${sheetUrl}/pages/${pages[0].id}`);

    expect(await countStoredFiles()).toBe(fileCount - 2);
  });

  it('are not served through another sheet', async () => {
    const { pages } = await createTestSheet(1);
    const { proctor, sheetUrl } = await createTestSheet();

    const response = await proctor.get(`${sheetUrl}/pages/${pages[0].id}/file`);

    expect(response.status).toBe(404);
  });
});

describe('submission', () => {
  it('stores the status and time', async () => {
    const { proctor, exam, sheetUrl } = await createTestSheet(1);

    await proctor.post(`${sheetUrl}/submit`, { pageCount: 1 });

    expect((await proctor.get(`/exams/${exam.id}/answer-sheets`)).body.items).toMatchObject([
      { status: 'submitted', submittedAt: clock.now().toISOString() },
    ]);
  });

  it('is recorded once when it is repeated', async () => {
    const { proctor, exam, sheetUrl } = await createTestSheet(1);
    await proctor.post(`${sheetUrl}/submit`);

    const response = await proctor.post(`${sheetUrl}/submit`);

    expect(response.status).toBe(200);
    expect(await db.select().from(examEvents).where(eq(examEvents.examId, exam.id))).toMatchObject([
      { type: 'answer_sheet_submitted', actorName: 'Priya Nair', subjectName: 'Ana Ruiz' },
    ]);
  });

  it('is refused without pages', async () => {
    const { proctor, sheetUrl } = await createTestSheet();

    const response = await proctor.post(`${sheetUrl}/submit`);

    expect(response.body.code).toBe('answer_sheet_empty');
  });

  it('is refused when the page count differs from the confirmed one', async () => {
    const { proctor, sheetUrl } = await createTestSheet(2);

    const response = await proctor.post(`${sheetUrl}/submit`, { pageCount: 1 });

    expect(response.body.code).toBe('pages_changed');
  });

  it('is refused for a candidate who became absent', async () => {
    const { proctor, candidate, sheetUrl } = await createTestSheet(1);
    await updateRow(candidates, candidate.id, { attendance: 'absent' });

    const response = await proctor.post(`${sheetUrl}/submit`);

    expect(response.body.code).toBe('candidate_not_present');
  });

  it('is possible after the closeout', async () => {
    const { proctor, exam, sheetUrl } = await createTestSheet(1);
    await updateRow(exams, exam.id, { status: 'closed_out' });

    const response = await proctor.post(`${sheetUrl}/submit`);

    expect(response.status).toBe(200);
  });

  it('is refused once the exam is completed', async () => {
    const { proctor, exam, sheetUrl } = await createTestSheet(1);
    await updateRow(exams, exam.id, { status: 'closed_out' });
    await updateRow(exams, exam.id, { status: 'completed' });

    const response = await proctor.post(`${sheetUrl}/submit`);

    expect(response.status).toBe(409);
  });

  it('prevents deleting a page', async () => {
    const { proctor, sheetUrl, pages } = await createTestSheet(1);
    await proctor.post(`${sheetUrl}/submit`);

    const response = await proctor.delete(`${sheetUrl}/pages/${pages[0].id}`);

    expect(response.body.code).toBe('answer_sheet_submitted');
  });

  it('prevents reordering pages', async () => {
    const { proctor, sheetUrl, pages } = await createTestSheet(1);
    await proctor.post(`${sheetUrl}/submit`);

    const response = await proctor.put(`${sheetUrl}/page-order`, { pageIds: [pages[0].id] });

    expect(response.body.code).toBe('answer_sheet_submitted');
  });
});
