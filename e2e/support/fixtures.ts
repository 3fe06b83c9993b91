import { test as baseTest, expect, type Page } from '@playwright/test';
import { createWrite, type Collection } from '../../src/storage/collection';

// The tests themselves cause refused requests and turn on reduced motion.
const IGNORED_MESSAGE_PATTERN =
  /Failed to load resource|WebSocket connection|Reduced motion setting/;

/** Starts on Home, and fails when the page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(String(error.stack)));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !IGNORED_MESSAGE_PATTERN.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });
    await openApp(page);
    await runTest(page);
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };

/** Starts or restarts the app and waits for Home. */
export async function openApp(page: Page) {
  await page.goto('/');
  await getButton(page, 'Chat with Mynah').waitFor();
  // A phone has its fonts installed, so they must not depend on the connection.
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens beneath the open one, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Stores `records`. Call it before their feature first opens. */
export function seedRecords<Value>(
  page: Page,
  collection: Collection<Value>,
  records: Value[],
  getKey = record => record.id,
) {
  return page.evaluate(
    writes => window.previewControls.seedRecords(writes),
    records.map(record => createWrite(collection, getKey(record), record)),
  );
}
