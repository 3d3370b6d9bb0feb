import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing, useAppTheme, type Tone } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

// Both widths are multiplied by the font scale.
const MIN_SCREEN_WIDTH_WITH_LEADING = 280;
const MIN_TEXT_WIDTH = 90;

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  /** A decoration, which is left out at large font scales. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export default function ListRow({
  title,
  subtitle,
  titleTone,
  leading,
  trailing,
  onPress,
  isDisabled = false,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { palette } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasChevron = onPress !== undefined && trailing === undefined && !isDisabled;

  const content = (
    <>
      {width >= MIN_SCREEN_WIDTH_WITH_LEADING * fontScale && leading}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText
          variant="bodyStrong"
          color={isDisabled ? 'textSecondary' : 'text'}
          tone={isDisabled ? undefined : titleTone}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {hasChevron ? <ChevronRight size={20} color={palette.textSecondary} /> : trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
