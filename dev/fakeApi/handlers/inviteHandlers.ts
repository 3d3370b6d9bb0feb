import type { Schemas } from '../../../src/services/api/types';
import { HOUR_MS } from '../../../src/utils/time';
import type { CoreData } from '../coreData';
import { createCandidate, getTimestampAfter } from '../fixtures';
import type { Handlers } from '../types';
import { listRoster } from './examHandlers';
import { storeExamAssignments } from './voucherAssignments';

export interface InviteData {
  /** The preview of every list, whatever it contains. */
  listPreviewItems: Schemas['ListPreviewItem'][];
}

export function createInviteData(): InviteData {
  return {
    listPreviewItems: [
      { line: 2, name: 'Sofia Rossi', email: 'sofia@example.com', status: 'valid' },
      { line: 3, name: 'Omar Haddad', email: 'omar@example.com', status: 'valid' },
      { line: 4, name: 'Jonas Weber', email: 'jonasweber@example.com', status: 'duplicate' },
      {
        line: 5,
        name: 'Elif Kaya',
        email: 'elif.example.com',
        status: 'invalid',
        message: 'This email address has no @',
      },
    ],
  };
}

function listRecipients(
  data: CoreData,
  examId: string,
  candidateIds: string[] | undefined,
): Schemas['Candidate'][] {
  return listRoster(data, examId).filter(
    ({ id, registered }) => candidateIds?.includes(id) ?? !registered,
  );
}

export const inviteHandlers: Handlers = {
  'POST /exams/{id}/candidates/preview': (_, data) => ({ items: data.listPreviewItems }),
  'POST /exams/{id}/candidates/preview-file': (_, data) => ({ items: data.listPreviewItems }),
  'POST /exams/{id}/candidates': ({ path, body }, data) => {
    const seatNumbers = listRoster(data, path.id).map(({ seatNumber }) => seatNumber ?? 0);
    const items = body.candidates.map(({ name, email }, index) =>
      createCandidate(path.id, name, {
        email,
        seatNumber: Math.max(0, ...seatNumbers) + index + 1,
        invitedAt: getTimestampAfter(0),
      }),
    );
    data.candidates.push(...items);
    const candidateIds = items.map(({ id }) => id);
    const vouchers = body.assignVouchers
      ? storeExamAssignments(data, path.id, candidateIds)
      : undefined;
    return { items, skippedCount: 0, vouchers };
  },
  'POST /exams/{id}/reminders': ({ path, body }, data) => {
    const recipients = listRecipients(data, path.id, body.candidateIds);
    for (const candidate of recipients) {
      candidate.lastReminderAt = getTimestampAfter(0);
      candidate.nextReminderAt = getTimestampAfter(12 * HOUR_MS);
      candidate.reminderCount += 1;
    }
    return { queuedCount: recipients.length, skippedCount: 0 };
  },
  'POST /exams/{id}/mail-retries': ({ path, body }, data) => {
    const recipients = listRecipients(data, path.id, body.candidateIds);
    for (const candidate of recipients) {
      candidate.delivery = null;
      candidate.invitedAt ??= getTimestampAfter(0);
    }
    return { queuedCount: recipients.length, skippedCount: 0 };
  },
};
