import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Touchable from '../../components/Touchable';
import { selectPendingCount, useQueueStore } from '../../store/queueStore';
import { sizes } from '../../theme';

/** The accessory of the offline banner. It opens the Sync screen. */
export default function PendingSyncBadge(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useQueueStore(selectPendingCount);

  if (pendingCount === 0) {
    return null;
  }
  return (
    <Touchable style={styles.touchTarget} onPress={() => navigation.navigate('Sync')}>
      <Badge label={t('sync.pendingCount', { count: pendingCount })} tone="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
