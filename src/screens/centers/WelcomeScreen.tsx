import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import SyncAttentionNotice from '../sync/SyncAttentionNotice';
import PendingInvitationRow from './PendingInvitationRow';

export default function WelcomeScreen({ navigation, route }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, invitations } = useCurrentUser();
  const { lastCenterName } = route.params;
  const signOut = useSignOut();
  const hasInvitations = invitations.length > 0;

  return (
    <ScreenLayout>
      <ScreenScrollView>
        <Column align="center" gap="md" style={styles.introduction}>
          <Logo />
          <AppText role="heading" variant="title" isCentered>
            {t('centers.welcome.title', { name: displayName })}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('centers.welcome.message')}
          </AppText>
        </Column>
        {lastCenterName ? (
          <Notice message={t('centers.welcome.accessEnded', { name: lastCenterName })} />
        ) : null}
        <SyncAttentionNotice hasMargins={false} />
        {hasInvitations && (
          <>
            <SectionHeader title={t('centers.welcome.invitations')} />
            <ListCard>
              {invitations.map(invitation => (
                <PendingInvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </ListCard>
          </>
        )}
        <Button
          label={t('centers.create')}
          icon={Plus}
          variant={hasInvitations ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('CreateCenter')}
        />
        <ListCard>
          {!hasInvitations && (
            <ListRow
              title={t('centers.welcome.joinTitle')}
              subtitle={t('centers.welcome.joinMessage', { email })}
              leading={<IconTile icon={Mail} tone="info" />}
            />
          )}
          <ListRow
            title={t('centers.welcome.account')}
            leading={<IconTile icon={KeyRound} />}
            onPress={() => navigation.navigate('Account')}
          />
        </ListCard>
        <Button label={t('common.signOut')} variant="text" onPress={signOut} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
