import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../../theme';
import Divider from '../Divider';

interface ListCardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export default function ListCardItem({
  index,
  itemCount,
  children,
}: ListCardItemProps): ReactElement {
  const { palette } = useAppTheme();

  return (
    <View
      style={[
        styles.item,
        { backgroundColor: palette.surface, borderColor: palette.border },
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
