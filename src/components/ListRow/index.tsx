import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing, useAppTheme, type Tone } from '../../theme';
import AppText from '../AppText';
import Column from '../Column';
import Touchable from '../Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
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
  const hasChevron = onPress !== undefined && trailing === undefined && !isDisabled;

  const content = (
    <>
      {leading}
      <Column flex={1}>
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
      </Column>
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
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
});
