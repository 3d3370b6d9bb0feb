import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { radii, sizes, useAppTheme, type AppTheme } from '../../theme';
import type { AttendanceOption } from './attendanceOptions';

interface AttendanceToggleProps {
  option: AttendanceOption;
  candidateName: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function getToggleColors(
  { palette, tones }: AppTheme,
  { option, isSelected, isDisabled }: AttendanceToggleProps,
): { fill: string; text: string; border?: string } {
  const tone = tones[option.tone];
  if (isSelected) {
    return isDisabled ? { ...tone, border: tone.text } : { fill: tone.text, text: palette.surface };
  }
  return isDisabled
    ? { fill: palette.surfaceVariant, text: palette.textSecondary }
    : { fill: palette.surface, text: palette.textSecondary, border: palette.border };
}

export default function AttendanceToggle(props: AttendanceToggleProps): ReactElement {
  const { t } = useTranslation();
  const colors = getToggleColors(useAppTheme(), props);
  const label = t(`common.attendance.${props.option.attendance}`);

  return (
    <Touchable
      role="radio"
      aria-label={t('attendance.toggleLabel', { attendance: label, name: props.candidateName })}
      aria-checked={props.isSelected}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[
        styles.toggle,
        { backgroundColor: colors.fill, borderColor: colors.border ?? colors.fill },
      ]}
    >
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.4}
        style={[styles.label, { color: colors.text }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  label: { fontSize: 13 },
});
