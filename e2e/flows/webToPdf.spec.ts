import { ARTICLE_TITLE } from '../../dev/sampleSite/markup';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
} from '../support/fixtures';
import {
  createAndSharePdf,
  submitAddress,
  test,
  waitForDrawnPage,
} from '../support/webToPdf';

test("the stored page count equals the file's", async ({
  page,
  siteOrigin,
}) => {
  const { pageCount } = await createAndSharePdf(
    page,
    `${siteOrigin}/lazy-images`,
  );

  await expect(getButton(page, `Page 1 of ${pageCount}`)).toBeVisible();
});

test('a saved PDF reopens offline at the last page read', async ({
  page,
  context,
  siteOrigin,
}) => {
  const { pageCount } = await createAndSharePdf(page, `${siteOrigin}/article`);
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
