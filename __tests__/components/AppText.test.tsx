import { render, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText';

test('passes aria-live to the native live region', () => {
  render(<AppText aria-live="polite">Required</AppText>);

  expect(screen.getByText('Required')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
