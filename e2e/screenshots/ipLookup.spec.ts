import { captureScreenshot } from '../support/captureScreenshot';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { lookUpAddress } from '../support/ipLookup';

test('looking up addresses', async ({ page }) => {
  await getButton(page, /^IP Lookup/).click();
  await getButton(page, 'Look up').waitFor();
  await captureScreenshot(page, 'ip-first-use');

  await lookUpAddress(page, '102.89.23.4');
  await getVisibleText(page, 'IPv4').waitFor();
  await captureScreenshot(page, 'ip-result');

  await lookUpAddress(page, '3a0f:f5c0:1234:5678:9abc:def0:1234:5678');
  await getVisibleText(page, 'IPv6').waitFor();
  await page.getByRole('link').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'ip-unknown-fields');

  await lookUpAddress(page, '192.168.1.1');
  await captureScreenshot(page, 'ip-private');

  await page.context().setOffline(true);
  await lookUpAddress(page, '010.0.0.1');
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'ip-invalid-offline');
});
