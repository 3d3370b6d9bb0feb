import { createFakeApi } from '../dev/fakeApi';
import { EXAM_IDS } from '../dev/fakeApi/coreData';
import { FAKE_TOKEN } from '../dev/fakeApi/handlers/authHandlers';
import { queryClient } from '../src/services/cache/queryClient';
import { examQueries } from '../src/services/cache/queryOptions';
import { startRuntime } from '../src/services/startRuntime';
import { markCandidate } from '../src/services/sync/attendanceActions';
import { applyPendingMarks } from '../src/services/sync/queueRules';
import { useQueueStore } from '../src/store/queueStore';
import { createFakeDeviceServices } from './fakeDeviceServices';

export const ATTENDANCE_ENDPOINT = 'POST /exams/{id}/attendance';
export const MAX_RETRY_DELAY_MS = 15_000;

export function createErrorBehavior(status, code = 'failed', message = 'The request failed.') {
  return { errorResponse: { status, code, message } };
}

export function getQueueItems() {
  return useQueueStore.getState().items;
}

/** Returns what `useRoster` would. */
export function getDisplayedRoster(examId = EXAM_IDS.started) {
  const roster = queryClient.getQueryData(examQueries.createRoster(examId).queryKey) ?? [];
  return applyPendingMarks(roster, getQueueItems());
}

/** Runs the app's services without screens, on Jest's fake timers. Call `start`, then `stop`. */
export function createTestQueue(role = 'proctor') {
  const api = createFakeApi(role);
  const device = createFakeDeviceServices(api.settings);
  let runtime;

  function getExam(examId) {
    return api.data.exams.find(exam => exam.id === examId);
  }

  return {
    api,
    device,
    exam: getExam(EXAM_IDS.started),
    /** Signs in and waits for the prefetch. */
    async start() {
      runtime = await startRuntime(device.services);
      await runtime.sessionManager.signIn(FAKE_TOKEN);
      await jest.advanceTimersByTimeAsync(2000);
    },
    stop: () => runtime.stop(),
    async restart() {
      runtime.stop();
      runtime = await startRuntime(device.services);
    },
    signIn: () => runtime.sessionManager.signIn(FAKE_TOKEN),
    signOut: () => runtime.sessionManager.signOut(),
    markSeat(seatNumber, attendance, examId = EXAM_IDS.started) {
      return markCandidate(getExam(examId), getDisplayedRoster(examId)[seatNumber - 1], attendance);
    },
  };
}
