import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '../types';
import IosDatePicker from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return (props: object) => <View testID="native-picker" {...props} />;
});

function renderPicker(overrides: Partial<DatePickerProps> = {}) {
  const props: DatePickerProps = {
    mode: 'date',
    title: 'Exam date',
    value: new Date('2027-03-01T09:00:00Z'),
    timeZone: 'Asia/Tokyo',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  render(<IosDatePicker {...props} />);
  return props;
}

function selectDate(timestamp: string) {
  fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, new Date(timestamp));
}

it('displays the given time zone', () => {
  renderPicker();

  expect(screen.getByTestId('native-picker')).toHaveProp('timeZoneName', 'Asia/Tokyo');
});

it('does not confirm before Done', () => {
  const { onConfirm } = renderPicker();

  selectDate('2027-03-05T09:00:00Z');

  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms the selected date on Done', () => {
  const { onConfirm } = renderPicker();
  selectDate('2027-03-05T09:00:00Z');

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-03-05T09:00:00Z'));
});

it.each([
  ['minimumDate', new Date('2027-04-01T09:00:00Z')],
  ['maximumDate', new Date('2027-02-01T09:00:00Z')],
])('confirms %s when value is beyond it', (propName, limit) => {
  const { onConfirm } = renderPicker({ [propName]: limit });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(limit);
});

it('dismisses when the sheet closes', () => {
  const { onDismiss } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
