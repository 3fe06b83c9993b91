import { siteCollection } from '../../src/features/siteBuilder/schemas';
import { buildSite } from '../../test/siteBuilderRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import { getButton, getTextbox, seedRecords, test } from '../support/fixtures';
import { choosePicture, getRadio } from '../support/siteBuilder';

test('app builder', async ({ page }) => {
  await seedRecords(page, siteCollection, [buildSite()]);
  await getButton(page, 'App Builder').click();
  await getButton(page, 'New app').waitFor();
  await captureScreenshot(page, 'app-list-empty');

  await getButton(page, 'New app').click();
  await getTextbox(page, 'App name').fill('Corner Bakery');
  await captureScreenshot(page, 'app-new');

  await getButton(page, 'Continue').click();
  await choosePicture(page, 'Choose icon');
  await captureScreenshot(page, 'app-editor-site');

  await getButton(page, 'Back').click();
  await getButton(page, 'New app').click();
  await getTextbox(page, 'App name').fill('Market News');
  await getRadio(page, 'Website to App').click();
  await getTextbox(page, 'Web address').fill('news.example.com');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Generate').waitFor();
  await captureScreenshot(page, 'app-editor-url');

  await getTextbox(page, 'Package ID').fill('com.example.new');
  await getTextbox(page, 'Package ID').evaluate(input =>
    input.scrollIntoView(),
  );
  await captureScreenshot(page, 'app-editor-invalid');

  await getButton(page, 'Back').click();
  await captureScreenshot(page, 'app-list');
});
