import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import AppText from '../AppText';
import Row from '../Row';

export interface SnackbarProps {
  message: string;
  isError: boolean;
}

export default function Snackbar({ message, isError }: SnackbarProps): ReactElement {
  const { palette } = useAppTheme();
  // The offset clears both the tab bar and a form's footer.
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xl;
  const Icon = isError ? CircleAlert : CircleCheck;

  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <Row
        gap="md"
        style={[
          styles.snackbar,
          { backgroundColor: palette.highlight, borderColor: palette.highlightTrack },
        ]}
      >
        <Icon size={20} color={palette.accent} />
        <AppText role="alert" variant="label" color="onHighlight" style={styles.message}>
          {message}
        </AppText>
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  snackbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
});
