import { captureScreenshot } from '../support/captureScreenshot';
import { openAppWithData } from '../support/everyTool';
import {
  getButton,
  getTextbox,
  getVisibleText,
  test,
} from '../support/fixtures';

test('home', async ({ page, context }) => {
  await captureScreenshot(page, 'home-first-use');

  await openAppWithData(page, 1);
  await getButton(page, /^Continue/).waitFor();
  await captureScreenshot(page, 'home');

  await context.setOffline(true);
  await getVisibleText(page, 'Offline').waitFor();
  await captureScreenshot(page, 'home-offline');
});

test('search', async ({ page }) => {
  await openAppWithData(page, 6);
  await getButton(page, 'Search').click();
  await captureScreenshot(page, 'search-empty');

  await getTextbox(page, 'Search Mynah').fill('rice');
  await getVisibleText(page, 'Rice farming quiz').waitFor();
  await captureScreenshot(page, 'search-results');

  await getTextbox(page, 'Search Mynah').fill('xylophone');
  await getVisibleText(page, /^Nothing found/).waitFor();
  await captureScreenshot(page, 'search-no-results');
});

test('the states that every tool shares', async ({ page }) => {
  await page.evaluate(() => {
    const readResult = new Promise(
      (_resolve, reject) => (window.failRead = reject),
    );
    window.previewControls.services.storage.openDatabase = () => ({
      getAllKeys: () => readResult,
    });
  });
  await getButton(page, 'To-Do').click();
  await captureScreenshot(page, 'state-loading');

  await page.evaluate(() => window.failRead());
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'state-load-failed');
});
