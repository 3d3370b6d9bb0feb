import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { formatCount } from '../../utils/text.js';
import { formatClockTime } from '../../utils/time.js';
import type { ExamAccess } from '../exams/examAccess.js';
import { formatExamDetails, getExamDescription } from '../exams/examDescription.js';
import { enqueueManagerNotice } from '../staff/managerNotices.js';
import { getActorName } from '../users/userService.js';
import { listLastUpdates, type DecidedBatch } from './attendanceRules.js';

/** Omits a refused update that its author replaced later in the batch. */
function formatLateUpdates({ updates, candidatesById }: DecidedBatch, timeZone: string): string[] {
  return listLastUpdates(updates).flatMap(({ candidateId, attendance, recordedAt, errorCode }) => {
    const candidate = candidatesById.get(candidateId);
    return candidate && errorCode === 'exam_closed_out'
      ? `${candidate.name}: marked ${attendance} at ${formatClockTime(recordedAt, timeZone)}, but stays ${candidate.attendance}.`
      : [];
  });
}

/** Queues mail to the manager about the updates of `batch` that were refused after the closeout. */
export async function enqueueLateAttendanceNotices(
  tx: Transaction,
  context: RequestContext,
  { exam, center, product }: ExamAccess,
  batch: DecidedBatch,
): Promise<void> {
  const lines = formatLateUpdates(batch, center.timezone);
  if (lines.length === 0) {
    return;
  }
  await enqueueManagerNotice(tx, exam, {
    subject: `Attendance arrived after closeout: ${product.title}`,
    heading: 'Attendance arrived after closeout',
    paragraphs: [
      `${formatCount(lines.length, 'attendance mark')} by ${getActorName(context)} arrived after this exam was closed out, so nothing was changed.`,
      ...lines,
      'If the attendance on record is wrong, ask the awarding body to correct it.',
    ],
    details: formatExamDetails(await getExamDescription(tx, exam.id)),
  });
}
