import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import { getServerTime } from '../../store/clockStore';
import moment from '../../utils/moment';
import { formatExamDate, toLocalDateTime } from '../../utils/time';
import type { FieldProps } from '../FormField';
import PickerField from '../PickerField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** A wall-clock value: `YYYY-MM-DD` or `HH:mm`. Empty when nothing is chosen. */
  value: string;
  onChange(value: string): void;
  /** The zone that determines today's date. */
  timeZone: string;
  /** The bounds of a date, as `YYYY-MM-DD`. */
  minimumDate?: string;
  maximumDate?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

// The picker runs in UTC, which has no clock changes, so it returns the wall-clock value unchanged.
function toPickerDate(date: string, time = '12:00'): Date {
  return moment.utc(`${date}T${time}`).toDate();
}

export default function DateTimeField({
  mode,
  value,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DatePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const localNow = toLocalDateTime(getServerTime(), timeZone);
  const pickerDate =
    mode === 'date'
      ? toPickerDate(value || minimumDate || localNow.date)
      : toPickerDate(localNow.date, value || localNow.time);
  const valueText =
    mode === 'date' ? formatExamDate(pickerDate, 'UTC', toPickerDate(localNow.date)) : value;

  function confirmValue(pickedDate: Date): void {
    setIsOpen(false);
    onChange(toLocalDateTime(pickedDate, 'UTC')[mode]);
  }

  return (
    <>
      <PickerField
        valueText={value ? valueText : undefined}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          value={pickerDate}
          timeZone="UTC"
          minimumDate={minimumDate ? toPickerDate(minimumDate) : undefined}
          maximumDate={maximumDate ? toPickerDate(maximumDate) : undefined}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
