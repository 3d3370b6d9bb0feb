import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTabBarOffset } from '../../hooks/useTabBarOffset';
import { sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';
import ScreenBackground from '../ScreenBackground';
import { ScreenInsetsContext } from '../ScreenLayout/ScreenInsetsContext';

interface TabScreenLayoutProps {
  title: string;
  /** Shown above the title: the center selector, alone or in a `SearchToolbar`. */
  toolbar?: ReactNode;
  /** A compact button beside the title. */
  action?: ReactNode;
  /** Shown under the title. It does not scroll, and stays while the content loads. */
  filters?: ReactNode;
  children: ReactNode;
}

export default function TabScreenLayout({
  title,
  toolbar,
  action,
  filters,
  children,
}: TabScreenLayoutProps): ReactElement {
  const bottomInset = useTabBarOffset() + sizes.tabBar;
  const screenInsets = useMemo(() => ({ bottomInset, footerHeight: 0 }), [bottomInset]);

  return (
    <ScreenBackground>
      <Column gap="sm" style={styles.header}>
        {toolbar}
        <Row justify="space-between" canWrap style={styles.titleRow}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          {action}
        </Row>
        {filters}
      </Column>
      <Column flex={1}>
        <ScreenInsetsContext value={screenInsets}>{children}</ScreenInsetsContext>
      </Column>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 6 },
  titleRow: { minHeight: 48, alignContent: 'center' },
});
