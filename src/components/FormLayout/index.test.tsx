import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import FormLayout from '.';
import { renderComponent } from '../../../test/renderComponent';
import { enterText, pressButton } from '../../../test/userActions';
import { useForm } from '../../hooks/useForm';
import { createOfflineError, RequestError } from '../../services/api/RequestError';
import TextField from '../TextField';

const schema = z.object({ name: z.string().trim().min(1, 'Enter a name.') });

function NameForm({ onSubmit }) {
  const form = useForm({ initialValues: { name: '' }, schema, onSubmit });
  return (
    <FormLayout form={form} submitLabel="Save">
      <TextField label="Name" {...form.getTextProps('name')} />
    </FormLayout>
  );
}

async function fillForm(name, onSubmit = jest.fn().mockResolvedValue(undefined)) {
  renderComponent(<NameForm onSubmit={onSubmit} />);
  await enterText('Name', name);
  return onSubmit;
}

it("submits the schema's output", async () => {
  const onSubmit = await fillForm(' Hall A ');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Hall A' });
});

it('shows a validation error instead of submitting', async () => {
  const onSubmit = await fillForm(' ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(onSubmit).not.toHaveBeenCalled();
});

it("shows the server's field error in place of its general message", async () => {
  const details = { fieldErrors: { name: 'This name is taken.' } };
  const error = new RequestError(422, { code: 'invalid', message: 'Check your input.', details });
  await fillForm('Hall A', jest.fn().mockRejectedValue(error));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This name is taken.');
});

it('keeps the input after a failed submit', async () => {
  await fillForm('Hall A', jest.fn().mockRejectedValue(createOfflineError()));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hall A');
});

it.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('after Back and "%s" on a changed form, shows %i field', async (choice, expectedFieldCount) => {
  await fillForm('Hall A');

  await pressButton('Back');
  await pressButton(choice);

  expect(screen.queryAllByLabelText('Name')).toHaveLength(expectedFieldCount);
});
