import { siteCollection } from '../../src/features/siteBuilder/schemas';
import { buildBakerySite } from '../../test/siteBuilderRecords';
import { findAxeViolations } from '../support/accessibility';
import { expect, getButton, seedRecords, test } from '../support/fixtures';
import {
  askChatbot,
  choosePicture,
  exportAndExtractSite,
  getRadio,
} from '../support/siteBuilder';

const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  desktop: { width: 1280, height: 800 },
};

test('exported site in each theme', async ({ page, context }) => {
  await seedRecords(page, siteCollection, [buildBakerySite()]);
  await getButton(page, 'Site Builder').click();
  await getButton(page, /^Corner Bakery/).click();
  for (const wallColor of ['#f4d9ad', '#bcd9d0']) {
    await getButton(page, /Needs a picture/)
      .first()
      .click();
    await choosePicture(page, 'Choose picture', wallColor);
    await getButton(page, 'Done').click();
  }

  for (const [theme, color] of [
    ['Fresh', 'Teal'],
    ['Classic', 'Red'],
    ['Bold', 'Orange'],
  ]) {
    await getButton(page, 'Design').click();
    await getRadio(page, theme).click();
    await getRadio(page, color).click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Publish or export').click();
    const homeUrl = await exportAndExtractSite(page);
    await getButton(page, 'Back').click();

    const site = await context.newPage();
    for (const pageName of ['index', 'menu']) {
      await site.goto(new URL(`${pageName}.html`, homeUrl).href);
      if (pageName === 'index') {
        await askChatbot(site, 'what time do you close');
        await askChatbot(site, 'any jobs going?');
      }
      for (const [device, viewport] of Object.entries(VIEWPORTS)) {
        await site.setViewportSize(viewport);
        await site.screenshot({
          path: `build/screenshots/sites/${theme.toLowerCase()}-${pageName}-${device}.png`,
          fullPage: true,
        });
      }
      expect.soft(await findAxeViolations(site), theme).toEqual([]);
    }
    await site.close();
  }
});
