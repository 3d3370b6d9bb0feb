import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, useAppTheme } from '../../theme';
import Row from '../Row';

interface FieldFrameProps {
  hasError: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

export default function FieldFrame({
  hasError,
  isFocused = false,
  isDisabled = false,
  children,
}: FieldFrameProps): ReactElement {
  const { palette, tones } = useAppTheme();
  const validBorderColor = isFocused ? palette.selected : palette.inputBorder;
  const colors = isDisabled
    ? { backgroundColor: palette.surfaceVariant, borderColor: palette.border }
    : {
        backgroundColor: palette.surface,
        borderColor: hasError ? tones.danger.text : validBorderColor,
      };

  return (
    <Row style={[styles.frame, colors, (hasError || isFocused) && styles.emphasized]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    gap: 0,
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // The wider border replaces the padding, so the content does not move.
  emphasized: { padding: 0, borderWidth: 2 },
});
