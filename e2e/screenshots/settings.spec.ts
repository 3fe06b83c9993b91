import { captureScreenshot } from '../support/captureScreenshot';
import { openAppWithData } from '../support/everyTool';
import {
  getButton,
  getTextbox,
  getVisibleText,
  test,
} from '../support/fixtures';

test('settings', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await captureScreenshot(page, 'settings');

  await getButton(page, /^Theme/).click();
  await captureScreenshot(page, 'settings-theme');

  await getButton(page, 'Close').click();
  await getButton(page, /^Language/).click();
  await captureScreenshot(page, 'settings-language');

  await getButton(page, 'Close').click();
  await getButton(page, /^About/).click();
  await captureScreenshot(page, 'settings-about');

  await getButton(page, 'Credits and licences').click();
  await captureScreenshot(page, 'settings-licences');

  await getButton(page, /^Tanzil/).click();
  await captureScreenshot(page, 'settings-licence');
});

test('backup and clearing', async ({ page }) => {
  await openAppWithData(page, 12);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Clear local data').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Back up first/).click();
  const backupPath = await (await download).path();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await captureScreenshot(page, 'settings-clear');

  await getButton(page, 'Clear everything').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Backup/).click();
  await getVisibleText(page, 'Local data cleared').waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'settings-backup');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore').click();
  await (await fileChooser).setFiles(backupPath);
  await getButton(page, 'Replace').waitFor();
  await captureScreenshot(page, 'settings-restore');

  await getButton(page, 'Replace').click();
  await getButton(page, /^Continue/).waitFor();
  await captureScreenshot(page, 'settings-restored');
});
