import { getBrowser } from '../../dev/previewServer/browser';
import { convertPage } from '../../dev/sampleSite/convertPage';
import {
  COOKIE_TEXT,
  FOOTER_TEXT,
  HEADER_TEXT,
} from '../../dev/sampleSite/markup';
import {
  calculateTextCoverage,
  readPdfContent,
  readVisibleText,
} from '../../dev/sampleSite/pdfContent';
import { expect } from '../support/fixtures';
import { test } from '../support/webToPdf';

async function createPdfContent(...args: Parameters<typeof convertPage>) {
  return readPdfContent(await convertPage(...args));
}

test.afterAll(async () => (await getBrowser()).close());

for (const [path, layout, imageCount] of [
  ['/long-article', 'page', 25],
  ['/script-built', 'page', 5],
  ['/lazy-images', 'page', 12],
  ['/redirect', 'page', 3],
  ['/script-redirect', 'page', 3],
  ['/refresh-redirect', 'page', 3],
  ['/wide-table', 'page', 0],
  ['/arabic', 'page', 1],
  ['/scrolling-pane', 'page', 6],
  ['/shadow-tree', 'page', 2],
  ['/stalled-resources', 'page', 2],
  ['/fade-in', 'page', 0],
  ['/fixed-width', 'page', 0],
  ['/lazy-images', 'reader', 12],
  ['/wide-table', 'reader', 0],
] as const) {
  test(`the ${layout} layout keeps the text and images of ${path}`, async ({
    siteOrigin,
  }) => {
    const visibleText = await readVisibleText(siteOrigin + path);

    const pdf = await createPdfContent(siteOrigin + path, layout);

    expect(calculateTextCoverage(visibleText, pdf.text)).toBeGreaterThanOrEqual(
      0.98,
    );
    expect(pdf.imageCount).toBe(imageCount);
  });
}

for (const [path, reason] of [
  ['/missing', 'notFound'],
  ['/image', 'notWebPage'],
  ['/blank', 'emptyPage'],
]) {
  test(`${path} fails with the reason ${reason}`, async ({ siteOrigin }) => {
    await expect(convertPage(siteOrigin + path)).rejects.toMatchObject({
      reason,
    });
  });
}

test('the text after a stalled script is kept', async ({ siteOrigin }) => {
  const { text } = await createPdfContent(`${siteOrigin}/blocked-parser`);

  expect(text.match(/\(Note/g)).toHaveLength(10);
});

test('the pages are A4', async ({ siteOrigin }) => {
  const { pageSize } = await createPdfContent(`${siteOrigin}/article`);

  expect(pageSize).toEqual([595, 842]);
});

test('fixed elements do not repeat on each page', async ({ siteOrigin }) => {
  const { text } = await createPdfContent(`${siteOrigin}/article`);

  expect(text.match(new RegExp(HEADER_TEXT, 'g'))).toHaveLength(1);
  expect(text).not.toContain(COOKIE_TEXT);
});

test('Reader omits what surrounds the article', async ({ siteOrigin }) => {
  const { text } = await createPdfContent(`${siteOrigin}/article`, 'reader');

  expect(text).not.toContain(HEADER_TEXT);
  expect(text).not.toContain(FOOTER_TEXT);
});
