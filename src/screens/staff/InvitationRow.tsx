import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import {
  useResendStaffInvitation,
  useWithdrawInvitation,
} from '../../hooks/queries/useInvitations';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';
import { formatFullDate } from '../../utils/time';
import MenuRow from './MenuRow';

interface InvitationRowProps {
  invitation: Schemas['Invitation'];
}

export default function InvitationRow({ invitation }: InvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const { center } = useMembership();
  const { isPending, runAction } = useAsyncAction();
  const resendInvitation = useResendStaffInvitation(invitation.id).mutateAsync;
  const withdrawInvitation = useWithdrawInvitation(invitation.id).mutateAsync;
  const { email } = invitation;
  const isExpired = invitation.status === 'expired';
  const date = formatFullDate(invitation.expiresAt, center.timezone);

  function requestWithdrawal(): Promise<void> {
    return runAction({
      confirmation: {
        title: t('staff.invitation.withdrawTitle'),
        message: t('staff.invitation.withdrawMessage', { email }),
        confirmLabel: t('staff.invitation.withdraw'),
        isDestructive: true,
      },
      execute: withdrawInvitation,
      successMessage: t('staff.invitation.withdrawn'),
    });
  }

  const actions = [
    {
      label: t('staff.invitation.resend'),
      description: t('staff.invitation.resendHint'),
      icon: Send,
      onPress: () =>
        runAction({ execute: resendInvitation, successMessage: t('staff.invite.sent', { email }) }),
    },
    {
      label: t('staff.invitation.withdraw'),
      icon: MailX,
      isDestructive: true,
      onPress: requestWithdrawal,
    },
  ];

  return (
    <MenuRow
      title={email}
      subtitle={t(`common.roles.${invitation.role}`)}
      leading={<IconTile icon={Mail} tone={isExpired ? 'warning' : 'info'} />}
      actions={actions}
      isPending={isPending}
    >
      <AppText variant="caption" color="textSecondary" tone={isExpired ? 'warning' : undefined}>
        {t(isExpired ? 'staff.invitation.expired' : 'staff.invitation.expires', { date })}
      </AppText>
    </MenuRow>
  );
}
