import { getBrowser } from '../previewServer/browser';
import { COOKIE_TEXT } from './markup';

/** Excludes the icon that Chromium draws for an image that failed to load. */
const MIN_IMAGE_WIDTH = 100;

interface PdfContent {
  pageCount: number;
  /** The size of the first page, in whole points. */
  pageSize: number[];
  imageCount: number;
  text: string;
}

export async function readPdfContent(bytes: Uint8Array): Promise<PdfContent> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageSize = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  const content = {
    pageCount: pdf.numPages,
    pageSize,
    imageCount: 0,
    text: '',
  };
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const { fnArray, argsArray } = await page.getOperatorList();
    content.text +=
      items
        .map(item =>
          'str' in item ? item.str + (item.hasEOL ? '\n' : '') : '',
        )
        .join('') + '\n';
    content.imageCount += fnArray.filter(
      (operator, index) =>
        operator === OPS.paintImageXObject &&
        argsArray[index][1] >= MIN_IMAGE_WIDTH,
    ).length;
  }
  await pdf.destroy();
  return content;
}

/** Returns the text that a visitor sees at `url` once its article is there, without the cookie banner. */
export async function readVisibleText(url: string): Promise<string> {
  const page = await (await getBrowser()).newPage();
  await page.goto(url, { waitUntil: 'commit' });
  await page.locator('article p').first().waitFor();
  await page.getByText(COOKIE_TEXT).waitFor();
  const text = await page.locator('body').innerText();
  await page.close();
  return text.replace(COOKIE_TEXT, '');
}

/** A PDF stores Arabic as shaped glyphs in visual order, so it is compared by letter and other text by word. */
function splitTokens(text: string): string[] {
  return (
    text.normalize('NFKC').match(/\p{Script=Arabic}|[\p{Script=Latin}\d]+/gu) ??
    []
  );
}

/** Returns the fraction of `expectedText` that is in `actualText`. A repeated word must occur as often. */
export function calculateTextCoverage(
  expectedText: string,
  actualText: string,
): number {
  const remainingCounts = new Map<string, number>();
  for (const token of splitTokens(actualText)) {
    remainingCounts.set(token, (remainingCounts.get(token) ?? 0) + 1);
  }
  const expectedTokens = splitTokens(expectedText);
  let foundCount = 0;
  for (const token of expectedTokens) {
    const remainingCount = remainingCounts.get(token) ?? 0;
    remainingCounts.set(token, remainingCount - 1);
    foundCount += remainingCount > 0 ? 1 : 0;
  }
  return foundCount / expectedTokens.length;
}
