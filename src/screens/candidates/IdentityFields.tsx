import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import SelectField from '../../components/SelectField';
import TextField, { type TextFieldProps } from '../../components/TextField';
import type { Form } from '../../hooks/useForm';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { createNameSchema } from '../../utils/validation';

const ID_DOCUMENT_TYPES = ['passport', 'id_card', 'driving_license', 'other'] as const;

export const identitySchema = z.object({
  name: createNameSchema(i18next.t('candidates.fields.nameError')),
  idDocType: z.enum(ID_DOCUMENT_TYPES, i18next.t('candidates.fields.idDocumentError')),
  idDocLast4: z.string().trim().length(4, i18next.t('candidates.fields.last4Error')),
});

interface IdentityValues {
  name: string;
  idDocType: Schemas['IdDocumentType'] | null;
  idDocLast4: string;
}

interface IdDocumentFieldsProps {
  form: Pick<Form<IdentityValues>, 'getTextProps' | 'getFieldProps'>;
}

export function getIdentityValues({
  name,
  idDocType,
  idDocLast4,
}: Schemas['Candidate']): IdentityValues {
  return { name, idDocType: idDocType ?? null, idDocLast4: idDocLast4 ?? '' };
}

export function NameField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('candidates.fields.name')}
      hint={t('candidates.fields.nameHint')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function IdDocumentFields({ form }: IdDocumentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const documentOptions = ID_DOCUMENT_TYPES.map(value => ({
    value,
    label: t(`candidates.idDocumentTypes.${value}`),
  }));

  return (
    <>
      <SelectField
        label={t('candidates.fields.idDocument')}
        options={documentOptions}
        {...form.getFieldProps('idDocType')}
      />
      {/* `maxLength` would keep the first 4 characters of a pasted number. */}
      <TextField
        label={t('candidates.fields.last4')}
        hint={t('candidates.fields.last4Hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getTextProps('idDocLast4')}
      />
    </>
  );
}
