import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import AppText from '../AppText';
import { formatSegmentLabel, type SegmentedControlProps } from '../SegmentedControl';
import Touchable from '../Touchable';

const SELECTED_CHIP_INSET = 64;

/** A scrolling alternative to `SegmentedControl`. It extends past its parent's screen margin. */
export default function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { palette } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value, number>());
  const selectedStyle = { backgroundColor: palette.selected, borderColor: palette.selected };
  const unselectedStyle = { backgroundColor: palette.surface, borderColor: palette.border };

  function selectChip(chipValue: Value): void {
    // A part of the previous chip stays visible, to show that the row scrolls.
    const x = (chipOffsets.current.get(chipValue) ?? 0) - SELECTED_CHIP_INSET;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x) });
    onChange(chipValue);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
            onLayout={event => chipOffsets.current.set(option.value, event.nativeEvent.layout.x)}
            onPress={() => selectChip(option.value)}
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
