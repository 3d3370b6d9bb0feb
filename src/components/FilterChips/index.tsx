import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import AppText from '../AppText';
import { formatSegmentLabel, type SegmentedControlProps } from '../SegmentedControl';
import Touchable from '../Touchable';

/** A scrolling alternative to `SegmentedControl`. It extends past its parent's screen margin. */
export default function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { palette } = useAppTheme();
  const selectedStyle = { backgroundColor: palette.selected, borderColor: palette.selected };
  const unselectedStyle = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}>
              <AppText variant="label" color={isSelected ? 'onSelected' : 'textSecondary'}>
                {formatSegmentLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
});
