import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useIncidentNotes } from '../../hooks/queries/useIncidentNotes';
import { useActionState } from '../../hooks/useActionState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueItems } from '../../hooks/useQueueItems';
import type { Schemas } from '../../services/api/types';
import { enqueueCloseout, waitForOutcome } from '../../services/sync/queueActions';
import { setCloseoutDraft } from '../../store/closeoutDraftStore';
import { isRefused, type CloseoutInput } from '../../store/queueStore';
import CloseoutChecklist, { listUnmarkedNames } from './CloseoutChecklist';
import CloseoutIncidentFields from './CloseoutIncidentFields';
import CloseoutTimeFields from './CloseoutTimeFields';
import ReportTextField from './ReportTextField';
import SignatureField from './SignatureField';
import { useCloseoutForm } from './useCloseoutForm';

interface CloseoutFormProps {
  exam: Schemas['Exam'];
  roster: Schemas['Candidate'][];
  /** Called once the report is accepted by the server or waits in the write queue. */
  onSubmitted(): void;
}

export default function CloseoutForm({
  exam,
  roster,
  onSubmitted,
}: CloseoutFormProps): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const isOnline = useIsOnline();
  const { notes } = useIncidentNotes(exam.id);
  const isClosedOut = !useActionState(exam, 'viewCloseout').isDisabled;
  const refusal = useQueueItems(exam.id, 'closeout').find(isRefused)?.refusal;
  const unmarkedNames = listUnmarkedNames(roster);

  async function submitReport(report: CloseoutInput): Promise<void> {
    if (unmarkedNames.length > 0) {
      return;
    }
    const queuedCloseout = await enqueueCloseout(exam, report);
    // From here the queue holds the content, also after a refusal.
    setCloseoutDraft(exam.id, undefined);
    const outcome = await waitForOutcome(queuedCloseout);
    if (outcome.status === 'refused') {
      throw outcome.error;
    }
    showMessage(t(`closeout.outcomes.${outcome.status}`));
    onSubmitted();
  }

  const form = useCloseoutForm({
    exam,
    hasIncidentNotes: notes.length > 0,
    onSubmit: submitReport,
  });
  const hasSubmitted = form.submitCount > 0;
  const error =
    hasSubmitted && unmarkedNames.length > 0
      ? t('closeout.errors.unmarked', { count: unmarkedNames.length, name: unmarkedNames[0] })
      : form.error;

  return (
    <FormLayout
      title={t('closeout.title')}
      subtitle={exam.product.title}
      submitLabel={t('closeout.submit')}
      // Every change is saved as a draft, so leaving the form discards nothing.
      form={{ ...form, isDirty: false, error }}
    >
      {refusal && !hasSubmitted && (
        <Notice tone="warning" message={t('closeout.refusedNotice', { reason: refusal.message })} />
      )}
      {isClosedOut && !form.isSubmitting && <Notice message={t('closeout.addendumNotice')} />}
      {!isOnline && <Notice message={t('closeout.offlineNotice')} />}
      <CloseoutChecklist exam={exam} roster={roster} />
      <CloseoutTimeFields form={form} timeZone={exam.timezone} />
      <ReportTextField
        label={t('closeout.irregularities')}
        placeholder={t('closeout.irregularitiesPlaceholder')}
        {...form.getTextProps('irregularities')}
      />
      <CloseoutIncidentFields form={form} notes={notes} timeZone={exam.timezone} />
      <SignatureField form={form} />
    </FormLayout>
  );
}
