import { ConflictError } from '../../http/errors.js';
import { formatExamDateTime } from '../../utils/time.js';
import type { RosterCandidate } from '../candidates/candidateSchemas.js';
import { getNextReminderAt } from '../candidates/reminderInterval.js';

/** A queued reminder counts as sent at `now`. Returns null when the interval has passed. */
function getIntervalEnd({ delivery, nextReminderAt }: RosterCandidate, now: Date): Date | null {
  if (delivery?.kind === 'reminder' && delivery.status === 'pending') {
    return getNextReminderAt(now);
  }
  return nextReminderAt && nextReminderAt > now ? nextReminderAt : null;
}

export function canRemindCandidate(candidate: RosterCandidate, now: Date): boolean {
  const hasUnsentInvitation = candidate.delivery?.kind === 'invitation';
  return !candidate.registered && !hasUnsentInvitation && !getIntervalEnd(candidate, now);
}

/** Explains why none of `recipients` can be reminded. */
export function createReminderError(
  recipients: RosterCandidate[],
  now: Date,
  timeZone: string,
): ConflictError {
  const nonRegistered = recipients.filter(candidate => !candidate.registered);
  if (nonRegistered.length === 0) {
    return new ConflictError(
      'nobody_to_remind',
      "Reminders go only to candidates who haven't registered.",
    );
  }
  const intervalEnds = nonRegistered.flatMap(candidate => getIntervalEnd(candidate, now) ?? []);
  if (intervalEnds.length === 0) {
    return new ConflictError(
      'invitation_not_sent',
      "You can send a reminder once the candidate's invitation has been sent.",
    );
  }
  const nextAllowedAt = new Date(Math.min(...intervalEnds.map(end => end.getTime())));
  return new ConflictError(
    'reminder_too_soon',
    `A candidate gets one reminder every 12 hours. The next is allowed on ${formatExamDateTime(nextAllowedAt, timeZone)}.`,
    { nextAllowedAt },
  );
}
