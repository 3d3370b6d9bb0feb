// Sample `actionWindows` for the fake exams. No handler enforces them.
import type { Schemas } from '../../src/services/api/types';

type ExamTimes = Pick<Schemas['Exam'], 'status' | 'startAt' | 'registrationDeadline'>;
type ActionWindows = Required<Schemas['ActionWindows']>;

const TRAINER_ACTIONS = ['invite', 'remind', 'viewResults'];
const MANAGER_ONLY_ACTIONS = [
  'changeStaff',
  'changeDeadline',
  'reschedule',
  'cancel',
  'bookAgain',
  'assignVouchers',
  'unassignVouchers',
  'viewHistory',
];

function getManagerWindows({ status, startAt, registrationDeadline }: ExamTimes): ActionWindows {
  const started = { disabledReason: 'exam_started' } as const;
  const closedOut = { disabledReason: 'exam_closed_out' } as const;
  const isClosed = status === 'closed_out' || status === 'completed';
  const afterStart = status === 'started' ? started : undefined;
  const afterCloseout = isClosed ? closedOut : undefined;
  const beforeApproval =
    status === 'pending_approval' ? ({ disabledReason: 'exam_not_approved' } as const) : undefined;

  const untilDeadline = afterCloseout ??
    afterStart ?? { closesAt: registrationDeadline, closedReason: 'registration_closed' as const };
  const untilStart = afterCloseout ??
    afterStart ?? { closesAt: startAt, closedReason: 'exam_started' as const };
  const untilCloseout = afterCloseout ?? {};
  const fromStart = beforeApproval ?? { opensAt: startAt };
  const whileStarted = afterCloseout ?? fromStart;
  return {
    invite: untilDeadline,
    remind: untilDeadline,
    changeDeadline: untilStart,
    cancel: untilStart,
    unassignVouchers: untilStart,
    editCandidates: untilStart,
    changeStaff: untilCloseout,
    assignVouchers: untilCloseout,
    registerCandidates: untilCloseout,
    changeSeating: untilCloseout,
    printMaterial: beforeApproval ?? untilCloseout,
    markAttendance: whileStarted,
    noteIncidents: whileStarted,
    closeOut: whileStarted,
    viewAnswerSheets: fromStart,
    viewResults: fromStart,
    editAnswerSheets: status === 'completed' ? closedOut : fromStart,
    viewCloseout: isClosed ? {} : { disabledReason: 'exam_not_closed_out' },
    reschedule: beforeApproval ? {} : { disabledReason: 'exam_already_approved' },
    bookAgain: {},
    viewHistory: {},
  };
}

export function getActionWindowFixture(
  role: Schemas['StaffRole'],
  exam: ExamTimes,
): Schemas['ActionWindows'] {
  const entries = Object.entries(getManagerWindows(exam));
  return Object.fromEntries(
    entries.filter(([action]) =>
      role === 'trainer'
        ? TRAINER_ACTIONS.includes(action)
        : role === 'manager' || !MANAGER_ONLY_ACTIONS.includes(action),
    ),
  );
}
