import { getCandidateId } from '../../../dev/fakeApi/coreData';
import {
  ATTENDANCE_ENDPOINT,
  createErrorBehavior,
  createTestQueue,
  getQueueItems,
} from '../../../test/testQueue';
import { closeoutQueries } from '../cache/closeoutQueries';
import { queryClient } from '../cache/queryClient';
import { examQueries } from '../cache/queryOptions';
import { overrideConflict } from './attendanceActions';
import {
  dismissQueueItems,
  enqueueCloseout,
  enqueueIncidentNote,
  flushQueue,
  waitForOutcome,
} from './queueActions';

const CLOSEOUT_ENDPOINT = 'POST /exams/{id}/closeout';
const NOTE_ENDPOINT = 'POST /exams/{id}/incident-notes';

let phone;
let api;
let exam;

async function submitCloseout() {
  const report = {
    actualStart: exam.startAt,
    actualEnd: exam.endAt,
    incident: false,
    signatureConfirmed: true,
  };
  return waitForOutcome(await enqueueCloseout(exam, report));
}

async function createConflict() {
  api.data.nextAttendanceDecisions.set(getCandidateId(exam.id, 1), {
    outcome: 'conflict',
    conflict: { operationId: 'other-phone' },
  });
  await phone.markSeat(1, 'absent');
  await flushQueue();
  return getQueueItems()[0];
}

/** Returns a list that receives the endpoint of each later write. */
function recordWriteEndpoints() {
  const endpoints = [];
  for (const endpoint of [ATTENDANCE_ENDPOINT, CLOSEOUT_ENDPOINT, NOTE_ENDPOINT]) {
    const handleRequest = api.handlers[endpoint];
    api.handlers[endpoint] = (request, data) => {
      endpoints.push(endpoint);
      return handleRequest(request, data);
    };
  }
  return endpoints;
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createTestQueue();
  ({ api, exam } = phone);
  await phone.start();
});

afterEach(() => phone.stop());

it('sends marks, notes and the closeout in their order after a restart', async () => {
  const endpoints = recordWriteEndpoints();
  phone.device.setConnected(false);
  await phone.markSeat(1, 'present');
  await enqueueIncidentNote(exam, 'A phone rang.');
  await phone.markSeat(2, 'present');
  await submitCloseout();
  await phone.restart();

  phone.device.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(endpoints).toEqual([
    ATTENDANCE_ENDPOINT,
    NOTE_ENDPOINT,
    ATTENDANCE_ENDPOINT,
    CLOSEOUT_ENDPOINT,
  ]);
});

it('caches a sent note', async () => {
  await waitForOutcome(await enqueueIncidentNote(exam, 'A phone rang.'));

  const { queryKey } = closeoutQueries.createIncidentNotes(exam.id);
  expect(queryClient.getQueryData(queryKey)).toMatchObject([{ text: 'A phone rang.' }]);
});

it('reports a closeout as sent once the cached exam is closed out', async () => {
  const outcome = await submitCloseout();

  expect(outcome).toEqual({ status: 'sent' });
  expect(queryClient.getQueryData(examQueries.createDetail(exam.id).queryKey).status).toBe(
    'closed_out',
  );
});

it('reports a closeout as pending while offline', async () => {
  phone.device.setConnected(false);

  expect(await submitCloseout()).toEqual({ status: 'pending' });
});

it('reports a closeout as pending behind a mark that fails', async () => {
  api.setBehavior(ATTENDANCE_ENDPOINT, createErrorBehavior(503));
  await phone.markSeat(1, 'present');

  expect(await submitCloseout()).toEqual({ status: 'pending' });
});

it('reports a closeout as pending while a conflict is unanswered', async () => {
  await createConflict();

  expect(await submitCloseout()).toEqual({ status: 'pending' });
});

it('reports a refused closeout with its error', async () => {
  api.setBehavior(CLOSEOUT_ENDPOINT, createErrorBehavior(409, 'attendance_incomplete'));

  expect(await submitCloseout()).toMatchObject({
    status: 'refused',
    error: { status: 409, code: 'attendance_incomplete' },
  });
});

it('replaces a refused closeout with the next one', async () => {
  api.setBehavior(CLOSEOUT_ENDPOINT, createErrorBehavior(409));
  await submitCloseout();
  api.setBehavior(CLOSEOUT_ENDPOINT, null);

  await submitCloseout();

  expect(getQueueItems()).toEqual([]);
});

it('sends a blocked closeout when the conflict is dismissed', async () => {
  const conflict = await createConflict();
  await submitCloseout();
  const endpoints = recordWriteEndpoints();

  await dismissQueueItems([conflict]);
  await jest.advanceTimersByTimeAsync(0);

  expect(endpoints).toEqual([CLOSEOUT_ENDPOINT]);
});

it('sends the override of a conflict before the closeout that it blocked', async () => {
  const conflict = await createConflict();
  await submitCloseout();
  const endpoints = recordWriteEndpoints();

  await overrideConflict(conflict);
  await jest.advanceTimersByTimeAsync(0);

  expect(endpoints).toEqual([ATTENDANCE_ENDPOINT, CLOSEOUT_ENDPOINT]);
});
