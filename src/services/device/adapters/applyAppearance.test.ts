import { Appearance } from 'react-native';
import { applyAppearance } from './applyAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the appearance %s to the color scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  applyAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
