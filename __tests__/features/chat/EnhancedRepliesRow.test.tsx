import { screen } from '@testing-library/react-native';
import { advanceTime, renderTool } from '../../../test/renderApp';

function getSwitch() {
  return screen.getByRole('switch', { name: 'Enhanced replies' });
}

test('is off by default and sends no request', async () => {
  const { services } = await renderTool('Settings');

  expect(getSwitch()).not.toBeChecked();
  expect(services.api.requests).toEqual([]);
});

test('says when the server has no enhanced replies', async () => {
  const { services, user } = await renderTool('Settings');
  services.api.setSuccess('getChatStatus', { isAvailable: false });

  await user.press(getSwitch());
  await advanceTime(0);

  expect(
    await screen.findByText('This server has no enhanced replies'),
  ).toBeOnTheScreen();
});
