import type { Transaction } from '../../db/client.js';
import { examEvents, type Exam } from '../../db/schema/index.js';
import type { MailContent } from '../../mail/mailer.js';
import { formatExamDetails, getExamDescription } from '../exams/examDescription.js';
import { enqueueCancellationNotices } from '../exams/examNotices.js';
import { enqueueManagerNotice } from '../staff/managerNotices.js';
import { releaseExamVouchers } from '../vouchers/voucherLifecycle.js';
import { formatRejectionReason } from './rejectionReason.js';

type Decision = 'approved' | 'rejected' | 'completed';

function findDecision({ status, processedStatus }: Exam): Decision | undefined {
  // An exam can start before its approval has been processed.
  if (status === 'started' && processedStatus === 'pending_approval') {
    return 'approved';
  }
  return status === 'approved' || status === 'rejected' || status === 'completed'
    ? status
    : undefined;
}

async function createDecisionNotice(
  tx: Transaction,
  exam: Exam,
  decision: Decision,
): Promise<MailContent> {
  const description = await getExamDescription(tx, exam.id);
  const { title } = description.product;
  const contentByDecision = {
    approved: {
      subject: `Approved: ${title}`,
      heading: 'Your exam is approved',
      paragraphs: [`The awarding body has approved this exam at ${description.center.name}.`],
    },
    rejected: {
      subject: `Rejected: ${title}`,
      heading: 'Your booking was rejected',
      paragraphs: [
        formatRejectionReason(exam.rejectionReason),
        'Its vouchers are available again, and invited candidates have been told. In Invigil, choose "Cancel and rebook" to free the room.',
      ],
    },
    completed: {
      subject: `Official results: ${title}`,
      heading: 'Official results are published',
      paragraphs: ['Open the exam in Invigil to see them.'],
    },
  };
  return { ...contentByDecision[decision], details: formatExamDetails(description) };
}

/** Applies what follows from the back office's change of `exam.status`. The row must be locked. */
export async function applyExamConsequences(tx: Transaction, exam: Exam, now: Date): Promise<void> {
  const decision = findDecision(exam);
  if (!decision) {
    return;
  }
  if (decision === 'rejected') {
    await releaseExamVouchers(tx, exam.id);
    await enqueueCancellationNotices(tx, exam.id, now);
  }
  await tx.insert(examEvents).values({ examId: exam.id, type: decision, createdAt: now });
  const notice = await createDecisionNotice(tx, exam, decision);
  await enqueueManagerNotice(tx, exam, notice, decision === 'approved' ? exam.proctorId : null);
}
