import { bookmarkCollection } from '../../src/features/library/schemas';
import { buildBookmark } from '../../test/libraryRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import { getButton, getTextbox, seedRecords, test } from '../support/fixtures';
import { openSearchResult, selectTab } from '../support/library';

test('library: Bible', async ({ page }) => {
  await getButton(page, 'Library').click();
  await getButton(page, /^Genesis/).waitFor();
  await captureScreenshot(page, 'library-bible');

  await page.getByRole('radio', { name: 'New Testament' }).click();
  await getButton(page, /^John/).click();
  await getButton(page, 'Chapter 3').click();
  await captureScreenshot(page, 'library-bible-reader');

  await page.getByText('Jesus answered him').first().click();
  await captureScreenshot(page, 'library-verse-actions');

  await getButton(page, 'Add a note').click();
  await getTextbox(page, 'Note').fill('Read at the youth meeting on Sunday');
  await captureScreenshot(page, 'library-note');

  await getButton(page, 'Save').click();
  await getButton(page, 'Reading options').click();
  await page.getByRole('radio', { name: 'King James' }).click();
  await captureScreenshot(page, 'library-reader-options');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await captureScreenshot(page, 'library-chapters');

  await getButton(page, 'Back').click();
  await captureScreenshot(page, 'library-continue');
});

test('library: Qur’an', async ({ page }) => {
  await getButton(page, 'Library').click();
  await selectTab(page, 'Qur’an');
  await captureScreenshot(page, 'library-quran');

  await getButton(page, /Al-Baqara/).click();
  await captureScreenshot(page, 'library-quran-reader');

  await getButton(page, 'Reading options').click();
  await page.getByRole('switch').click();
  await getButton(page, 'Close').click();
  await captureScreenshot(page, 'library-quran-arabic');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Juz' }).click();
  await captureScreenshot(page, 'library-quran-juz');
});

test('library: stories and speeches', async ({ page }) => {
  await getButton(page, 'Library').click();
  await selectTab(page, 'Speeches');
  await captureScreenshot(page, 'library-speeches');

  await getButton(page, /^Ten Minutes/).click();
  await captureScreenshot(page, 'library-speech-reader');

  await getButton(page, 'Back').click();
  await selectTab(page, 'Stories');
  await captureScreenshot(page, 'library-stories');

  await getButton(page, /^Folk Tales of Africa/).click();
  await captureScreenshot(page, 'library-story-contents');

  await getButton(page, 'Start reading').click();
  await captureScreenshot(page, 'library-story-reader');
});

test('library: search', async ({ page }) => {
  await getButton(page, 'Library').click();
  await getButton(page, 'Search').click();
  await captureScreenshot(page, 'library-search');

  await getButton(page, '“love one another”').click();
  await page.getByText(/\d+ results/).waitFor();
  await captureScreenshot(page, 'library-search-results');

  await page.getByRole('textbox').fill('telephone');
  await page.getByText(/Nothing found/).waitFor();
  await captureScreenshot(page, 'library-search-empty');

  await openSearchResult(page, 'ps 119:105', 'Psalm 119:105');
  await captureScreenshot(page, 'library-reader-at-verse');

  await getButton(page, 'Back').click();
  await captureScreenshot(page, 'library-search-reference');

  await page.getByRole('radio', { name: 'Qur’an' }).click();
  await page.getByRole('textbox').fill('قبور');
  await page.getByText(/\d+ results/).waitFor();
  await captureScreenshot(page, 'library-search-arabic');
});

test('library: bookmarks', async ({ page }) => {
  await seedRecords(page, bookmarkCollection, [
    buildBookmark(
      { bookId: 'john', chapter: 3, verse: 16 },
      'Memory verse for Sunday',
    ),
    buildBookmark({ bookId: 'quran', chapter: 2, verse: 255 }),
    buildBookmark({ bookId: 'african-tales', chapter: 2 }, 'For Primary 4'),
    buildBookmark({ bookId: 'psalms', chapter: 23 }),
  ]);
  await getButton(page, 'Library').click();
  await getButton(page, 'Bookmarks').click();
  await captureScreenshot(page, 'library-bookmarks');

  await page.getByRole('radio', { name: 'Speeches' }).click();
  await captureScreenshot(page, 'library-bookmarks-empty');
});
