import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useActionState } from '../../hooks/useActionState';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { enqueueIncidentNote } from '../../services/sync/queueActions';
import { notesSchema } from '../../utils/validation';

const noteFormSchema = z.object({ text: notesSchema.min(1, i18next.t('incidents.textRequired')) });

interface IncidentNoteFormProps {
  exam: Schemas['Exam'];
}

export default function IncidentNoteForm({ exam }: IncidentNoteFormProps): ReactElement {
  const { t } = useTranslation();
  const { reason: disabledReason } = useActionState(exam, 'noteIncidents');
  const form = useForm({
    initialValues: { text: '' },
    schema: noteFormSchema,
    async onSubmit({ text }) {
      await enqueueIncidentNote(exam, text);
      form.resetForm();
      Keyboard.dismiss();
      // A snackbar would cover the field, and the list already shows the new note.
      AccessibilityInfo.announceForAccessibility(t('incidents.added'));
    },
  });
  useDiscardGuard(form.isDirty);

  // A note that is being typed when a colleague closes out can still be sent, as an addendum.
  if (disabledReason && !form.isDirty) {
    return <Notice message={disabledReason} />;
  }
  return (
    <>
      <TextField
        label={t('incidents.newNote')}
        placeholder={t('incidents.placeholder')}
        multiline
        style={styles.input}
        {...form.getTextProps('text')}
      />
      {form.error ? <Notice tone="danger" message={t('sync.storageFailed')} /> : null}
      <Button
        label={t('incidents.add')}
        icon={Plus}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The limit keeps the footer on screen above the keyboard of a small phone.
  input: { minHeight: 68, maxHeight: 112 },
});
