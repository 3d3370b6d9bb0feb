import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, useAppTheme } from '../../theme';
import type { ColorName, TextVariant, Tone } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color` with the text color of a status tone. */
  tone?: Tone;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  tone,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { palette, tones } = useAppTheme();
  const textColor = tone ? tones[tone].text : palette[color];

  return (
    <Text
      style={[textStyles[variant], { color: textColor }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
