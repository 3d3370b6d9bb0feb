import type { RequestContext } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import { listCandidateRows } from '../candidates/candidateQueries.js';
import { getCloseout } from '../closeout/closeoutService.js';
import { getExamAccess } from '../exams/examAccess.js';
import { getExamDescription } from '../exams/examDescription.js';
import { assertActionAllowed } from '../exams/examGuards.js';
import { listIncidentNotes } from '../incidents/incidentService.js';
import type { DocumentData } from './documentData.js';
import type { DocumentKind } from './documentSchemas.js';
import { renderAttendanceRegister } from './renderAttendanceRegister.js';
import { renderCloseoutReport } from './renderCloseoutReport.js';
import { renderDeskCards } from './renderDeskCards.js';
import { renderDoorNotice } from './renderDoorNotice.js';

const MATERIAL_RENDERERS = {
  'attendance-register': renderAttendanceRegister,
  'desk-cards': renderDeskCards,
  'door-notice': renderDoorNotice,
};

async function loadDocumentData(db: Queryable, examId: string): Promise<DocumentData> {
  const roster = await listCandidateRows(db, examId);
  return { ...(await getExamDescription(db, examId)), roster };
}

export async function generateDocument(
  context: RequestContext,
  examId: string,
  kind: DocumentKind,
): Promise<string> {
  if (kind === 'closeout-report') {
    const closeout = await getCloseout(context, examId);
    const notes = await listIncidentNotes(context, examId);
    return renderCloseoutReport(await loadDocumentData(context.db, examId), closeout, notes);
  }
  assertActionAllowed('printMaterial', await getExamAccess(context, examId), context.clock.now());
  return MATERIAL_RENDERERS[kind](await loadDocumentData(context.db, examId));
}
