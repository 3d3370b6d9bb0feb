import { noop, type QueryKey } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import { closeoutQueries } from '../cache/closeoutQueries';
import { queryClient } from '../cache/queryClient';
import { examQueries } from '../cache/queryOptions';
import type { QueryPersistence } from '../cache/queryPersistence';

/** Keeps the time of the last fetch, because the rest of the data is still that old. */
function patchQueryData<Data>(queryKey: QueryKey, patchData: (data: Data) => Data): void {
  function applyPatch(): void {
    queryClient.setQueryData<Data>(queryKey, data => data && patchData(data), {
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
    });
  }

  applyPatch();
  // A running fetch can return data that lacks the write, so its result is patched too. If each
  // write cancelled it instead, no fetch would finish during steady tapping on a slow connection.
  const query = queryClient.getQueryCache().find({ queryKey, fetchStatus: 'fetching' });
  void query?.promise?.then(applyPatch, noop);
}

export async function cacheAttendanceResults(
  queryPersistence: QueryPersistence,
  examId: string,
  results: Schemas['AttendanceResult'][],
): Promise<void> {
  const rosterQuery = examQueries.createRoster(examId);
  const changesByCandidateId = new Map(
    results.map(({ candidateId, attendance, attendanceOperationId }) => [
      candidateId,
      attendance && { attendance, attendanceOperationId },
    ]),
  );
  patchQueryData<Schemas['Candidate'][]>(rosterQuery.queryKey, roster =>
    roster.map(candidate => ({ ...candidate, ...changesByCandidateId.get(candidate.id) })),
  );
  // A cache write restarts the polling timer, so steady tapping would hide other phones' marks.
  // This sends no request while the roster is fresh or a fetch is running.
  void queryClient.query(rosterQuery).catch(noop);
  if (results.some(result => result.error)) {
    void queryClient.invalidateQueries(examQueries.createDetail(examId));
  }
  await queryPersistence.saveQuery(rosterQuery.queryKey);
}

export async function cacheIncidentNote(
  queryPersistence: QueryPersistence,
  note: Schemas['IncidentNote'],
): Promise<void> {
  const notesQuery = closeoutQueries.createIncidentNotes(note.examId);
  patchQueryData<Schemas['IncidentNote'][]>(notesQuery.queryKey, notes => [
    ...notes.filter(({ operationId }) => operationId !== note.operationId),
    note,
  ]);
  void queryClient.query(notesQuery).catch(noop);
  void queryClient.invalidateQueries(examQueries.createDetail(note.examId));
  await queryPersistence.saveQuery(notesQuery.queryKey);
}

/** A closeout also changes the exam's actions, the exam lists and vouchers. */
export async function cacheCloseout(
  queryPersistence: QueryPersistence,
  closeout: Schemas['Closeout'],
): Promise<void> {
  const reportQuery = closeoutQueries.createReport(closeout.examId);
  const examQuery = examQueries.createDetail(closeout.examId);
  await Promise.all([queryClient.cancelQueries(reportQuery), queryClient.cancelQueries(examQuery)]);
  queryClient.setQueryData(reportQuery.queryKey, closeout);
  void queryClient.invalidateQueries();
  await Promise.all([
    queryPersistence.saveQuery(reportQuery.queryKey),
    queryClient.query(examQuery).catch(noop),
  ]);
}
