import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import type { Schemas } from '../../services/api/types';

interface PendingInvitationRowProps {
  invitation: Schemas['PendingInvitation'];
  /** Runs before Accept invitation opens. */
  onOpen?(): void;
}

export default function PendingInvitationRow({
  invitation,
  onOpen,
}: PendingInvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openInvitation(): void {
    onOpen?.();
    navigation.navigate('AcceptInvitation', { invitationId: invitation.id });
  }

  return (
    <ListRow
      title={invitation.centerName}
      subtitle={t(`centers.switcher.invitedAs.${invitation.role}`)}
      leading={<IconTile icon={Mail} tone="info" />}
      trailing={<Badge label={t('centers.switcher.new')} tone="info" />}
      onPress={openInvitation}
    />
  );
}
