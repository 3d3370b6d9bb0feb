import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { textStyles, useAppTheme, type ColorName, type TextVariant } from '../../theme';
import AppText from '../AppText';
import Row from '../Row';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  accessibilityLabel?: string;
}

export default function IconLabel({
  icon: Icon,
  label,
  variant = 'small',
  color = 'textSecondary',
  accessibilityLabel,
}: IconLabelProps): ReactElement {
  const { palette } = useAppTheme();

  return (
    <Row style={styles.row}>
      <Icon size={textStyles[variant].fontSize + 2} color={palette[color]} />
      <AppText variant={variant} color={color} aria-label={accessibilityLabel} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: 6 },
  label: { flexShrink: 1 },
});
