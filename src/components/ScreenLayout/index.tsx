import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../../theme';
import AppBar, { type AppBarProps } from '../AppBar';
import Column from '../Column';
import ScreenBackground from '../ScreenBackground';
import { ScreenInsetsContext } from './ScreenInsetsContext';

export interface ScreenLayoutProps extends AppBarProps {
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A `ScreenScrollView`, a `ScreenList`, or a `QueryBoundary` around one of them. */
  children: ReactNode;
}

export default function ScreenLayout({
  footer,
  children,
  ...appBarProps
}: ScreenLayoutProps): ReactElement {
  const { palette } = useAppTheme();
  const safeBottom = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? 0 : safeBottom;
  const screenInsets = useMemo(() => ({ bottomInset, footerHeight }), [bottomInset, footerHeight]);
  const footerStyle = {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    paddingBottom: safeBottom + spacing.md,
  };

  return (
    <ScreenBackground>
      <AppBar {...appBarProps} />
      <Column flex={1}>
        <ScreenInsetsContext value={screenInsets}>{children}</ScreenInsetsContext>
      </Column>
      {footer ? (
        <KeyboardStickyView offset={{ opened: safeBottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - safeBottom)}
            style={[styles.footer, footerStyle]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
