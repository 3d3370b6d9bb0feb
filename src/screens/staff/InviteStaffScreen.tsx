import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import EmailField from '../../components/EmailField';
import FormLayout from '../../components/FormLayout';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useInviteStaff } from '../../hooks/queries/useInvitations';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { emailSchema } from '../../utils/validation';
import RoleField from './RoleField';
import { STAFF_ROLES } from './staffRoles';

const invitationSchema = z.object({ email: emailSchema, role: z.enum(STAFF_ROLES) });
const INITIAL_VALUES: z.input<typeof invitationSchema> = { email: '', role: 'proctor' };

export default function InviteStaffScreen({
  navigation,
}: ScreenProps<'InviteStaff'>): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { center } = useMembership();
  const inviteStaff = useInviteStaff(center.id).mutateAsync;

  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: invitationSchema,
    async onSubmit(values) {
      await inviteStaff(values);
      showMessage(t('staff.invite.sent', { email: values.email }));
      navigation.goBack();
    },
  });

  return (
    <FormLayout
      title={t('staff.invite.title')}
      subtitle={center.name}
      form={form}
      submitLabel={t('staff.invite.submit')}
      submitIcon={Send}
    >
      <EmailField
        label={t('staff.invite.email')}
        hint={t('staff.invite.emailHint')}
        returnKeyType="done"
        {...form.getTextProps('email')}
      />
      <RoleField label={t('staff.invite.role')} {...form.getFieldProps('role')} />
    </FormLayout>
  );
}
