import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fontFamilies, radii, spacing, useAppTheme, type Tone } from '../../theme';
import AppText from '../AppText';
import Row from '../Row';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export default function Badge({ label, tone, icon: Icon }: BadgeProps): ReactElement {
  const { tones } = useAppTheme();

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {Icon && <Icon size={14} color={tones[tone].text} />}
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
  label: { fontFamily: fontFamilies.semiBold },
});
