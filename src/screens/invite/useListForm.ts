import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useListPreview, type ListPreview } from '../../hooks/queries/useCandidateImport';
import { useForm, type Form } from '../../hooks/useForm';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import type { LocalFile } from '../../services/device/types';
import { groupPreviewItems, type PreviewGroups } from './previewGroups';

/** A chosen file takes precedence. The text is kept, and returns when the file is removed. */
interface ListValues {
  text: string;
  file: LocalFile | null;
}

export interface ListForm extends Form<ListValues> {
  preview: ListPreview;
  groups: PreviewGroups;
}

const INITIAL_VALUES: ListValues = { text: '', file: null };

const listSchema = z
  .object({ text: z.string(), file: z.unknown() })
  .refine(({ text, file }) => file !== null || text !== '', {
    path: ['text'],
    message: i18next.t('invite.list.required'),
  });

export function useListForm(
  exam: Schemas['Exam'],
  sendInvitations: (invitees: Schemas['Invitee'][]) => Promise<void>,
): ListForm {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: listSchema,
    onSubmit: sendReadyItems,
  });
  const preview = useListPreview(exam, form.values.file ?? form.values.text);
  const groups = groupPreviewItems(preview.items ?? []);

  function confirmSkippedLines(count: number): Promise<boolean> {
    return requestConfirmation({
      title: t('invite.list.skipInvalid.title', { count }),
      message: t('invite.list.skipInvalid.message', { count }),
      confirmLabel: t('invite.list.skipInvalid.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  async function sendReadyItems(): Promise<void> {
    if (groups.invalid.length === 0 || (await confirmSkippedLines(groups.invalid.length))) {
      await sendInvitations(groups.ready.map(({ name, email }) => ({ name, email })));
    }
  }

  return { ...form, preview, groups };
}
