import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import AccountDeletionCard from './AccountDeletionCard';
import ProfileCard from './ProfileCard';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const passwordAction = useCurrentUser().hasPassword ? 'change' : 'set';

  return (
    <ScreenLayout title={t('settings.account.title')}>
      <ScreenScrollView>
        <ProfileCard />
        <SectionHeader title={t('settings.account.signIn')} />
        <ListCard>
          <ListRow
            title={t(`settings.password.${passwordAction}.title`)}
            subtitle={t(`settings.password.${passwordAction}.subtitle`)}
            leading={<IconTile icon={KeyRound} />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
        <SectionHeader title={t('settings.deletion.section')} />
        <AccountDeletionCard />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
