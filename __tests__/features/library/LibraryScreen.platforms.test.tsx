import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { renderSearch, selectTab } from '../../../test/library';
import {
  pressButton,
  renderTool,
  restartApp,
  selectRadio,
} from '../../../test/renderApp';

test('offline, surah 1 and John 3 both render and can be bookmarked', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await renderTool('Library', services);

  await selectTab('Qur’an');
  await pressButton(/Al-Faatiha/);
  expect(screen.getByText(/Master of the Day of Judgment/)).toBeOnTheScreen();
  await pressButton('Bookmark this chapter');
  await pressButton('Back');

  await selectTab('Bible');
  await selectRadio('New Testament');
  await pressButton(/^John/);
  await pressButton('Chapter 3');
  expect(screen.getByText(/named Nicodemus/)).toBeOnTheScreen();
  await pressButton('Bookmark this chapter');

  await restartApp(services);
  await pressButton('Library');
  await pressButton('Bookmarks');
  expect(screen.getByText('Al-Faatiha')).toBeOnTheScreen();
  expect(screen.getByText('John 3')).toBeOnTheScreen();
});

test('opens a tale from its book', async () => {
  await renderTool('Library');

  await selectTab('Stories');
  await pressButton(/Folk Tales of Africa/);
  await pressButton(/The Lion’s Whisker/);

  expect(screen.getByText(/^A woman named Almaz/)).toBeOnTheScreen();
});

test('credits a speech to Mynah', async () => {
  await renderTool('Library');

  await selectTab('Speeches');
  await pressButton(/Ten Minutes/);

  expect(screen.getByText('Written for Mynah · 4 min')).toBeOnTheScreen();
});

test('a search shows its result count', async () => {
  await renderSearch('Nicodemus');

  expect(screen.getByText('5 results · WEB')).toBeOnTheScreen();
});
