import { readFile } from 'node:fs/promises';
import type { RequestContext } from '../../context.js';
import type { UploadedFile } from '../../http/requestBody.js';
import { listRoster } from '../candidates/rosterService.js';
import { getExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import type { PreviewItem } from './candidateImportSchemas.js';
import { readFileRows } from './parser/listFile.js';
import { splitTextIntoRows, type ListRow } from './parser/listRows.js';
import { parseCandidateList } from './parser/parseCandidateList.js';

/** Is empty for a viewer who may not see addresses, so a preview cannot confirm a guessed one. */
async function getVisibleEmails(context: RequestContext, examId: string): Promise<Set<string>> {
  const access = await getExamAccess(context, examId);
  assertActionAllowed('invite', access, context.clock.now());
  const roster = await listRoster(context.db, access);
  return new Set(roster.flatMap(candidate => candidate.email ?? []));
}

function createPreview(rows: ListRow[], invitedEmails: Set<string>): PreviewItem[] {
  const firstLinesByEmail = new Map<string, number>();

  return parseCandidateList(rows).map(({ problem, ...entry }) => {
    if (problem) {
      return { ...entry, status: 'invalid', message: problem };
    }
    const duplicateOfLine = firstLinesByEmail.get(entry.email);
    if (duplicateOfLine !== undefined) {
      return { ...entry, status: 'duplicate', duplicateOfLine };
    }
    firstLinesByEmail.set(entry.email, entry.line);
    return { ...entry, status: invitedEmails.has(entry.email) ? 'duplicate' : 'valid' };
  });
}

export async function previewListText(
  context: RequestContext,
  examId: string,
  text: string,
): Promise<{ items: PreviewItem[] }> {
  const invitedEmails = await getVisibleEmails(context, examId);
  return { items: createPreview(splitTextIntoRows(text), invitedEmails) };
}

export async function previewListFile(
  context: RequestContext,
  examId: string,
  file: UploadedFile,
): Promise<{ items: PreviewItem[] }> {
  const invitedEmails = await getVisibleEmails(context, examId);
  const rows = await readFileRows(await readFile(file.path));
  return { items: createPreview(rows, invitedEmails) };
}
