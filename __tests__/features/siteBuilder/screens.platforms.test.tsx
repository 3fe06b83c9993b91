import { act, screen } from '@testing-library/react-native';
import { findSearchResults } from '../../../src/features/siteBuilder/search';
import { createStores } from '../../../src/storage/stores';
import {
  fillField,
  pressButton,
  renderTool,
  selectRadio,
} from '../../../test/renderApp';
import {
  chooseMenuOption,
  readSharedZip,
  readSite,
  renderSiteEditor,
} from '../../../test/siteBuilder';
import { buildBakerySite } from '../../../test/siteBuilderRecords';

function getPreviewHtml() {
  return screen.getByTestId('web-view').props.source.html;
}

async function followPreviewLink(label) {
  const [, url] = new RegExp(`href="([^"]+)"[^>]*>${label}<`).exec(
    getPreviewHtml(),
  );
  await act(async () =>
    screen.getByTestId('web-view').props.onNavigationRequest(url),
  );
}

test.each([
  ['Shop', 'prices.html'],
  ['School', 'classes.html'],
  ['Portfolio', 'work.html'],
])(
  'exports a new %s site without any editing',
  async (starterLabel, expectedPath) => {
    const { services } = await renderTool('Site Builder');
    await pressButton('New site');
    await fillField('Site name', 'Hilltop');
    await selectRadio(starterLabel);
    await pressButton('Create site');

    await pressButton('Publish or export');
    await pressButton('Export zip');

    expect(readSharedZip(services)[expectedPath]).toContain('Hilltop</title>');
  },
);

test('follows a link to another page in the preview', async () => {
  await renderSiteEditor(buildBakerySite());
  await pressButton('Preview');

  await followPreviewLink('See the menu');

  expect(getPreviewHtml()).toContain('Our menu</h1>');
});

test('opens an outside link of the preview in another app', async () => {
  const services = await renderSiteEditor(buildBakerySite());
  await pressButton('Preview');

  await followPreviewLink('Order now');

  expect(services.links.openedUrls).toEqual(['https://wa.me/447700900123']);
});

test('stores the theme and a custom accent colour', async () => {
  const services = await renderSiteEditor();
  await pressButton('Design');

  await selectRadio('Bold');
  await selectRadio('Another colour');
  await fillField('Colour code', 'FC0');
  await pressButton('Save');

  expect(await readSite(services)).toMatchObject({
    theme: 'bold',
    accentColor: '#ffcc00',
  });
});

test('does not allow deleting the only page', async () => {
  await renderSiteEditor();
  await chooseMenuOption(/^Pages/);

  await pressButton(/Home/);

  expect(screen.getByRole('button', { name: 'Delete page' })).toBeDisabled();
});

test('answers a reworded question when the owner tries the chatbot', async () => {
  await renderSiteEditor(buildBakerySite());
  await chooseMenuOption(/^Chatbot/);
  await pressButton('Try it');

  await fillField('Ask as a visitor would', 'is there delivery');
  await pressButton('Send');

  expect(screen.getByText('Yes, anywhere in town.')).toBeOnTheScreen();
});

test('finds a site by the title of a page', async () => {
  const services = await renderSiteEditor(buildBakerySite());

  const groups = await findSearchResults('menu', await createStores(services));

  expect(groups).toMatchObject([
    { title: 'Sites', results: [{ title: 'Corner Bakery' }] },
  ]);
});
