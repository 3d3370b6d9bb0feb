import type { Schemas } from '../api/types';
import type { PageUpload } from '../../store/pageUploadStore';

export const MAX_PAGE_COUNT = 20;

/** A candidate's answer sheet together with the photos that are still on this phone. */
export interface CandidateSheet {
  candidate: Schemas['Candidate'];
  /** Undefined until the first upload creates it. */
  sheet: Schemas['AnswerSheet'] | undefined;
  pages: Schemas['AnswerSheetPage'][];
  uploads: PageUpload[];
  /** Includes `uploads`. */
  pageCount: number;
  isSubmitted: boolean;
}

function buildCandidateSheet(
  candidate: Schemas['Candidate'],
  sheet: Schemas['AnswerSheet'] | undefined,
  allUploads: PageUpload[],
): CandidateSheet {
  const uploads = allUploads.filter(upload => upload.candidateId === candidate.id);
  // After a lost response, a photo is both an upload and a page until its retry.
  const pages = sheet?.pages.filter(page => !uploads.some(({ id }) => id === page.id)) ?? [];
  return {
    candidate,
    sheet,
    pages,
    uploads,
    pageCount: pages.length + uploads.length,
    isSubmitted: sheet !== undefined && sheet.status !== 'draft',
  };
}

/** Lists the present candidates, and any other whose photos are still on this phone. */
export function listCandidateSheets(
  roster: Schemas['Candidate'][],
  sheets: Schemas['AnswerSheet'][],
  uploads: PageUpload[],
): CandidateSheet[] {
  const sheetsByCandidateId = new Map(sheets.map(sheet => [sheet.candidateId, sheet]));
  return roster
    .map(candidate =>
      buildCandidateSheet(candidate, sheetsByCandidateId.get(candidate.id), uploads),
    )
    .filter(entry => entry.candidate.attendance === 'present' || entry.uploads.length > 0);
}

/** Searches the seats after `candidateId`, then the seats before it. */
export function findNextUnsubmitted(
  entries: CandidateSheet[],
  candidateId: string,
): CandidateSheet | undefined {
  const index = entries.findIndex(entry => entry.candidate.id === candidateId);
  return [...entries.slice(index + 1), ...entries.slice(0, index)].find(
    entry => !entry.isSubmitted,
  );
}

export function hasFailedUpload({ uploads }: CandidateSheet): boolean {
  return uploads.some(upload => upload.failure);
}
