import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import EmailField from '../../components/EmailField';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import { useUpdateCandidate } from '../../hooks/queries/useCandidates';
import { useActionState } from '../../hooks/useActionState';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { emailSchema } from '../../utils/validation';
import CandidateFormBoundary from './CandidateFormBoundary';
import { getIdentityValues, IdDocumentFields, identitySchema, NameField } from './IdentityFields';
import type { CandidateFormProps, CandidateProps } from './types';

const schemaWithIdDocument = identitySchema.extend({ email: emailSchema });
const schemaWithoutIdDocument = schemaWithIdDocument.pick({ name: true, email: true });

function NewAddressNotice({ exam, candidate }: CandidateProps): ReactElement {
  const { t } = useTranslation();
  const canInvite = !useActionState(exam, 'invite').isDisabled;

  if (candidate.registered) {
    return <Notice message={t('candidates.edit.newConfirmation')} />;
  }
  return canInvite ? (
    <Notice message={t('candidates.edit.newInvitation')} />
  ) : (
    <Notice tone="warning" message={t('candidates.edit.noInvitation')} />
  );
}

function CorrectionForm({ exam, candidate, onSaved }: CandidateFormProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateCandidate(candidate.id);
  const emailInputRef = useRef<TextInput>(null);
  const hasIdDocument = Boolean(candidate.idDocType);
  const form = useForm({
    initialValues: { ...getIdentityValues(candidate), email: candidate.email ?? '' },
    schema: hasIdDocument ? schemaWithIdDocument : schemaWithoutIdDocument,
    async onSubmit(correction) {
      await update.mutateAsync(correction);
      onSaved(t('candidates.edit.done'));
    },
  });
  const hasNewAddress = emailSchema.safeParse(form.values.email).data !== candidate.email;

  return (
    <FormLayout
      title={t('candidates.edit.title')}
      subtitle={candidate.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <NameField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInputRef.current?.focus()}
        {...form.getTextProps('name')}
      />
      <EmailField
        ref={emailInputRef}
        label={t('candidates.fields.email')}
        returnKeyType="done"
        {...form.getTextProps('email')}
      />
      {hasNewAddress && <NewAddressNotice exam={exam} candidate={candidate} />}
      {hasIdDocument && <IdDocumentFields form={form} />}
    </FormLayout>
  );
}

export default function EditCandidateScreen({ route }: ScreenProps<'EditCandidate'>): ReactElement {
  const { t } = useTranslation();

  return (
    <CandidateFormBoundary title={t('candidates.edit.title')} {...route.params}>
      {formProps => <CorrectionForm {...formProps} />}
    </CandidateFormBoundary>
  );
}
