import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import type { Schemas } from '../../services/api/types';
import { isAwaitingStart, type DisplayStatus } from '../../utils/examStatus';
import ExamClockCard from './ExamClockCard';
import RebookButton from './RebookButton';
import RegistrationCard from './RegistrationCard';

interface ExamPhaseProps {
  exam: Schemas['Exam'];
  status: DisplayStatus;
}

/** Shows the registration countdown, the exam clock, or why the exam will not run. */
export default function ExamPhase({ exam, status }: ExamPhaseProps): ReactElement {
  const { t } = useTranslation();
  const failureMessages: Partial<Record<DisplayStatus, string>> = {
    rejected: exam.rejectionReason
      ? t('examDetail.rejectedWithReason', { reason: exam.rejectionReason })
      : t('examDetail.rejected'),
    not_approved_in_time: t('examDetail.notApprovedInTime'),
    cancelled: t('examDetail.cancelled'),
  };
  const failureMessage = failureMessages[status];

  if (failureMessage) {
    return (
      <>
        <Notice tone={status === 'cancelled' ? 'neutral' : 'danger'} message={failureMessage} />
        <RebookButton exam={exam} />
      </>
    );
  }
  return (
    <>
      {isAwaitingStart(status) && <RegistrationCard exam={exam} />}
      {status === 'pending_approval' && <Notice message={t('examDetail.awaitingApproval')} />}
      {status === 'started' && <ExamClockCard exam={exam} />}
    </>
  );
}
