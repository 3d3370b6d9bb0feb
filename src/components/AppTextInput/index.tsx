import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontFamilies, textStyles, useAppTheme } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame, which fills its row. */
export default function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { palette, colorScheme } = useAppTheme();
  const textColor = inputProps.readOnly ? palette.textSecondary : palette.text;

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.text}
      style={[styles.input, { color: textColor }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: on iOS it moves the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: textStyles.body.fontSize,
  },
});
