import DateTimeField from '.';
import { renderComponent } from '../../../test/renderComponent';
import { pickDateTime } from '../../../test/userActions';

it.each([
  ['date', '2027-11-08'],
  ['time', '23:30'],
])('reports a picked %s without a time zone shift', async (mode, value) => {
  const onChange = jest.fn();
  renderComponent(
    <DateTimeField
      label="Start"
      mode={mode}
      value=""
      timeZone="Pacific/Auckland"
      onChange={onChange}
    />,
  );

  await pickDateTime('Start', value);

  expect(onChange).toHaveBeenCalledWith(value);
});
