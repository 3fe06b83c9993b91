import { findAxeViolations } from '../support/accessibility';
import {
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  test,
} from '../support/fixtures';
import {
  askChatbot,
  choosePicture,
  exportAndExtractSite,
  getRadio,
} from '../support/siteBuilder';

const HOURS_ANSWER = 'From 7 am to 6 pm. </script><b>Every day</b>';

async function addBlock(page, type) {
  await getButton(page, 'Add block').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${type}`) })
    .click();
}

async function createSite(page, starterName) {
  await getButton(page, 'Site Builder').click();
  await getButton(page, 'New site').click();
  await getTextbox(page, 'Site name').fill('Corner Bakery');
  await getRadio(page, starterName).click();
  await getButton(page, 'Create site').click();
}

async function buildTwoPageSite(page) {
  await createSite(page, 'Empty');
  await addBlock(page, 'Heading');
  await getTextbox(page, 'Heading text').fill('Fresh bread by 7 am');
  await getButton(page, 'Done').click();
  await addBlock(page, 'Image');
  await choosePicture(page, 'Choose picture');
  await getTextbox(page, 'Describe the picture').fill('Loaves on the counter');
  await getButton(page, 'Done').click();

  await getButton(page, 'Add page').click();
  await getTextbox(page, 'Page title').fill('Questions');
  await getButton(page, 'Add').click();
  await addBlock(page, 'Chatbot');
  for (const [question, answer] of [
    ['Do you deliver?', 'Yes, anywhere in town.'],
    ['What are your opening hours?', HOURS_ANSWER],
  ]) {
    await getButton(page, 'Add question').click();
    await getTextbox(page, 'Question').fill(question);
    await getTextbox(page, 'Answer').fill(answer);
    await getButton(page, 'Save').click();
  }
  await getButton(page, 'Back').click();
}

async function expectWorkingSite(context, homeUrl) {
  const site = await context.newPage();
  const requestedUrls: string[] = [];
  site.on('request', request => requestedUrls.push(request.url()));
  await site.goto(homeUrl);
  await expect(site.getByAltText('Loaves on the counter')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  expect(await findAxeViolations(site)).toEqual([]);

  await site.getByRole('link', { name: 'Questions' }).click();
  await expect(await askChatbot(site, 'what time do you open')).toHaveText(
    HOURS_ANSWER,
  );
  await expect(await askChatbot(site, 'any jobs going')).toContainText(
    'I’m not sure',
  );
  expect(await findAxeViolations(site)).toEqual([]);
  await getButton(site, 'Do you deliver?').click();
  await expect(site.getByRole('log')).toContainText('Yes, anywhere in town.');

  const rootUrl = new URL('.', homeUrl).href;
  expect(requestedUrls.filter(url => !url.startsWith(rootUrl))).toEqual([]);
  await site.close();
}

async function publishSite(page) {
  await getButton(page, 'Publish').click();
  return getVisibleText(page, /^http.*\/sites\//).innerText();
}

test('a two-page site works in the preview, unzipped and published', async ({
  page,
  context,
}) => {
  await buildTwoPageSite(page);

  await getButton(page, 'Preview').click();
  const preview = page.frameLocator('iframe');
  await expect(await askChatbot(preview, 'what time do you open')).toHaveText(
    HOURS_ANSWER,
  );
  await preview.getByRole('link', { name: 'Home' }).click();
  await expect(preview.getByAltText('Loaves on the counter')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await getButton(page, 'Back').click();

  await getButton(page, 'Publish or export').click();
  await expectWorkingSite(context, await exportAndExtractSite(page));
  await expectWorkingSite(context, await publishSite(page));
});

test('a site keeps its address through republishing and unpublishing', async ({
  page,
  request,
}) => {
  await createSite(page, 'Shop');
  await getButton(page, 'Publish or export').click();
  const url = await publishSite(page);

  await getButton(page, 'Back').click();
  await getButton(page, /Good things/).click();
  await getTextbox(page, 'Heading text').fill('Now open on Sundays');
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish or export').click();
  await getButton(page, 'Publish changes').click();
  await getVisibleText(page, 'Visitors see your latest changes.').waitFor();
  expect(await (await request.get(url)).text()).toContain(
    'Now open on Sundays',
  );

  await getButton(page, 'Unpublish').click();
  await getButton(page, 'Unpublish site').click();
  await getVisibleText(page, 'Only on this phone').waitFor();
  expect((await request.get(url)).status()).toBe(404);

  expect(await publishSite(page)).toBe(url);
});
