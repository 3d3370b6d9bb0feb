import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { sizes, spacing, textStyles, useAppTheme } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  ref: Ref<OtpInputRef>;
  onChange(code: string): void;
  onFilled(code: string): void;
}

export default function CodeInput({ ref, onChange, onFilled }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { palette, colorScheme } = useAppTheme();

  return (
    <OtpInput
      ref={ref}
      numberOfDigits={CODE_LENGTH}
      hideStick
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{
        'aria-label': t('auth.verify.code'),
        keyboardAppearance: colorScheme,
        style: styles.hiddenInput,
      }}
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      theme={{
        containerStyle: styles.digits,
        pinCodeContainerStyle: { ...styles.digit, borderColor: palette.inputBorder },
        filledPinCodeContainerStyle: { borderColor: palette.text },
        focusedPinCodeContainerStyle: { borderColor: palette.accent },
        pinCodeTextStyle: { ...textStyles.title, color: palette.text },
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The library's default on Android is opacity 0, and TalkBack skips fully transparent views.
  hiddenInput: { opacity: 0.02, color: 'transparent' },
  digits: { gap: spacing.sm },
  digit: { flex: 1, height: sizes.control, borderWidth: 0, borderBottomWidth: 3, borderRadius: 0 },
});
