import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import type { Schemas } from '../../services/api/types';
import { useOpenCenter } from '../centers/useOpenCenter';

const ICONS_BY_STATUS = { accepted: MailCheck, declined: MailX, expired: Clock };

interface ClosedInvitationProps {
  invitation: Schemas['ReceivedInvitation'];
  status: keyof typeof ICONS_BY_STATUS;
}

export default function ClosedInvitation({
  invitation,
  status,
}: ClosedInvitationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCenter = useOpenCenter();
  const { centerId, centerName, invitedByName } = invitation;
  const isMember = useCurrentUser().memberships.some(
    membership => membership.centerId === centerId,
  );

  return (
    <EmptyState
      icon={ICONS_BY_STATUS[status]}
      title={t(`staff.accept.${status}.title`)}
      message={t(`staff.accept.${status}.message`, { centerName, name: invitedByName })}
    >
      {isMember ? (
        <Button
          label={t('staff.accept.openCenter')}
          isCompact
          onPress={() => openCenter(centerId)}
        />
      ) : (
        <Button
          label={t('common.close')}
          variant="secondary"
          isCompact
          onPress={navigation.goBack}
        />
      )}
    </EmptyState>
  );
}
