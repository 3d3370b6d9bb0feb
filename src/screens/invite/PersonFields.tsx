import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import EmailField from '../../components/EmailField';
import TextField from '../../components/TextField';
import type { PersonForm } from './usePersonForm';

interface PersonFieldsProps {
  form: PersonForm;
}

export default function PersonFields({ form }: PersonFieldsProps): ReactElement {
  const { t } = useTranslation();
  const emailRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        label={t('invite.person.name')}
        hint={t('invite.person.nameHint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
        {...form.getTextProps('name')}
      />
      <EmailField
        ref={emailRef}
        label={t('invite.person.email')}
        hint={t('invite.person.emailHint')}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
        {...form.getTextProps('email')}
      />
    </>
  );
}
