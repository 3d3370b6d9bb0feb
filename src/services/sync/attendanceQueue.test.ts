import { focusManager } from '@tanstack/react-query';
import { EXAM_IDS, getCandidateId } from '../../../dev/fakeApi/coreData';
import { FakeApiError } from '../../../dev/fakeApi/errors';
import { USERS } from '../../../dev/fakeApi/fixtures';
import { createLargeRoster } from '../../../test/largeRoster';
import {
  ATTENDANCE_ENDPOINT,
  createErrorBehavior,
  createTestQueue,
  getDisplayedRoster,
  getQueueItems,
  MAX_RETRY_DELAY_MS,
} from '../../../test/testQueue';
import { queryClient } from '../cache/queryClient';
import { examQueries } from '../cache/queryOptions';
import { markRemainingCandidates } from './attendanceActions';
import { flushQueue } from './queueActions';

const ROSTER_ENDPOINT = 'GET /exams/{id}/candidates';

let phone;
let api;

function fetchRoster(examId = EXAM_IDS.started) {
  return queryClient.query({ ...examQueries.createRoster(examId), staleTime: 0 });
}

async function switchUser(user) {
  await phone.signOut();
  Object.assign(api.data.currentUser, user);
  await phone.signIn();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createTestQueue();
  api = phone.api;
  await phone.start();
});

afterEach(() => phone.stop());

describe('sending marks', () => {
  it('sends 500 offline marks in one request as soon as the connection returns', async () => {
    api.data.candidates = createLargeRoster(EXAM_IDS.started, 500);
    await fetchRoster();
    phone.device.setConnected(false);
    for (let seatNumber = 1; seatNumber <= 500; seatNumber++) {
      await phone.markSeat(seatNumber, 'present');
    }

    phone.device.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.getRequests(ATTENDANCE_ENDPOINT)).toHaveLength(1);
    expect(api.data.attendanceRecords).toHaveLength(500);
  });

  it('names an earlier tap as the previous operation, also before that tap is stored', async () => {
    await Promise.all([phone.markSeat(1, 'present'), phone.markSeat(1, 'absent')]);
    await flushQueue();

    const [present, absent] = api.data.attendanceRecords;
    expect(absent.previousOperationId).toBe(present.operationId);
  });

  it('sends a double tap once', async () => {
    await Promise.all([phone.markSeat(1, 'present'), phone.markSeat(1, 'present')]);
    await flushQueue();

    expect(api.data.attendanceRecords).toHaveLength(1);
  });

  it('marks only the unmarked candidates with the rest', async () => {
    phone.device.setConnected(false);
    await phone.markSeat(2, 'present');

    await markRemainingCandidates(phone.exam, 'absent');

    expect(getDisplayedRoster().map(({ attendance }) => attendance)).toEqual([
      'absent',
      'present',
      'absent',
      'absent',
    ]);
  });

  it('ignores a roster response that was read before the mark was applied', async () => {
    const staleRoster = getDisplayedRoster();
    const listRoster = api.handlers[ROSTER_ENDPOINT];
    api.handlers[ROSTER_ENDPOINT] = jest
      .fn(listRoster)
      .mockReturnValueOnce(
        new Promise(resolve => setTimeout(resolve, 100, { items: staleRoster })),
      );
    const staleFetch = fetchRoster();

    await phone.markSeat(1, 'present');
    await jest.advanceTimersByTimeAsync(200);
    await staleFetch;

    expect(getQueueItems()).toEqual([]);
    expect(getDisplayedRoster()[0].attendance).toBe('present');
  });

  it("fetches another phone's marks after its own, when the roster is stale", async () => {
    api.data.candidates[1].attendance = 'absent';
    await jest.advanceTimersByTimeAsync(2000);

    await phone.markSeat(1, 'present');
    await jest.advanceTimersByTimeAsync(0);

    expect(getDisplayedRoster()[1].attendance).toBe('absent');
  });

  it('shows a sent mark after an offline restart', async () => {
    await phone.markSeat(1, 'present');
    await flushQueue();

    phone.device.setConnected(false);
    await phone.restart();

    expect(getDisplayedRoster()[0].attendance).toBe('present');
  });

  it('drops a conflict that a later tap has already answered', async () => {
    api.data.nextAttendanceDecisions.set(getCandidateId(EXAM_IDS.started, 1), {
      outcome: 'conflict',
      conflict: { operationId: 'other-phone' },
    });
    phone.device.setConnected(false);
    await phone.markSeat(1, 'absent');
    await phone.markSeat(1, 'present');

    phone.device.setConnected(true);
    await flushQueue();

    expect(getQueueItems()).toEqual([]);
  });
});

describe('tapping twice a second while a roster fetch takes 1 s', () => {
  async function tapSteadily(durationMs) {
    api.setBehavior(ROSTER_ENDPOINT, { delayMs: 1000 });
    for (let tapIndex = 0; tapIndex < durationMs / 500; tapIndex++) {
      await phone.markSeat(1, tapIndex % 2 === 0 ? 'present' : 'absent');
      await jest.advanceTimersByTimeAsync(500);
    }
  }

  it('fetches the roster at most once in 3 s', async () => {
    const initialCount = api.getRequests(ROSTER_ENDPOINT).length;

    await tapSteadily(15_000);

    expect(api.getRequests(ROSTER_ENDPOINT).length - initialCount).toBeLessThanOrEqual(5);
  });

  it("shows another phone's mark within 5 s", async () => {
    api.data.candidates[1].attendance = 'absent';

    await tapSteadily(5000);

    expect(getDisplayedRoster()[1].attendance).toBe('absent');
  });
});

describe('failed requests', () => {
  it.each([
    ['a timeout', { failure: 'timeout' }],
    ['a network error', { failure: 'network' }],
    ['a lost response', { failure: 'lostResponse' }],
    ['a Wi-Fi login page', { failure: 'captivePortal' }],
    ["a proxy's 403", { errorResponse: { status: 403 } }],
    ['408', createErrorBehavior(408)],
    ['429', createErrorBehavior(429)],
    ['503', createErrorBehavior(503)],
    ['exam_not_started', createErrorBehavior(409, 'exam_not_started')],
  ])('applies a mark once within 15 s of the end of %s', async (_, behavior) => {
    api.setBehavior(ATTENDANCE_ENDPOINT, behavior);
    await phone.markSeat(1, 'present');
    await jest.advanceTimersByTimeAsync(5 * MAX_RETRY_DELAY_MS);

    api.setBehavior(ATTENDANCE_ENDPOINT, null);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(api.data.attendanceRecords).toHaveLength(1);
    expect(getQueueItems()).toEqual([]);
  });

  it('keeps the reason of any other 4xx and does not send the mark again', async () => {
    api.setBehavior(ATTENDANCE_ENDPOINT, createErrorBehavior(409, 'exam_cancelled', 'Cancelled.'));
    await phone.markSeat(1, 'present');
    await flushQueue();

    await phone.restart();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(api.getRequests(ATTENDANCE_ENDPOINT)).toHaveLength(1);
    expect(getQueueItems()).toMatchObject([{ refusal: { message: 'Cancelled.' } }]);
  });

  it('retries when the app returns to the foreground', async () => {
    focusManager.setFocused(false);
    api.setBehavior(ATTENDANCE_ENDPOINT, createErrorBehavior(503));
    await phone.markSeat(1, 'present');
    await flushQueue();
    api.setBehavior(ATTENDANCE_ENDPOINT, null);

    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getQueueItems()).toEqual([]);
  });

  it('sends one exam while another keeps failing', async () => {
    await fetchRoster(EXAM_IDS.approved);
    const recordAttendance = api.handlers[ATTENDANCE_ENDPOINT];
    api.handlers[ATTENDANCE_ENDPOINT] = (request, data) =>
      request.path.id === EXAM_IDS.approved
        ? Promise.reject(new FakeApiError(createErrorBehavior(503).errorResponse))
        : recordAttendance(request, data);

    await phone.markSeat(1, 'present', EXAM_IDS.approved);
    await phone.markSeat(1, 'present');
    await flushQueue();

    expect(getQueueItems()).toMatchObject([{ examId: EXAM_IDS.approved }]);
  });
});

describe('sessions', () => {
  it('sends a mark that got 401 once the same user has signed in again', async () => {
    api.setBehavior(ATTENDANCE_ENDPOINT, createErrorBehavior(401));
    await phone.markSeat(1, 'present');
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    api.setBehavior(ATTENDANCE_ENDPOINT, null);

    await phone.signIn();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.getRequests(ATTENDANCE_ENDPOINT)).toHaveLength(2);
    expect(api.data.attendanceRecords).toHaveLength(1);
  });

  it("neither shows nor sends another user's marks", async () => {
    api.setBehavior(ATTENDANCE_ENDPOINT, createErrorBehavior(503));
    await phone.markSeat(1, 'present');
    await flushQueue();
    api.setBehavior(ATTENDANCE_ENDPOINT, null);

    await switchUser(USERS.manager);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(getQueueItems()).toEqual([]);
    expect(api.data.attendanceRecords).toEqual([]);
  });

  it("does not continue with the next user's session after a request in flight", async () => {
    api.setBehavior(ATTENDANCE_ENDPOINT, { delayMs: 1000, ...createErrorBehavior(409) });
    await phone.markSeat(1, 'present');
    await phone.markSeat(2, 'present');

    await switchUser(USERS.manager);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(getQueueItems()).toEqual([]);
    expect(api.getRequests(ATTENDANCE_ENDPOINT)).toHaveLength(1);
  });
});
