import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Illustration from '../../components/Illustration';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useAcceptInvitation, useDeclineInvitation } from '../../hooks/queries/useInvitations';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { formatFullDate } from '../../utils/time';
import { useOpenCenter } from '../centers/useOpenCenter';
import { ROLE_ICONS } from './staffRoles';

interface InvitationOfferProps {
  invitation: Schemas['ReceivedInvitation'];
}

function ResponseButtons({ invitation }: InvitationOfferProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCenter = useOpenCenter();
  const { runAction } = useAsyncAction();
  const acceptance = useAcceptInvitation(invitation.id);
  const decline = useDeclineInvitation(invitation.id);
  const { centerId, centerName } = invitation;

  function acceptInvitation(): Promise<void> {
    return runAction({
      async execute() {
        await acceptance.mutateAsync();
        openCenter(centerId);
      },
      successMessage: t('staff.accept.joined', { centerName }),
    });
  }

  function requestDecline(): Promise<void> {
    return runAction({
      confirmation: {
        title: t('staff.accept.declineTitle', { centerName }),
        message: t('staff.accept.declineMessage'),
        confirmLabel: t('staff.accept.declineConfirm'),
        isDestructive: true,
      },
      async execute() {
        await decline.mutateAsync();
        navigation.goBack();
      },
      successMessage: t('staff.accept.declineDone'),
    });
  }

  return (
    <Row align="stretch">
      <Button
        label={t('staff.accept.decline')}
        variant="secondary"
        isLoading={decline.isPending}
        isDisabled={acceptance.isPending}
        onPress={requestDecline}
        style={styles.button}
      />
      <Button
        label={t('staff.accept.accept')}
        isLoading={acceptance.isPending}
        isDisabled={decline.isPending}
        onPress={acceptInvitation}
        style={styles.button}
      />
    </Row>
  );
}

export default function InvitationOffer({ invitation }: InvitationOfferProps): ReactElement {
  const { t } = useTranslation();
  const { role } = invitation;

  return (
    <ScreenLayout
      title={t('staff.accept.title')}
      footer={<ResponseButtons invitation={invitation} />}
    >
      <ScreenScrollView>
        <Column gap="sm" style={styles.introduction}>
          <Illustration icon={MailOpen} />
          <AppText color="textSecondary" isCentered>
            {t('staff.accept.invitedBy', { name: invitation.invitedByName })}
          </AppText>
          <AppText role="heading" variant="title" isCentered>
            {invitation.centerName}
          </AppText>
        </Column>
        <ListCard>
          <ListRow
            title={t(`common.roles.${role}`)}
            subtitle={t(`staff.roleDescriptions.${role}`)}
            leading={<IconTile icon={ROLE_ICONS[role]} tone="warning" />}
          />
          <ListRow
            title={t('staff.accept.invitedAddress')}
            subtitle={invitation.email}
            leading={<IconTile icon={Mail} />}
          />
          <ListRow
            title={t('staff.accept.expires')}
            subtitle={formatFullDate(invitation.expiresAt, invitation.timezone)}
            leading={<IconTile icon={Clock} />}
          />
        </ListCard>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.md },
  button: { flex: 1 },
});
