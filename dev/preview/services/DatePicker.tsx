import { useState, type CSSProperties, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../src/components/AppText';
import type { DatePickerProps } from '../../../src/services/device/types';
import { fontFamilies, radii, sizes, spacing, useAppTheme } from '../../../src/theme';
import moment from '../../../src/utils/moment';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export default function DatePicker({
  mode,
  title,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { palette, colorScheme } = useAppTheme();
  const [inputValues, setInputValues] = useState({
    date: moment.tz(value, timeZone).format(INPUT_FORMATS.date),
    time: moment.tz(value, timeZone).format(INPUT_FORMATS.time),
  });

  /** Limits apply in date mode only, as in Android's dialogs. */
  function formatLimit(limit: Date | undefined): string | undefined {
    return limit && mode === 'date'
      ? moment.tz(limit, timeZone).format(INPUT_FORMATS.date)
      : undefined;
  }

  const inputValue = inputValues[mode];
  const min = formatLimit(minimumDate);
  const max = formatLimit(maximumDate);
  const isValid = inputValue !== '' && (!min || inputValue >= min) && (!max || inputValue <= max);

  function confirmSelection(): void {
    onConfirm(moment.tz(`${inputValues.date}T${inputValues.time}`, timeZone).toDate());
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: palette.surface }]}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <input
            type={mode}
            aria-label={title}
            value={inputValue}
            min={min}
            max={max}
            onChange={event => setInputValues({ ...inputValues, [mode]: event.target.value })}
            style={{
              ...inputStyle,
              colorScheme,
              color: palette.text,
              borderColor: palette.inputBorder,
            }}
          />
          <View style={styles.actions}>
            <Pressable
              role="button"
              onPress={onDismiss}
              style={[styles.button, { backgroundColor: palette.surfaceVariant }]}
            >
              <AppText variant="bodyStrong">Cancel</AppText>
            </Pressable>
            <Pressable
              role="button"
              disabled={!isValid}
              onPress={confirmSelection}
              style={[
                styles.button,
                { backgroundColor: palette.accent },
                !isValid && styles.disabled,
              ]}
            >
              <AppText variant="bodyStrong" color="onAccent">
                Done
              </AppText>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const inputStyle: CSSProperties = {
  height: sizes.control,
  paddingInline: spacing.lg,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.control,
  background: 'none',
  fontFamily: fontFamilies.medium,
  fontSize: 16,
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  actions: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.4 },
});
