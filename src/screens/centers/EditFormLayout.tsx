import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import FormLayout from '../../components/FormLayout';
import type { FormStatus } from '../../hooks/useForm';
import { spacing } from '../../theme';
import type { Deletion } from './useDeletion';

interface EditFormLayoutProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  deletion: Deletion;
  children: ReactNode;
}

/** A form with Save and Delete. A deletion closes it without the prompt about unsaved changes. */
export default function EditFormLayout({
  form,
  deletion,
  children,
  ...appBarProps
}: EditFormLayoutProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormLayout
      {...appBarProps}
      form={{ ...form, isDirty: form.isDirty && !deletion.isPending }}
      submitLabel={t('common.save')}
    >
      {children}
      <Button
        label={deletion.label}
        icon={Trash}
        variant="danger"
        isLoading={deletion.isPending}
        onPress={deletion.requestDeletion}
        style={styles.deleteButton}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: spacing.xl },
});
