import { screen, userEvent } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';

async function chooseSetting(rowName, optionName) {
  await pressButton(rowName);
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
  await advanceTime(0);
}

test('keeps the dark theme after a restart', async () => {
  const { services } = await renderTool('Settings');
  await chooseSetting(/^Theme/, 'Dark');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Mynah' })).toHaveStyle({
    color: '#f3f4f6',
  });
});

test('changes the language without a restart', async () => {
  await renderTool('Settings');

  await chooseSetting(/^Language/, 'Español');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('mirrors the layout in Arabic', async () => {
  await renderTool('Settings');

  await chooseSetting(/^Language/, 'العربية');

  expect(screen.getByTestId('layout-direction')).toHaveStyle({
    direction: 'rtl',
  });
});

test('shows the notice of a content source', async () => {
  await renderTool('Settings');
  await pressButton(/^About/);
  await pressButton('Credits and licences');

  await pressButton(/^Tanzil/);

  expect(screen.getByText(/CHANGING IT IS NOT ALLOWED/)).toBeOnTheScreen();
});
