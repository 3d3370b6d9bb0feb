import { ConflictError, ForbiddenError } from '../../http/errors.js';
import type { ExamAccess } from './examAccess.js';
import { getActionWindows } from './examPolicy.js';
import type { ActionWindow, DisabledReason, ExamAction } from './examPolicySchemas.js';

const MESSAGES_BY_REASON: Record<DisabledReason, string> = {
  exam_not_approved: "The awarding body hasn't approved this exam.",
  exam_not_approved_in_time: "This exam wasn't approved in time.",
  exam_already_approved: "An approved exam's time and room can't change. Cancel it and book again.",
  exam_rejected: 'The awarding body rejected this exam.',
  exam_cancelled: 'This exam was cancelled.',
  exam_not_started: "This exam hasn't started yet.",
  exam_started: 'This exam has already started.',
  exam_not_closed_out: "This exam hasn't been closed out yet.",
  exam_closed_out: 'This exam has already been closed out.',
  registration_closed: 'Registration closed',
  results_hidden_by_center: 'Results are hidden by your center.',
  results_hidden_by_awarding_body: "The awarding body doesn't share these results with trainers.",
};

const FORBIDDEN_REASONS: DisabledReason[] = [
  'results_hidden_by_center',
  'results_hidden_by_awarding_body',
];

/** Returns undefined when `actionWindow` is open at `now`. */
export function findDisabledReason(
  actionWindow: ActionWindow,
  now: Date,
): DisabledReason | undefined {
  const { disabledReason, opensAt, closesAt, closedReason } = actionWindow;
  if (opensAt && now < opensAt) {
    return 'exam_not_started';
  }
  return closesAt && now >= closesAt ? closedReason : disabledReason;
}

/** Throws `ForbiddenError` when the viewer never has `action`, whatever the exam's state. */
export function requireActionWindow(action: ExamAction, access: ExamAccess): ActionWindow {
  const actionWindow = getActionWindows(access)[action];
  if (!actionWindow) {
    throw new ForbiddenError();
  }
  return actionWindow;
}

export function assertActionAllowed(action: ExamAction, access: ExamAccess, now: Date): void {
  const reason = findDisabledReason(requireActionWindow(action, access), now);
  if (!reason) {
    return;
  }
  const message = MESSAGES_BY_REASON[reason];
  throw FORBIDDEN_REASONS.includes(reason)
    ? new ForbiddenError(reason, message)
    : new ConflictError(reason, message);
}
