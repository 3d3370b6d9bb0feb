import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { formatSegmentLabel, type SegmentedControlProps } from '../../components/SegmentedControl';
import Touchable from '../../components/Touchable';
import type { Schemas } from '../../services/api/types';
import { radii, spacing, useAppTheme } from '../../theme';

const MAX_FONT_SCALE = 1.2;

export default function VoucherStateCards({
  options,
  value,
  onChange,
}: SegmentedControlProps<Schemas['VoucherState']>): ReactElement {
  const { palette } = useAppTheme();
  const selectedStyle = { backgroundColor: palette.selected, borderColor: palette.selected };
  const unselectedStyle = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <Row role="tablist" align="stretch">
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={formatSegmentLabel(option)}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.card,
              index === 0 && styles.firstCard,
              isSelected ? selectedStyle : unselectedStyle,
            ]}
          >
            <AppText
              variant="title"
              color={isSelected ? 'onSelected' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.count ?? '–'}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'onSelected' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  // Only the first label has several words, so only it can wrap on a narrow screen.
  firstCard: { flexShrink: 1 },
});
