import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '../types';
import AndroidDatePicker from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const selectedDate = new Date('2027-03-05T09:00:00Z');

function renderPicker() {
  const props: DatePickerProps = {
    mode: 'date',
    title: 'Exam date',
    value: new Date('2027-03-01T09:00:00Z'),
    timeZone: 'Asia/Tokyo',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<AndroidDatePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function selectDate(date: Date) {
  getDialogOptions()?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 540 } },
    date,
  );
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog on value in the given time zone', () => {
  const { value } = renderPicker();

  expect(getDialogOptions()).toMatchObject({ mode: 'date', value, timeZoneName: 'Asia/Tokyo' });
});

it('confirms the selected date', () => {
  const { onConfirm } = renderPicker();

  selectDate(selectedDate);

  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});

it('dismisses on cancellation', () => {
  const { onDismiss } = renderPicker();

  getDialogOptions()?.onDismiss?.();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('dismisses when the dialog fails to open', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { onDismiss } = renderPicker();

  getDialogOptions()?.onError?.(new Error('Not attached to an Activity'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when a callback changes', () => {
  const props = renderPicker();

  screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('opens the time dialog when mode changes', () => {
  const props = renderPicker();
  selectDate(selectedDate);

  screen.rerender(<AndroidDatePicker {...props} mode="time" value={selectedDate} />);

  expect(getDialogOptions()).toMatchObject({ mode: 'time', value: selectedDate });
});

it('closes an open dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
