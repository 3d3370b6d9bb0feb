import { useContext, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme';
import { ScreenInsetsContext } from '../ScreenLayout/ScreenInsetsContext';

interface ScreenListProps<Item> extends FlatListProps<Item> {
  /** Leaves space between items, for a list of separate cards. */
  hasGaps?: boolean;
  ref?: Ref<FlatList<Item>>;
}

// The space under a focused search field, for its first matches.
const KEYBOARD_CLEARANCE = 2 * sizes.listRow;

/** A virtualized list with the screen margin and pull to refresh. Items are keyed by `id`. */
export default function ScreenList<Item>({
  hasGaps = false,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { bottomInset, footerHeight } = useContext(ScreenInsetsContext);
  const refreshControl = useRefreshControl();
  const bottomOffset = Math.max(KEYBOARD_CLEARANCE, footerHeight + spacing.xxl);

  return (
    <FlatList
      refreshControl={refreshControl}
      renderScrollComponent={props => (
        <KeyboardAwareScrollView bottomOffset={bottomOffset} {...props} />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        hasGaps && styles.gaps,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
      ListHeaderComponentStyle={[styles.gaps, !hasGaps && styles.header]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  gaps: { gap: spacing.md },
  header: { marginBottom: spacing.md },
});
