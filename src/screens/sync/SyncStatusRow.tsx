import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useSyncStatus } from './useSyncStatus';

/** The row of Settings that opens the Sync screen. */
export default function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { message, tone } = useSyncStatus();

  return (
    <ListRow
      title={t('sync.title')}
      subtitle={message}
      leading={<IconTile icon={RefreshCw} tone={tone} />}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
