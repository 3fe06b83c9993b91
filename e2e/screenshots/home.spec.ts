import { captureScreenshot } from '../support/captureScreenshot';
import { getVisibleText, test } from '../support/fixtures';

test('home', async ({ page, context }) => {
  await captureScreenshot(page, 'home');

  await context.setOffline(true);
  await getVisibleText(page, 'Offline').waitFor();
  await captureScreenshot(page, 'home-offline');
});
