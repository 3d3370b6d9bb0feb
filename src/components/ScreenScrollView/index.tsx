import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import Column from '../Column';
import { ScreenInsetsContext } from '../ScreenLayout/ScreenInsetsContext';

interface ScreenScrollViewProps {
  canRefresh?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Stacks its children within the screen margin and keeps a focused field above the keyboard. */
export default function ScreenScrollView({
  canRefresh = true,
  ref,
  children,
}: ScreenScrollViewProps): ReactElement {
  const { bottomInset, footerHeight } = useContext(ScreenInsetsContext);
  const refreshControl = useRefreshControl();

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={canRefresh ? refreshControl : undefined}
    >
      <Column gap="md" style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
