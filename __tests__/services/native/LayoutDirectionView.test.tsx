import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { LayoutDirectionView } from '../../../src/services/native/LayoutDirectionView';

test('mirrors the layout as soon as the direction changes', () => {
  render(<LayoutDirectionView direction="ltr" />);

  screen.rerender(<LayoutDirectionView direction="rtl" />);

  expect(screen.root).toHaveStyle({ direction: 'rtl' });
});

test.each([
  ['rtl', true],
  ['ltr', false],
])('persists %s for the next launch', (direction, expected) => {
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');

  render(<LayoutDirectionView direction={direction} />);

  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(expected);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(expected);
});
