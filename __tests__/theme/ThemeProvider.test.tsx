import { render } from '@testing-library/react-native';
import { ServicesContext } from '../../src/services/ServicesContext';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { createFakeServices } from '../../test/fakes/fakeServices';

test('applies the chosen theme to the system bars and dialogs', () => {
  const services = createFakeServices();

  render(
    <ServicesContext value={services}>
      <ThemeProvider preference="dark" />
    </ServicesContext>,
  );

  expect(services.appearance.theme).toBe('dark');
});
