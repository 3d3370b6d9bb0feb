import { QueryObserver } from '@tanstack/react-query';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { CENTER, createExam, getTimestampAfter } from '../../../dev/fakeApi/fixtures';
import { createErrorBehavior, createTestQueue } from '../../../test/testQueue';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { queryClient } from '../cache/queryClient';
import { currentUserQuery, examQueries } from '../cache/queryOptions';
import { listOfflineExams } from './offlineExams';

const LIST_ENDPOINT = 'GET /centers/{id}/exams';
const ROSTER_ENDPOINT = 'GET /exams/{id}/candidates';

let phone;
let api;

function addExam(id, startsInHours, overrides = {}) {
  const startAt = getTimestampAfter(startsInHours * HOUR_MS);
  api.data.exams.push(createExam('proctor', { id, startAt, ...overrides }));
}

function listOfflineExamIds() {
  return listOfflineExams(Date.now()).map(exam => exam.id);
}

async function pollUpcomingExams() {
  await queryClient.infiniteQuery({
    ...examQueries.createList(CENTER.id, 'upcoming'),
    staleTime: 0,
  });
  await jest.advanceTimersByTimeAsync(2000);
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createTestQueue();
  api = phone.api;
});

afterEach(() => phone.stop());

it('caches the exams that are started or start within 48 hours', async () => {
  addExam('in-47-hours', 47);
  addExam('in-49-hours', 49);
  addExam('cancelled', 2, { status: 'cancelled' });

  await phone.start();

  expect(listOfflineExamIds()).toEqual([EXAM_IDS.started, 'in-47-hours']);
});

it("covers all the user's centers", async () => {
  const center = { ...CENTER, id: 'second-center' };
  api.data.currentUser.memberships.push({ centerId: center.id, role: 'proctor', center });
  addExam('second-center-exam', 1, { centerId: center.id });

  await phone.start();

  expect(listOfflineExamIds()).toContain('second-center-exam');
});

it('loads further pages while they can hold exams within 48 hours', async () => {
  api.data.exams = [];
  [1, 2, 3].forEach(hours => addExam(`exam-${hours}`, hours));
  const listExams = api.handlers[LIST_ENDPOINT];
  api.handlers[LIST_ENDPOINT] = (request, data) => {
    const { items } = listExams(request, data);
    const endIndex = Number(request.query.cursor) + 1;
    return {
      items: items.slice(endIndex - 1, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  };

  await phone.start();

  expect(listOfflineExamIds()).toEqual(['exam-1', 'exam-2', 'exam-3']);
});

it('caches an exam that appears in a list', async () => {
  await phone.start();
  addExam('new-exam', 5);

  await pollUpcomingExams();

  expect(listOfflineExamIds()).toContain('new-exam');
});

it('does not fetch an unchanged exam again with every poll', async () => {
  await phone.start();

  await pollUpcomingExams();
  await pollUpcomingExams();

  expect(api.getRequests(ROSTER_ENDPOINT)).toHaveLength(1);
});

it('does not repeat a failing request by itself', async () => {
  api.setBehavior(ROSTER_ENDPOINT, createErrorBehavior(500));
  await phone.start();
  const requestCount = api.getRequests(ROSTER_ENDPOINT).length;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(api.getRequests(ROSTER_ENDPOINT)).toHaveLength(requestCount);
});

it('requests an exam that the user can no longer see only once', async () => {
  await phone.start();
  addExam('reassigned-exam', 5);
  await queryClient.infiniteQuery({
    ...examQueries.createList(CENTER.id, 'upcoming'),
    staleTime: 0,
  });
  const unsubscribe = new QueryObserver(queryClient, currentUserQuery).subscribe(jest.fn());
  const initialCount = api.getRequests('GET /exams/{id}').length;

  api.data.exams.pop();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  unsubscribe();

  expect(api.getRequests('GET /exams/{id}')).toHaveLength(initialCount + 1);
});

it('caches the material list', async () => {
  await phone.start();

  const { queryKey } = examQueries.createMaterials(EXAM_IDS.started);
  expect(queryClient.getQueryData(queryKey)).toBeDefined();
});

it('caches a missing roster when the connection returns', async () => {
  api.setBehavior(ROSTER_ENDPOINT, { failure: 'network' });
  await phone.start();
  phone.device.setConnected(false);
  api.setBehavior(ROSTER_ENDPOINT, null);

  phone.device.setConnected(true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(listOfflineExamIds()).toEqual([EXAM_IDS.started]);
});

it('fills the cache again after a role change has cleared it', async () => {
  await phone.start();
  api.data.currentUser.memberships[0].role = 'manager';

  await queryClient.query({ ...currentUserQuery, staleTime: 0 });
  await jest.advanceTimersByTimeAsync(2000);

  expect(listOfflineExamIds()).toEqual([EXAM_IDS.started]);
});

it('requests no incident notes for a trainer', async () => {
  phone = createTestQueue('trainer');

  await phone.start();

  expect(phone.api.getRequests('GET /exams/{id}/incident-notes')).toEqual([]);
});
