import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/renderApp';
import {
  addImageBlock,
  readSharedZip,
  renderSiteEditor,
} from '../../../test/siteBuilder';
import {
  buildBlock,
  buildPage,
  buildSite,
} from '../../../test/siteBuilderRecords';

test('shares a zip of the pages and their images', async () => {
  const services = await renderSiteEditor(
    buildSite({ pages: [buildPage('Home'), buildPage('Menu')] }),
  );
  await addImageBlock(services);
  await pressButton('Done');
  await pressButton('Publish or export');

  await pressButton('Export zip');

  expect(Object.keys(readSharedZip(services))).toEqual([
    expect.stringMatching(/^images\/.*\.png$/),
    'index.html',
    'menu.html',
  ]);
});

test.each([
  [[], /“Menu” has no blocks/],
  [[buildBlock('image')], /“Menu” has no finished blocks/],
])(
  'names an empty page and shares nothing (%#)',
  async (blocks, expectedMessage) => {
    const services = await renderSiteEditor(
      buildSite({ pages: [buildPage('Home'), buildPage('Menu', blocks)] }),
    );
    await pressButton('Publish or export');

    await pressButton('Export zip');

    expect(screen.getAllByText(expectedMessage)[0]).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toEqual([]);
  },
);
