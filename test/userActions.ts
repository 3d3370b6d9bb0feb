import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the one in a dialog or sheet when that is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  // Flushes the updates that follow from promises, without waiting for the press handler itself.
  await act(() => Promise.resolve());
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

function openPicker(label) {
  return pressButton(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
}

export async function selectOption(label, optionName) {
  await openPicker(label);
  await pressControl('radio', optionName);
}

/** `value` is a wall-clock date (`YYYY-MM-DD`) or time (`HH:mm`). */
export async function pickDateTime(label, value) {
  await openPicker(label);
  const timestamp = value.includes(':') ? `2000-01-01T${value}Z` : `${value}T12:00Z`;
  await act(async () => fireEvent.changeText(screen.getByTestId('date-picker'), timestamp));
}
