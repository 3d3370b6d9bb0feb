import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import TabScreenLayout from '../../components/TabScreenLayout';
import { useMembership } from '../../hooks/useMembership';
import { useSignOut } from '../../hooks/useSignOut';
import SyncStatusRow from '../sync/SyncStatusRow';
import AppearanceRow from './AppearanceRow';
import ProfileCard from './ProfileCard';
import VisibilitySection from './VisibilitySection';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { center, role } = useMembership();
  const signOut = useSignOut();

  return (
    <TabScreenLayout title={t('settings.title')}>
      <ScreenScrollView>
        <ProfileCard />
        {role === 'manager' && <VisibilitySection key={center.id} center={center} />}
        <SectionHeader title={t('settings.thisPhone')} />
        <ListCard>
          <AppearanceRow />
          <SyncStatusRow />
          <ListRow
            title={t('settings.account.title')}
            leading={<IconTile icon={KeyRound} />}
            onPress={() => navigation.navigate('Account')}
          />
        </ListCard>
        <Button label={t('common.signOut')} variant="danger" icon={LogOut} onPress={signOut} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version })}
        </AppText>
      </ScreenScrollView>
    </TabScreenLayout>
  );
}
