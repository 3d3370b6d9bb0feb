import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../types';

/** Uses the imperative API: the library's component reopens its dialog when a callback changes. */
export default function AndroidDatePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): null {
  const getDialogOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    maximumDate,
    timeZoneName: timeZone,
  }));
  const reportResult = useEffectEvent((date: Date | null) =>
    date ? onConfirm(date) : onDismiss(),
  );

  useEffect(() => {
    let isOpen = true;

    function finishDialog(date: Date | null): void {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => finishDialog(date),
      onDismiss: () => finishDialog(null),
      onError: error => {
        console.warn(`Opening the ${mode} dialog failed`, error);
        finishDialog(null);
      },
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}
