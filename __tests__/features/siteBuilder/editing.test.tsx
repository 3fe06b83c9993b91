import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  restartApp,
  runAccessibilityAction,
  selectRadio,
} from '../../../test/renderApp';
import {
  addBlock,
  chooseMenuOption,
  readSite,
  renderSiteEditor,
} from '../../../test/siteBuilder';
import {
  BAKERY_PAIRS,
  buildBakerySite,
  buildBlock,
  buildPage,
  buildSite,
} from '../../../test/siteBuilderRecords';

function buildTextSite() {
  const blocks = ['First', 'Second'].map(text => buildBlock('text', text));
  return buildSite({ pages: [buildPage('Home', blocks)] });
}

async function readBlockTexts(services) {
  return (await readSite(services)).pages[0].blocks.map(block => block.content);
}

async function readPageTitles(services) {
  return (await readSite(services)).pages.map(page => page.title);
}

describe('blocks', () => {
  test('keeps text typed before a restart', async () => {
    const services = await renderSiteEditor();
    await addBlock('Text');
    await fillField('Your text', 'Baked daily');
    await advanceTime(300);

    await restartApp(services);
    await pressButton('Site Builder');
    await pressButton(/^Corner Bakery/);

    expect(screen.getByText('Baked daily')).toBeOnTheScreen();
  });

  test('keeps the input open when saving fails', async () => {
    const services = await renderSiteEditor();
    await addBlock('Text');
    services.storage.failNextWrite();

    await fillField('Your text', 'Baked daily');
    await pressButton('Done');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Baked daily')).toBeOnTheScreen();
  });

  test('asks before discarding text that is too long to save', async () => {
    await renderSiteEditor();
    await addBlock('Text');

    await fillField('Your text', 'x'.repeat(20_001));
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not mark the site as changed when a block is only opened', async () => {
    const site = buildBakerySite();
    const services = await renderSiteEditor(site);

    await pressButton(/Order now/);
    await pressButton('Done');

    expect(await readSite(services)).toEqual(site);
  });

  test('reorders blocks', async () => {
    const services = await renderSiteEditor(buildTextSite());

    await runAccessibilityAction(
      screen.getByRole('button', { name: /First/ }),
      'Move down',
    );

    expect(await readBlockTexts(services)).toEqual(['Second', 'First']);
  });

  test('restores a deleted block at its index on Undo', async () => {
    const services = await renderSiteEditor(buildTextSite());
    await pressButton(/First/);
    await pressButton('Delete');
    expect(await readBlockTexts(services)).toEqual(['Second']);

    await pressButton('Undo');

    expect(await readBlockTexts(services)).toEqual(['First', 'Second']);
  });

  test('rejects a script as the address of a button', async () => {
    await renderSiteEditor();
    await addBlock('Button');
    await selectRadio('Website');

    await fillField('Web address', 'javascript:alert(1)');
    await pressButton('Done');

    expect(
      screen.getByText('Enter a web address such as example.com'),
    ).toBeOnTheScreen();
  });
});

describe('pages', () => {
  test('reorders pages', async () => {
    const services = await renderSiteEditor(buildBakerySite());
    await chooseMenuOption(/^Pages/);

    await runAccessibilityAction(
      screen.getByRole('button', { name: /Menu/ }),
      'Move up',
    );

    expect(await readPageTitles(services)).toEqual(['Menu', 'Home', 'Contact']);
  });

  test('renames a page', async () => {
    const services = await renderSiteEditor();
    await chooseMenuOption(/^Pages/);
    await pressButton(/Home/);
    await pressButton('Rename page');

    await fillField('Page title', 'Welcome');
    await pressButton('Save');

    expect(await readPageTitles(services)).toEqual(['Welcome']);
  });

  test('marks a button whose page was deleted', async () => {
    await renderSiteEditor(buildBakerySite());
    await chooseMenuOption(/^Pages/);
    await pressButton(/Menu/);

    await pressButton('Delete page');
    await pressButton('Delete page');
    await pressButton('Back');

    expect(screen.getByText('Button · Needs a link')).toBeOnTheScreen();
  });

  test('refuses a page beyond the limit', async () => {
    const pages = Array.from({ length: 30 }, (_, index) =>
      buildPage(`Page ${index}`),
    );
    await renderSiteEditor(buildSite({ pages }));
    await pressButton('Add page');

    await fillField('Page title', 'Extra');
    await pressButton('Add');

    expect(
      screen.getByText('A site can have up to 30 pages.'),
    ).toBeOnTheScreen();
  });
});

describe('chatbot', () => {
  async function openPair() {
    const services = await renderSiteEditor(
      buildSite({ botPairs: BAKERY_PAIRS.slice(0, 2) }),
    );
    await chooseMenuOption(/^Chatbot/);
    await pressButton(/Do you deliver/);
    return services;
  }

  test('edits an answer', async () => {
    const services = await openPair();

    await fillField('Answer', 'Not yet.');
    await pressButton('Save');

    expect((await readSite(services)).botPairs[1]).toEqual({
      q: 'Do you deliver?',
      a: 'Not yet.',
    });
  });

  test('deletes a pair', async () => {
    const services = await openPair();

    await pressButton('Delete');

    expect((await readSite(services)).botPairs).toEqual([BAKERY_PAIRS[0]]);
  });

  test('rejects a duplicate question', async () => {
    await openPair();

    await fillField('Question', 'what are your opening hours?');
    await pressButton('Save');

    expect(
      screen.getByText('The chatbot already has this question'),
    ).toBeOnTheScreen();
  });
});
