import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import { useAppTheme } from '../../../theme';
import type { DatePickerProps } from '../types';

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export default function IosDatePicker({
  mode,
  title,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useAppTheme();
  const [draftDate, setDraftDate] = useState(value);
  // UIDatePicker displays the nearest date in range without emitting a change event.
  const selectedDate = clampDate(draftDate, minimumDate, maximumDate);

  return (
    <BottomSheet isVisible title={title} onClose={onDismiss}>
      <DateTimePicker
        key={mode}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        timeZoneName={timeZone}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setDraftDate(date)}
        style={styles.picker}
      />
      <Button label={t('device.confirmDate')} onPress={() => onConfirm(selectedDate)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
