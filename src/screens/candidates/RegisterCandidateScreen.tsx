import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import { useRegisterCandidate } from '../../hooks/queries/useCandidates';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { formatExamSubtitle } from '../../utils/examSubtitle';
import CandidateFormBoundary from './CandidateFormBoundary';
import { getIdentityValues, IdDocumentFields, identitySchema, NameField } from './IdentityFields';
import type { CandidateFormProps } from './types';

function RegistrationForm({ exam, candidate, onSaved }: CandidateFormProps): ReactElement {
  const { t } = useTranslation();
  const registration = useRegisterCandidate(candidate.id);
  const form = useForm({
    initialValues: getIdentityValues(candidate),
    schema: identitySchema,
    async onSubmit(identity) {
      const { name } = await registration.mutateAsync(identity);
      onSaved(t('candidates.register.done', { name }));
    },
  });
  const noticeKey = candidate.voucherId ? 'consequenceWithVoucher' : 'consequence';

  return (
    <FormLayout
      title={t('candidates.register.title')}
      subtitle={formatExamSubtitle(exam)}
      form={form}
      submitLabel={t('candidates.register.submit')}
    >
      <NameField returnKeyType="done" {...form.getTextProps('name')} />
      <IdDocumentFields form={form} />
      <Notice message={t(`candidates.register.${noticeKey}`, { email: candidate.email })} />
    </FormLayout>
  );
}

export default function RegisterCandidateScreen({
  route,
}: ScreenProps<'RegisterCandidate'>): ReactElement {
  const { t } = useTranslation();

  return (
    <CandidateFormBoundary title={t('candidates.register.title')} {...route.params}>
      {formProps => <RegistrationForm {...formProps} />}
    </CandidateFormBoundary>
  );
}
