import fc from 'fast-check';
import { EXAM_IDS, getCandidateId } from '../../../dev/fakeApi/coreData';
import {
  ATTENDANCE_ENDPOINT,
  createErrorBehavior,
  createTestQueue,
  getDisplayedRoster,
  getQueueItems,
  MAX_RETRY_DELAY_MS,
} from '../../../test/testQueue';
import { useSessionStore } from '../../store/sessionStore';

const BEHAVIORS = [
  null,
  { delayMs: 700 },
  { failure: 'lostResponse' },
  { failure: 'lostResponse', delayMs: 700 },
  { failure: 'network' },
  { failure: 'timeout' },
  { failure: 'captivePortal' },
  { errorResponse: { status: 404 } },
  createErrorBehavior(500),
  createErrorBehavior(401),
  createErrorBehavior(409, 'exam_not_started'),
];

const seatNumberArbitrary = fc.integer({ min: 1, max: 4 });

function createStepArbitrary(type, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const stepArbitrary = fc.oneof(
  createStepArbitrary('tapToggle', 8, {
    seatNumber: seatNumberArbitrary,
    attendance: fc.constantFrom('present', 'absent'),
  }),
  createStepArbitrary('setBehavior', 4, { behavior: fc.constantFrom(...BEHAVIORS) }),
  createStepArbitrary('advanceTime', 3, { durationMs: fc.integer({ min: 1, max: 4000 }) }),
  createStepArbitrary('setConnected', 2, { isConnected: fc.boolean() }),
  createStepArbitrary('restartApp', 2),
  createStepArbitrary('refuseNextMark', 1, { seatNumber: seatNumberArbitrary }),
);

/** Appends each tap that changes what the screen shows to `taps`. */
function createStepRunners(phone, taps) {
  return {
    async tapToggle({ seatNumber, attendance }) {
      const candidate = getDisplayedRoster()[seatNumber - 1];
      if (candidate.attendance !== attendance) {
        taps.push({ candidateId: candidate.id, attendance, recordedAt: new Date().toISOString() });
      }
      await phone.markSeat(seatNumber, attendance);
    },
    setBehavior: ({ behavior }) => phone.api.setBehavior(ATTENDANCE_ENDPOINT, behavior),
    advanceTime: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    setConnected: ({ isConnected }) => phone.device.setConnected(isConnected),
    restartApp: () => phone.restart(),
    refuseNextMark: ({ seatNumber }) =>
      phone.api.data.nextAttendanceDecisions.set(getCandidateId(EXAM_IDS.started, seatNumber), {
        outcome: 'refused',
        error: { code: 'answer_sheet_submitted', message: 'Refused.' },
      }),
  };
}

async function signInIfExpired(phone) {
  if (!useSessionStore.getState().session) {
    phone.device.setConnected(true);
    phone.api.setBehavior(ATTENDANCE_ENDPOINT, null);
    await phone.signIn();
    await jest.advanceTimersByTimeAsync(1000);
  }
}

/** Runs `steps`, then removes every fault and lets the queue finish. Returns the taps. */
async function runSteps(phone, steps) {
  const taps = [];
  const stepRunners = createStepRunners(phone, taps);
  const recoverySteps = [
    { type: 'setBehavior', behavior: null },
    { type: 'setConnected', isConnected: true },
    { type: 'advanceTime', durationMs: 2 * MAX_RETRY_DELAY_MS },
  ];
  for (const step of [...steps, ...recoverySteps]) {
    await stepRunners[step.type](step);
    // Gives each tap a distinct `recordedAt`, which identifies it.
    await jest.advanceTimersByTimeAsync(1);
    await signInIfExpired(phone);
  }
  return taps;
}

it('applies every tap exactly once and in order, or shows it as refused', async () => {
  jest.useFakeTimers();
  let phone;
  const property = fc
    .asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async steps => {
      phone = createTestQueue();
      await phone.start();

      const taps = await runSteps(phone, steps);

      const { attendanceRecords, candidates } = phone.api.data;
      const refusedRecords = attendanceRecords.filter(record => record.outcome === 'refused');
      expect(attendanceRecords).toMatchObject(taps);
      expect(getQueueItems()).toMatchObject(
        refusedRecords.map(({ operationId, error }) => ({ operationId, refusal: error })),
      );
      expect(getDisplayedRoster()).toEqual(
        candidates.filter(({ examId }) => examId === EXAM_IDS.started),
      );
    })
    .afterEach(() => phone.stop());

  await fc.assert(property, { seed: 20270110, numRuns: 150 });
});
