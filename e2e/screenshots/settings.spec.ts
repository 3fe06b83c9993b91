import { captureScreenshot } from '../support/captureScreenshot';
import { getButton, test } from '../support/fixtures';

test('settings', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await captureScreenshot(page, 'settings');

  await getButton(page, /^Theme/).click();
  await captureScreenshot(page, 'settings-theme');
});
