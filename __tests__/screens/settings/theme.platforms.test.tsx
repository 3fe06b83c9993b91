import { screen } from '@testing-library/react-native';
import { pressButton, renderTool, restartApp } from '../../../test/renderApp';

test('keeps the dark theme after a restart', async () => {
  const { services, user } = await renderTool('Settings');
  await pressButton(/^Theme/);
  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Mynah' })).toHaveStyle({
    color: '#f3f4f6',
  });
});
