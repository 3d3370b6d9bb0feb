import type { Exam, ExamStatus } from '../../db/schema/index.js';
import type { CenterAccess } from '../centers/centerAccess.js';
import type { ExamAccess } from './examAccess.js';
import type { ActionWindow, ActionWindows, DisabledReason } from './examPolicySchemas.js';
import { CLOSED_OUT_STATUSES, OPEN_STATUSES } from './examStatus.js';

const NOT_STARTED_STATUSES: ExamStatus[] = ['pending_approval', 'approved'];
const APPROVED_OR_STARTED_STATUSES: ExamStatus[] = ['approved', 'started'];

const REASONS_BY_STATUS: Record<ExamStatus, DisabledReason> = {
  pending_approval: 'exam_not_approved',
  approved: 'exam_already_approved',
  rejected: 'exam_rejected',
  cancelled: 'exam_cancelled',
  started: 'exam_started',
  closed_out: 'exam_closed_out',
  completed: 'exam_closed_out',
};

function allowInStatuses(
  exam: Exam,
  statuses: ExamStatus[],
  actionWindow: ActionWindow = {},
): ActionWindow {
  return statuses.includes(exam.status)
    ? actionWindow
    : { disabledReason: REASONS_BY_STATUS[exam.status] };
}

function allowUntilStart(exam: Exam): ActionWindow {
  const closedReason = exam.status === 'approved' ? 'exam_started' : 'exam_not_approved_in_time';
  return allowInStatuses(exam, NOT_STARTED_STATUSES, { closesAt: exam.startAt, closedReason });
}

/** An exam that is still pending at `startAt` never reaches its closeout. */
function allowUntilCloseout(exam: Exam): ActionWindow {
  return exam.status === 'pending_approval'
    ? allowUntilStart(exam)
    : allowInStatuses(exam, APPROVED_OR_STARTED_STATUSES);
}

function allowFromStart(exam: Exam, laterStatuses: ExamStatus[] = []): ActionWindow {
  return allowInStatuses(exam, [...APPROVED_OR_STARTED_STATUSES, ...laterStatuses], {
    opensAt: exam.startAt,
  });
}

/** The period in which candidates can be invited and reminded, and can register themselves. */
export function getRegistrationWindow(exam: Exam): ActionWindow {
  return allowInStatuses(exam, NOT_STARTED_STATUSES, {
    closesAt: exam.registrationDeadline,
    closedReason: 'registration_closed',
  });
}

function getResultsWindow({ exam, center, product, role }: ExamAccess): ActionWindow {
  const isAllowedByCenter = {
    manager: true,
    proctor: center.allowPreliminaryProctor,
    trainer: center.allowPreliminaryTrainer,
  }[role];
  if (!isAllowedByCenter) {
    return { disabledReason: 'results_hidden_by_center' };
  }
  if (role === 'trainer' && !product.allowTrainerResults) {
    return { disabledReason: 'results_hidden_by_awarding_body' };
  }
  return allowFromStart(exam, CLOSED_OUT_STATUSES);
}

function getProctorWindows({ exam, product }: ExamAccess): ActionWindows {
  return {
    editCandidates: allowUntilStart(exam),
    registerCandidates: allowUntilCloseout(exam),
    changeSeating: allowUntilCloseout(exam),
    printMaterial: allowInStatuses(exam, APPROVED_OR_STARTED_STATUSES),
    markAttendance: allowFromStart(exam),
    noteIncidents: allowFromStart(exam),
    closeOut: allowFromStart(exam),
    viewCloseout: CLOSED_OUT_STATUSES.includes(exam.status)
      ? {}
      : { disabledReason: 'exam_not_closed_out' },
    ...(product.paperBased && {
      viewAnswerSheets: allowFromStart(exam, CLOSED_OUT_STATUSES),
      editAnswerSheets: allowFromStart(exam, ['closed_out']),
    }),
  };
}

function getManagerWindows({ exam }: ExamAccess): ActionWindows {
  const unlessStartedWindow =
    exam.status === 'approved'
      ? allowUntilStart(exam)
      : allowInStatuses(exam, ['pending_approval', 'rejected']);
  return {
    changeStaff: allowInStatuses(exam, OPEN_STATUSES),
    changeDeadline: allowUntilStart(exam),
    reschedule: allowInStatuses(exam, ['pending_approval']),
    cancel: unlessStartedWindow,
    assignVouchers: allowUntilCloseout(exam),
    unassignVouchers: unlessStartedWindow,
    bookAgain: {},
    viewHistory: {},
  };
}

/** The one source of role and status rules. Services enforce it and the app displays it. */
export function getActionWindows(access: ExamAccess): ActionWindows {
  return {
    invite: getRegistrationWindow(access.exam),
    remind: getRegistrationWindow(access.exam),
    viewResults: getResultsWindow(access),
    ...(access.role !== 'trainer' && getProctorWindows(access)),
    ...(access.role === 'manager' && getManagerWindows(access)),
  };
}

/** Covers a candidate's email address and ID data. */
export function canViewCandidateDetails({ role, center }: CenterAccess): boolean {
  return role !== 'trainer' || center.allowTrainerCandidateDetails;
}

/** Covers seats, extra time, vouchers, attendance, material, answer sheets and incident notes. */
export function canViewExamDayData({ role }: CenterAccess): boolean {
  return role !== 'trainer';
}
