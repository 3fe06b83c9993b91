import { screen } from '@testing-library/react-native';
import { findSearchSections } from '../../../src/screens/search/findSearchSections';
import { createStores } from '../../../src/storage/stores';
import { seedEveryTool } from '../../../test/everyTool';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { fillField, pressButton, renderTool } from '../../../test/renderApp';

async function searchWhileOffline(query) {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await seedEveryTool(services, 6);
  await renderTool('Search', services);
  await fillField('Search Mynah', query);
}

test.each([
  ['todo', 'To-Do'],
  ['profit cash', 'Profit is not cash'],
  ['jn 3:16', 'John 3:16'],
  ['rabbit hole', 'Down the Rabbit-Hole'],
  ['rice', 'Rice delivery 1'],
  ['rice', 'Rice, 1 kg'],
  ['rice', 'Rice farming quiz'],
  ['rice', 'Rice orders'],
  ['rice', 'Rice and Beans Shop'],
  ['rice', 'How rice is milled'],
])('the query "%s" finds "%s"', async (query, expectedTitle) => {
  const services = createFakeServices();
  await seedEveryTool(services);

  const sections = await findSearchSections(
    query,
    await createStores(services),
  );

  expect(
    sections.flatMap(({ entries }) => entries.map(({ title }) => title)),
  ).toContain(expectedTitle);
});

test('opens a result while offline', async () => {
  await searchWhileOffline('rice 2 kg');

  await pressButton(/^Rice, 2 kg/);

  expect(screen.getByRole('heading', { name: 'Rice, 2 kg' })).toBeOnTheScreen();
});

test('expands a long section', async () => {
  await searchWhileOffline('rice delivery');

  await pressButton('Show all 6');

  expect(screen.getAllByText(/^Rice delivery/)).toHaveLength(6);
});

test('says when nothing matches', async () => {
  await searchWhileOffline('zzzz');

  expect(await screen.findByText('Nothing found for “zzzz”')).toBeOnTheScreen();
});
