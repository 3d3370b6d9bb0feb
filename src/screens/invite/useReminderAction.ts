import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionSheet';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useSendReminders } from '../../hooks/queries/useCandidateMail';
import { useRoster } from '../../hooks/queries/useRoster';
import { useExamAction } from '../../hooks/useExamAction';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { getReminderAvailability } from './reminderAvailability';

/** Returns the action that reminds `candidate`, or by default every eligible candidate. */
export function useReminderAction(
  exam: Schemas['Exam'],
  candidate?: Schemas['Candidate'],
): MenuAction | null {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const reminders = useSendReminders(exam.id);
  const roster = useRoster(exam.id).data;
  const recipients = candidate ? [candidate] : roster;
  const availability = useServerTime(
    nowMs => recipients && getReminderAvailability(recipients, exam.timezone, nowMs),
  );

  function showResult({ queuedCount, skippedCount }: Schemas['QueuedMail']): void {
    showMessage(
      joinWithDots(
        t('invite.reminder.queued', { count: queuedCount }),
        skippedCount > 0 && t('invite.reminder.skipped', { count: skippedCount }),
      ),
    );
  }

  return useExamAction(exam, 'remind', {
    label: t('invite.reminder.action'),
    description: reminders.isPending ? t('invite.delivery.sending') : availability?.description,
    icon: Bell,
    isDisabled: reminders.isPending || availability?.isDisabled,
    onPress: () =>
      reminders
        .mutateAsync({ candidateIds: candidate && [candidate.id] })
        .then(showResult, showError),
  });
}
