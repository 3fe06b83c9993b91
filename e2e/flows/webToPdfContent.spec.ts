import {
  COOKIE_TEXT,
  FOOTER_TEXT,
  HEADER_TEXT,
} from '../../dev/sampleSite/markup';
import {
  calculateTextCoverage,
  readVisibleText,
} from '../../dev/sampleSite/pdfContent';
import { expect, getButton } from '../support/fixtures';
import { convertPage, test } from '../support/webToPdf';

for (const [path, layout, imageCount] of [
  ['/long-article', 'Full page', 25],
  ['/script-built', 'Full page', 5],
  ['/lazy-images', 'Full page', 12],
  ['/redirect', 'Full page', 3],
  ['/script-redirect', 'Full page', 3],
  ['/refresh-redirect', 'Full page', 3],
  ['/wide-table', 'Full page', 0],
  ['/arabic', 'Full page', 1],
  ['/scrolling-pane', 'Full page', 6],
  ['/shadow-tree', 'Full page', 2],
  ['/stalled-resources', 'Full page', 2],
  ['/fade-in', 'Full page', 0],
  ['/fixed-width', 'Full page', 0],
  ['/lazy-images', 'Reader', 12],
  ['/wide-table', 'Reader', 0],
] as const) {
  test(`${layout} keeps the text and images of ${path}`, async ({
    page,
    browser,
    siteOrigin,
  }) => {
    const visibleText = await readVisibleText(browser, siteOrigin + path);

    const pdf = await convertPage(page, siteOrigin + path, layout);

    expect(calculateTextCoverage(visibleText, pdf.text)).toBeGreaterThanOrEqual(
      0.98,
    );
    expect(pdf.imageCount).toBe(imageCount);
    await expect(getButton(page, `Page 1 of ${pdf.pageCount}`)).toBeVisible();
  });
}

test('the text after a stalled script is kept', async ({
  page,
  siteOrigin,
}) => {
  const { text } = await convertPage(page, `${siteOrigin}/blocked-parser`);

  expect(text.match(/\(Note/g)).toHaveLength(10);
});

test('the pages are A4', async ({ page, siteOrigin }) => {
  const { pageSize } = await convertPage(page, `${siteOrigin}/article`);

  expect(pageSize).toEqual([595, 842]);
});

test('fixed elements do not repeat on each page', async ({
  page,
  siteOrigin,
}) => {
  const { text } = await convertPage(page, `${siteOrigin}/article`);

  expect(text.match(new RegExp(HEADER_TEXT, 'g'))).toHaveLength(1);
  expect(text).not.toContain(COOKIE_TEXT);
});

test('Reader omits what surrounds the article', async ({
  page,
  siteOrigin,
}) => {
  const { text } = await convertPage(page, `${siteOrigin}/article`, 'Reader');

  expect(text).not.toContain(HEADER_TEXT);
  expect(text).not.toContain(FOOTER_TEXT);
});
