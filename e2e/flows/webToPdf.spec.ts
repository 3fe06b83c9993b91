import { ARTICLE_TITLE } from '../../dev/sampleSite/markup';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
} from '../support/fixtures';
import {
  convertPage,
  submitAddress,
  test,
  waitForDrawnPage,
} from '../support/webToPdf';

test('a saved PDF reopens offline at the last page read', async ({
  page,
  context,
  siteOrigin,
}) => {
  const { pageCount } = await convertPage(page, `${siteOrigin}/article`);
  const lastPageButton = getButton(page, `Page ${pageCount} of ${pageCount}`);
  await page.getByRole('document', { name: ARTICLE_TITLE }).press('End');
  await lastPageButton.waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await getButton(page, /^Web to PDF/).click();
  await getVisibleText(page, ARTICLE_TITLE).click();

  await waitForDrawnPage(page);
  await expect(lastPageButton).toBeVisible();
});

test('a page that never answers times out and saves nothing', async ({
  page,
  siteOrigin,
}) => {
  await getButton(page, /^Web to PDF/).click();

  await submitAddress(page, `${siteOrigin}/stalled`);

  await expect(
    getVisibleText(page, /didn’t load within 20 seconds/),
  ).toBeVisible({ timeout: 40_000 });
  await expect(getVisibleText(page, 'No PDFs yet')).toBeVisible();
});

for (const [path, message] of [
  ['/missing', /this page doesn’t exist \(404\)/],
  ['/image', /a file, not a web page/],
  ['/blank', /This page is blank/],
] as const) {
  test(`${path} is refused with its own message`, async ({
    page,
    siteOrigin,
  }) => {
    await getButton(page, /^Web to PDF/).click();

    await submitAddress(page, siteOrigin + path);

    await expect(getVisibleText(page, message)).toBeVisible();
  });
}

test("the preview's browser refuses a call from another origin", async ({
  request,
  siteOrigin,
}) => {
  const response = await request.post('/browser/content-type', {
    headers: { Origin: siteOrigin },
    data: { url: `${siteOrigin}/article`, timeoutMs: 1000 },
  });

  expect(response.status()).toBe(403);
});

test("the preview's browser refuses a URL that is not http or https", async ({
  request,
  baseURL,
}) => {
  const response = await request.post('/browser/content-type', {
    headers: { Origin: baseURL },
    data: { url: 'data:text/html,Hello', timeoutMs: 1000 },
  });

  expect(response.status()).toBe(400);
});
