import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createTestCandidate, createTestCenter, createTestExam } from './factories.js';
import { environment } from './testServer.js';

export function createImage(width = 40, height = 60, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const PHOTO = await createImage().jpeg().toBuffer();

/** Creates a started exam, a present candidate and their draft sheet with `pageCount` pages. */
export async function createTestSheet(pageCount = 0) {
  const fixture = await createTestCenter();
  const { proctor } = fixture;
  const exam = await createTestExam(fixture, { status: 'started' });
  const candidate = await createTestCandidate(exam, { attendance: 'present' });
  const { body: sheet } = await proctor.post(`/candidates/${candidate.id}/answer-sheet`);
  const sheetUrl = `/answer-sheets/${sheet.id}`;

  function uploadPage(content = PHOTO, fields = {}) {
    return proctor.post(`${sheetUrl}/pages`).field(fields).attach('file', content, 'page.jpg');
  }

  async function listPages() {
    return (await proctor.get(`/exams/${exam.id}/answer-sheets`)).body.items[0].pages;
  }

  const pages = [];
  while (pages.length < pageCount) {
    pages.push((await uploadPage()).body);
  }
  return { ...fixture, exam, candidate, sheet, sheetUrl, pages, uploadPage, listPages };
}

export async function countStoredFiles() {
  const entries = await readdir(environment.STORAGE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}
