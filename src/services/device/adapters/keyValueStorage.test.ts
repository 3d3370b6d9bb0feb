import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

it('reads a batch with null for a missing key', async () => {
  await keyValueStorage.setMany({ stored: '1' });

  expect(await keyValueStorage.getMany(['stored', 'missing'])).toEqual({
    stored: '1',
    missing: null,
  });
});
