import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { fontFamilies, spacing, useAppTheme } from '../../theme';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';
import FormField, { type FieldProps } from '../FormField';
import Row from '../Row';
import Touchable from '../Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  detail?: string;
  placeholder?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field that shows its value and opens a picker. Its accessible name is "<label>: <value>". */
export default function PickerField({
  label,
  hint,
  error,
  hasError = Boolean(error),
  valueText,
  detail,
  placeholder,
  icon: Icon,
  isDisabled = false,
  onPress,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const text = valueText ?? placeholder ?? t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FormField label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${text}`} disabled={isDisabled} onPress={openPicker}>
        <FieldFrame hasError={hasError} isDisabled={isDisabled}>
          <Row style={styles.content}>
            <AppText
              color={valueText && !isDisabled ? 'text' : 'textSecondary'}
              style={styles.value}
            >
              {text}
            </AppText>
            {detail ? (
              <AppText variant="small" color="textSecondary">
                {detail}
              </AppText>
            ) : null}
            {Icon && !isDisabled && <Icon size={20} color={palette.textSecondary} />}
          </Row>
        </FieldFrame>
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingLeft: 14, paddingRight: spacing.md, paddingVertical: spacing.sm },
  value: { flex: 1, fontFamily: fontFamilies.medium },
});
