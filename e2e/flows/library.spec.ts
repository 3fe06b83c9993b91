import type { Locator, Page } from '@playwright/test';
import { bookmarkCollection } from '../../src/features/library/schemas';
import { buildBookmark } from '../../test/libraryRecords';
import {
  expect,
  getButton,
  openApp,
  seedRecords,
  test,
} from '../support/fixtures';
import { openSearchResult } from '../support/library';

function findVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function getTop(locator: Locator) {
  return (await locator.boundingBox()).y;
}

async function scrollUntilVisible(page: Page, locator: Locator, step: number) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

async function expectBelowHeader(locator: Locator) {
  await expect(async () => {
    const top = await getTop(locator);
    expect(top).toBeGreaterThan(68);
    expect(top).toBeLessThan(160);
  }).toPass({ timeout: 10_000 });
}

test('the reader opens with the verse directly below the header', async ({
  page,
}) => {
  await getButton(page, 'Library').click();
  await getButton(page, 'Search').click();

  for (const [reference, openingWords] of [
    ['John 3:16', 'For God so loved the world'],
    ['Psalm 119:130', 'The entrance of your words'],
    ['Luke 1:59', 'On the eighth day'],
    ['Al-Baqara 2:255', '\u06dd٢٥٥'],
  ]) {
    await openSearchResult(page, reference);
    await getButton(page, 'Next').waitFor();
    const text = findVisibleText(page, openingWords);
    // A medallion ends its ayah, so its parent gives the ayah's top.
    await expectBelowHeader(text.locator('..'));
    await getButton(page, 'Back').click();
  }
});

test('a chapter opened at its last verse scrolls back to its first', async ({
  page,
}) => {
  await getButton(page, 'Library').click();
  await getButton(page, 'Search').click();
  await openSearchResult(page, 'Psalm 34:22');
  await expect(findVisibleText(page, 'redeems the soul')).toBeInViewport();

  await scrollUntilVisible(page, findVisibleText(page, 'at all times'), -400);
});

test('Continue returns to the verse that was scrolled to, after a restart', async ({
  page,
}) => {
  await getButton(page, 'Library').click();
  await getButton(page, 'Search').click();
  await openSearchResult(page, 'Psalm 119:97');
  const verse = findVisibleText(page, 'I have kept my feet');
  await expectBelowHeader(findVisibleText(page, 'How I love your law'));
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, (await getTop(verse)) - 78);
  await expectBelowHeader(verse);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue · Bible, Psalm 119:101').waitFor();

  await openApp(page);
  await getButton(page, 'Library').click();
  await getButton(page, 'Continue · Bible, Psalm 119:101').click();

  await expectBelowHeader(verse);
});

test('returning from a bookmark keeps the position of the list', async ({
  page,
}) => {
  const bookmarks = Array.from({ length: 60 }, (_, index) =>
    buildBookmark({ bookId: 'psalms', chapter: index + 1, verse: 2 }),
  );
  await seedRecords(page, bookmarkCollection, bookmarks);
  await getButton(page, 'Library').click();
  await getButton(page, 'Bookmarks').click();
  const card = getButton(page, /^Psalm 35:2/);
  await scrollUntilVisible(page, card, 400);
  await card.click({ trial: true });
  const initialTop = await getTop(card);

  await card.click();
  await getButton(page, 'Next').waitFor();
  await getButton(page, 'Back').click();

  await expect.poll(() => getTop(card)).toBe(initialTop);
});
