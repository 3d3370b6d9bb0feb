import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import { useDeliveryPolling } from '../../hooks/queries/useCandidateMail';
import { useActionState } from '../../hooks/useActionState';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { getServerTime } from '../../store/clockStore';
import { joinWithDots } from '../../utils/text';
import { formatExamDateTime } from '../../utils/time';
import { formatFailureReason } from './formatFailureReason';
import RetryMailButton from './RetryMailButton';
import { useReminderAction } from './useReminderAction';

interface CandidateMailCardProps {
  exam: Schemas['Exam'];
  candidate: Schemas['Candidate'];
}

interface MailRowProps extends CandidateMailCardProps {
  kind: 'invitation' | 'reminder';
}

function formatMailState({ exam, candidate, kind }: MailRowProps): string {
  const delivery = candidate.delivery?.kind === kind ? candidate.delivery : null;
  const sentAt = kind === 'invitation' ? candidate.invitedAt : candidate.lastReminderAt;
  if (delivery?.status === 'pending') {
    return i18next.t('invite.delivery.sending');
  }
  if (delivery || !sentAt) {
    return joinWithDots(i18next.t('invite.delivery.notSent'), formatFailureReason(delivery));
  }
  return i18next.t('invite.mailCard.sent', {
    count: kind === 'invitation' ? 1 : candidate.reminderCount,
    date: formatExamDateTime(sentAt, exam.timezone, getServerTime()),
  });
}

function MailRow(props: MailRowProps): ReactElement {
  const { t } = useTranslation();
  const { exam, candidate, kind } = props;
  const canRetry = !useActionState(exam, 'invite').isDisabled && !candidate.registered;
  const hasFailed = candidate.delivery?.kind === kind && candidate.delivery.status === 'failed';

  return (
    <ListRow
      title={t(`invite.mailCard.${kind}`)}
      subtitle={formatMailState(props)}
      leading={
        <IconTile
          icon={kind === 'invitation' ? Send : Bell}
          tone={hasFailed ? 'danger' : 'neutral'}
        />
      }
      trailing={hasFailed && canRetry && <RetryMailButton examId={exam.id} candidate={candidate} />}
    />
  );
}

export default function CandidateMailCard(props: CandidateMailCardProps): ReactElement {
  const { exam, candidate } = props;
  const reminderAction = useReminderAction(exam, candidate);
  const hasReminders = candidate.reminderCount > 0 || candidate.delivery?.kind === 'reminder';
  useDeliveryPolling(exam.id, candidate.delivery?.status === 'pending');

  return (
    <ListCard>
      <MailRow {...props} kind="invitation" />
      {hasReminders && <MailRow {...props} kind="reminder" />}
      {reminderAction && !candidate.registered && (
        <ListRow
          title={reminderAction.label}
          subtitle={reminderAction.isDisabled ? reminderAction.description : undefined}
          leading={
            <IconTile icon={BellRing} tone={reminderAction.isDisabled ? 'neutral' : 'info'} />
          }
          isDisabled={reminderAction.isDisabled}
          onPress={reminderAction.onPress}
        />
      )}
    </ListCard>
  );
}
