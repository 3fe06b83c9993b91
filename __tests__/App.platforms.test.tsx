import { screen } from '@testing-library/react-native';
import { openActiveDataset } from '../src/storage/dataset';
import { MIGRATIONS } from '../src/storage/migrations';
import { createFakeServices } from '../test/fakes/fakeServices';
import { pressButton, renderApp } from '../test/renderApp';

test('asks for an update when the data is from a newer version', async () => {
  const services = createFakeServices();
  await openActiveDataset(services, [...MIGRATIONS, jest.fn()]);
  // React logs every error that reaches a boundary.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await renderApp(services);

  expect(screen.getByText('Update Mynah to continue')).toBeOnTheScreen();
});

test('starts again after a failed start', async () => {
  const services = createFakeServices();
  services.storage.failNextWrite();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await renderApp(services);

  await pressButton('Start again');

  expect(await screen.findByText('Chat with Mynah')).toBeOnTheScreen();
});

test('follows the language of the phone', async () => {
  const services = createFakeServices();
  services.locale.languageTags = ['wo-SN', 'fr-SN'];

  await renderApp(services);

  expect(screen.getByText('Discuter avec Mynah')).toBeOnTheScreen();
});
