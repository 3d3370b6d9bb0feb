// A failed fetch stays in its query's state, and the next run repeats it.
import { noop, type InfiniteData } from '@tanstack/react-query';
import { getServerTime } from '../../store/clockStore';
import { getActionState } from '../../utils/actionWindows';
import { getDisplayStatus, isAwaitingStart } from '../../utils/examStatus';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { answerSheetQueries } from '../answerSheets/answerSheetCache';
import { isAccessError } from '../api/RequestError';
import type { ResponseBody, Schemas } from '../api/types';
import { closeoutQueries } from '../cache/closeoutQueries';
import { flattenPages } from '../cache/pagination';
import { queryClient } from '../cache/queryClient';
import { currentUserQuery, examQueries } from '../cache/queryOptions';

export const OFFLINE_WINDOW_HOURS = 48;

const STALE_TIME_MS = 5 * MINUTE_MS;
const LIST_FILTERS: Schemas['ExamFilter'][] = ['started', 'upcoming'];
const COMPARED_FIELDS = ['status', 'startAt', 'candidateCount'] as const;

type ExamSchedule = Pick<Schemas['Exam'], 'status' | 'startAt'>;
type ListQuery = ReturnType<typeof examQueries.createList>;
type ExamPages = InfiniteData<ResponseBody<'GET /centers/{id}/exams'>>;

function startsWithinWindow(exam: ExamSchedule, nowMs: number): boolean {
  return Date.parse(exam.startAt) - nowMs <= OFFLINE_WINDOW_HOURS * HOUR_MS;
}

function isNeededOffline(exam: ExamSchedule, nowMs: number): boolean {
  const status = getDisplayStatus(exam, nowMs);
  return status === 'started' || (isAwaitingStart(status) && startsWithinWindow(exam, nowMs));
}

function needsNextPage({ pages }: ExamPages): boolean {
  return pages.every(
    ({ items, nextCursor }) =>
      nextCursor !== null && items.every(exam => startsWithinWindow(exam, getServerTime())),
  );
}

/** Returns the started lists of all the user's centers, then their upcoming lists. */
function createListQueries(): ListQuery[] {
  const memberships = queryClient.getQueryData(currentUserQuery.queryKey)?.memberships ?? [];
  return LIST_FILTERS.flatMap(filter =>
    memberships.map(({ centerId }) => examQueries.createList(centerId, filter)),
  );
}

function listNeededExams({ queryKey }: ListQuery, nowMs: number): Schemas['ExamSummary'][] {
  const data = queryClient.getQueryData(queryKey);
  return data ? flattenPages(data).filter(exam => isNeededOffline(exam, nowMs)) : [];
}

/** Loads pages until one ends after the offline window. */
async function prefetchExamList(listQuery: ListQuery, canContinue: () => boolean): Promise<void> {
  await queryClient.infiniteQuery({ ...listQuery, staleTime: STALE_TIME_MS }).catch(noop);
  let state = queryClient.getQueryState(listQuery.queryKey);
  while (canContinue() && state?.data && !state.error && needsNextPage(state.data)) {
    // A fetch starts at the first page, so doubling keeps the request count linear.
    const pages = 2 * state.data.pages.length;
    await queryClient.infiniteQuery({ ...listQuery, staleTime: 0, pages }).catch(noop);
    state = queryClient.getQueryState(listQuery.queryKey);
  }
}

/**
 * A 403 or 404 reloads the user, which starts another run. With the same list, that run would
 * repeat the request.
 */
function invalidateListsOnAccessError(error: unknown): void {
  if (isAccessError(error)) {
    void queryClient.invalidateQueries({ queryKey: ['examList'], refetchType: 'none' });
  }
}

async function prefetchExamDayLists(exam: Schemas['Exam'], staleTime: number): Promise<void> {
  const { id, actionWindows } = exam;
  const canPrint = !getActionState(exam, 'printMaterial', getServerTime()).isDisabled;
  await Promise.allSettled([
    actionWindows.noteIncidents &&
      queryClient.query({ ...closeoutQueries.createIncidentNotes(id), staleTime }),
    actionWindows.viewAnswerSheets &&
      queryClient.query({ ...answerSheetQueries.createList(id), staleTime }),
    canPrint && queryClient.query({ ...examQueries.createMaterials(id), staleTime }),
  ]);
}

async function prefetchExam(summary: Schemas['ExamSummary']): Promise<void> {
  const examQuery = examQueries.createDetail(summary.id);
  const cachedExam = queryClient.getQueryData(examQuery.queryKey);
  const hasChanged = COMPARED_FIELDS.some(field => cachedExam?.[field] !== summary[field]);
  const staleTime = hasChanged ? 0 : STALE_TIME_MS;
  const [exam] = await Promise.all([
    queryClient.query({ ...examQuery, staleTime }).catch(invalidateListsOnAccessError),
    queryClient.query({ ...examQueries.createRoster(summary.id), staleTime }).catch(noop),
  ]);
  if (exam) {
    await prefetchExamDayLists(exam, staleTime);
  }
}

/** Caches the exams of all the user's centers that are needed offline, one exam at a time. */
export async function prefetchOfflineExams(canContinue: () => boolean): Promise<void> {
  for (const listQuery of createListQueries()) {
    if (canContinue()) {
      await prefetchExamList(listQuery, canContinue);
    }
    for (const exam of listNeededExams(listQuery, getServerTime())) {
      if (canContinue()) {
        await prefetchExam(exam);
      }
    }
  }
}

/** Returns the exams that are needed offline and cached with their roster, soonest first. */
export function listOfflineExams(nowMs: number): Schemas['Exam'][] {
  const summaries = createListQueries().flatMap(listQuery => listNeededExams(listQuery, nowMs));
  return [...new Set(summaries.map(summary => summary.id))]
    .filter(examId => queryClient.getQueryData(examQueries.createRoster(examId).queryKey))
    .flatMap(examId => queryClient.getQueryData(examQueries.createDetail(examId).queryKey) ?? [])
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}
