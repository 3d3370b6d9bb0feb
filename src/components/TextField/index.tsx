import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppTextInput, { type AppTextInputProps } from '../AppTextInput';
import FieldFrame from '../FieldFrame';
import FormField, { type FieldProps } from '../FormField';

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  trailing?: ReactNode;
}

export default function TextField({
  label,
  hint,
  error,
  hasError = Boolean(error),
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FormField label={label} hint={hint} error={error}>
      <FieldFrame hasError={hasError} isFocused={isFocused} isDisabled={inputProps.readOnly}>
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, paddingHorizontal: 14 },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
