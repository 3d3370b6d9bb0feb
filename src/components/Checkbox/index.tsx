import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useAppTheme } from '../../theme';
import AppText from '../AppText';
import FormField from '../FormField';
import Touchable from '../Touchable';

interface CheckboxProps {
  value: boolean;
  onChange(value: boolean): void;
  error?: string;
  /** The label's text. */
  children: ReactNode;
}

export default function Checkbox({
  value,
  onChange,
  error,
  children,
}: CheckboxProps): ReactElement {
  const { palette } = useAppTheme();
  const boxColors = value
    ? { backgroundColor: palette.selected, borderColor: palette.selected }
    : { backgroundColor: palette.surface, borderColor: palette.inputBorder };

  return (
    <FormField error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, boxColors]}>
          {value && <Check size={16} color={palette.onSelected} />}
        </View>
        <AppText variant="small" style={styles.label}>
          {children}
        </AppText>
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
  label: { flex: 1 },
});
