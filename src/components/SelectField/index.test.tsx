import { screen } from '@testing-library/react-native';
import SelectField from '.';
import { renderComponent } from '../../../test/renderComponent';
import { enterText, pressButton, pressControl } from '../../../test/userActions';

async function openField(optionCount) {
  const onChange = jest.fn();
  const options = Array.from({ length: optionCount }, (_, value) => ({
    value,
    label: `Room ${value}`,
  }));
  renderComponent(<SelectField label="Room" options={options} value={null} onChange={onChange} />);
  await pressButton('Room: Choose');
  return onChange;
}

it('reports the chosen value', async () => {
  const onChange = await openField(3);

  await pressControl('radio', 'Room 2');

  expect(onChange).toHaveBeenCalledWith(2);
});

it('has no search for 8 options', async () => {
  await openField(8);

  expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen();
});

it('filters 9 options by a search', async () => {
  await openField(9);

  await enterText('Search', 'room 8');

  expect(screen.getByRole('radio')).toHaveTextContent('Room 8');
});
