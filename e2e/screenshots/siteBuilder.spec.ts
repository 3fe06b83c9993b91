import {
  publicationCollection,
  siteCollection,
} from '../../src/features/siteBuilder/schemas';
import {
  buildBakerySite,
  buildPublication,
  buildSite,
} from '../../test/siteBuilderRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getTextbox,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';
import { choosePicture, getRadio } from '../support/siteBuilder';

test('a new site', async ({ page }) => {
  await getButton(page, 'Site Builder').click();
  await getButton(page, 'New site').waitFor();
  await captureScreenshot(page, 'site-list-empty');

  await getButton(page, 'New site').click();
  await getTextbox(page, 'Site name').fill('Hilltop School');
  await captureScreenshot(page, 'site-new');

  await getRadio(page, 'Empty').click();
  await getButton(page, 'Create site').click();
  await getButton(page, 'Add block').waitFor();
  await captureScreenshot(page, 'site-editor-empty');

  await getButton(page, 'Publish or export').click();
  await getButton(page, 'Edit').waitFor();
  await captureScreenshot(page, 'site-publish-empty-page');

  await getButton(page, 'Edit').click();
  await getButton(page, 'Add block').click();
  await captureScreenshot(page, 'site-block-types');

  await getButton(page, /^Chatbot/).click();
  await getButton(page, 'Add question').waitFor();
  await captureScreenshot(page, 'site-chatbot-empty');

  await getButton(page, 'Add question').click();
  await getButton(page, 'Save').click();
  await captureScreenshot(page, 'site-chatbot-invalid');
});

test.describe('an existing site', () => {
  test.beforeEach(async ({ page }) => {
    const site = buildBakerySite();
    await seedRecords(page, siteCollection, [
      site,
      buildSite({
        name: 'Hilltop Nursery, Primary and Secondary School',
        theme: 'classic',
        accentColor: '#b91c1c',
      }),
      buildSite({ name: 'Studio Nine', theme: 'bold', accentColor: '#c2410c' }),
    ]);
    await seedRecords(
      page,
      publicationCollection,
      [site, buildSite({ name: 'Harvest Fair' })].map(buildPublication),
    );
    await getButton(page, 'Site Builder').click();
    await getButton(page, /^Corner Bakery/).click();
  });

  test('blocks', async ({ page }) => {
    await getButton(page, /Loaves on the counter/).click();
    await captureScreenshot(page, 'site-block-image-empty');
    await choosePicture(page, 'Choose picture');
    await captureScreenshot(page, 'site-block-image');
    await getButton(page, 'Done').click();
    await captureScreenshot(page, 'site-editor');

    await getButton(page, /Baked daily/).click();
    await captureScreenshot(page, 'site-block-text');
    await getButton(page, 'Done').click();

    for (const name of ['Preview', 'Design']) {
      await getButton(page, name).click();
      await page.frameLocator('iframe').locator('h1').waitFor();
      await captureScreenshot(page, `site-${name.toLowerCase()}`);
      await getButton(page, 'Back').click();
    }

    await getButton(page, /Order now/).click();
    await getTextbox(page, 'WhatsApp number').fill('07700 900123');
    await getButton(page, 'Done').click();
    await captureScreenshot(page, 'site-block-button-invalid');
  });

  test('pages and chatbot', async ({ page }) => {
    await getButton(page, 'More options').click();
    await captureScreenshot(page, 'site-menu');
    await getButton(page, /^Pages/).click();
    await captureScreenshot(page, 'site-pages');

    await getButton(page, 'Back').click();
    await getButton(page, 'More options').click();
    await getButton(page, /^Chatbot/).click();
    await captureScreenshot(page, 'site-chatbot');

    await getButton(page, 'Try it').click();
    for (const question of ['what time do you close', 'any jobs going?']) {
      await getTextbox(page, 'Ask as a visitor would').fill(question);
      await getButton(page, 'Send').click();
    }
    await captureScreenshot(page, 'site-chatbot-test');
  });

  test('publishing', async ({ page, context }) => {
    await getButton(page, 'Publish or export').click();
    await captureScreenshot(page, 'site-published');

    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await captureScreenshot(page, 'site-list');

    await getButton(page, /^Studio Nine/).click();
    await getButton(page, 'Publish or export').click();
    await context.setOffline(true);
    await getVisibleText(page, /^No connection/).waitFor();
    await captureScreenshot(page, 'site-publish-offline');

    await context.setOffline(false);
    await page.route('**/sites', route => route.abort());
    await getButton(page, 'Publish').click();
    await getButton(page, 'Retry').waitFor();
    await captureScreenshot(page, 'site-publish-unconfirmed');
  });
});
