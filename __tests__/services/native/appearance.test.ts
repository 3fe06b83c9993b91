import { Appearance } from 'react-native';
import { createAppearance } from '../../../src/services/native/appearance';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('sets the %s theme as color scheme %s', (preference, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearance().setTheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
