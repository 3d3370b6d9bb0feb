import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isPending, useQueueStore } from '../../store/queueStore';
import { spacing } from '../../theme';
import { useSyncStatus } from './useSyncStatus';

interface SyncAttentionNoticeProps {
  hasMargins?: boolean;
}

/** Shown for conflicts and refusals, and for failed sends that no offline banner explains. */
export default function SyncAttentionNotice({
  hasMargins = true,
}: SyncAttentionNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const needsAttention = useQueueStore(({ items, sendErrors }) =>
    items.some(item => !isPending(item) || (isOnline && sendErrors[item.examId])),
  );

  if (!needsAttention) {
    return null;
  }
  return (
    <View style={hasMargins && styles.margins}>
      <Notice {...status} onPress={() => navigation.navigate('Sync')} />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { marginTop: spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
