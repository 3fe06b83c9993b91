import type { Locator } from '@playwright/test';
import { lessonProgressCollection } from '../../src/features/courses/schemas';
import { buildProgress, getProgressKey } from '../../test/coursesRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getVisibleText,
  openApp,
  seedRecords,
  test,
} from '../support/fixtures';

function scrollToCenter(locator: Locator) {
  return locator
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

async function restartWithProgress(page, records) {
  await seedRecords(page, lessonProgressCollection, records, getProgressKey);
  await openApp(page);
}

test('first course', async ({ page }) => {
  await getButton(page, 'Courses').click();
  await getVisibleText(page, 'Computer science').waitFor();
  await captureScreenshot(page, 'courses-list');

  await getButton(page, /^Programming with Python/).click();
  await getButton(page, 'Start course').waitFor();
  await captureScreenshot(page, 'courses-course-new');

  await getButton(page, /Repeating work with loops/).click();
  await scrollToCenter(getButton(page, 'Copy code').nth(3));
  await captureScreenshot(page, 'courses-lesson-code');

  await scrollToCenter(getButton(page, 'Show the answer'));
  await captureScreenshot(page, 'courses-lesson-exercise');

  await getButton(page, 'Show the answer').click();
  await scrollToCenter(getVisibleText(page, '1750'));
  await captureScreenshot(page, 'courses-lesson-answer');
});

test('course in progress', async ({ page }) => {
  await restartWithProgress(page, [
    ...buildProgress('programming-with-python', [1, 2, 3, 4, 5, 6, 7, 8]),
    ...buildProgress('bookkeeping-basics', [1, 2, 3]),
  ]);
  await getButton(page, /^Continue/).waitFor();
  await captureScreenshot(page, 'courses-home');

  await getButton(page, 'Courses').click();
  await getVisibleText(page, 'Finished').waitFor();
  await captureScreenshot(page, 'courses-list-progress');

  await getButton(page, /^Bookkeeping basics/).click();
  await getButton(page, 'Continue with lesson 4').click();
  await getButton(page, 'Mark done').waitFor();
  await captureScreenshot(page, 'courses-lesson');

  await scrollToCenter(getVisibleText(page, 'Receiving a loan'));
  await captureScreenshot(page, 'courses-lesson-list');

  await scrollToCenter(getVisibleText(page, 'Stall rent'));
  await captureScreenshot(page, 'courses-lesson-table');

  await getButton(page, 'Take the quiz').click();
  await getButton(page, 'Next').waitFor();
  await captureScreenshot(page, 'courses-quiz');

  for (const buttonName of ['Next', 'Next', 'Next', 'Next', 'Finish']) {
    await page.getByRole('radio').first().click();
    await getButton(page, buttonName).click();
  }
  await getButton(page, 'Submit').click();
  await getButton(page, 'Back to lesson').click();
  await getButton(page, 'Mark done').click();
  await scrollToCenter(getButton(page, 'Mark not done'));
  await captureScreenshot(page, 'courses-lesson-done');

  await getButton(page, 'All lessons').click();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'courses-course-progress');
});

test('finished course', async ({ page }) => {
  await restartWithProgress(
    page,
    buildProgress('how-computers-and-the-internet-work', [1, 2, 3, 4, 5, 6, 7]),
  );
  await getButton(page, /^Continue/).click();
  await getButton(page, 'Mark done').click();
  await getVisibleText(page, 'Course finished').waitFor();
  await captureScreenshot(page, 'courses-finished');

  await getButton(page, 'All courses').click();
  await getButton(page, /^How computers/).click();
  await getButton(page, 'See your summary').waitFor();
  await captureScreenshot(page, 'courses-course-finished');
});

test('search and text size', async ({ page }) => {
  await getButton(page, 'Search').click();
  await page.getByLabel('Search Mynah').fill('action verb');
  await getButton(page, /Action verb:/).waitFor();
  await captureScreenshot(page, 'courses-search');

  await getButton(page, /Action verb:/).click();
  await scrollToCenter(getVisibleText(page, 'Helped at a school'));
  await captureScreenshot(page, 'courses-lesson-prose-table');

  await getButton(page, 'Text size').click();
  for (const fontSize of ['20', '22', '24', '26', '28', '30']) {
    await getButton(page, 'Larger text').click();
    await getVisibleText(page, fontSize).waitFor();
  }
  await captureScreenshot(page, 'courses-lesson-text-size');
});

test('quotation', async ({ page }) => {
  await restartWithProgress(
    page,
    buildProgress('selling-online-with-a-phone', [4]),
  );
  await getButton(page, /^Continue/).click();
  await scrollToCenter(getVisibleText(page, /I have twins/));
  await captureScreenshot(page, 'courses-lesson-quotation');
});
