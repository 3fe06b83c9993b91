import { readFile } from 'node:fs/promises';
import { buildItemsCsv } from '../../test/inventory';
import {
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  test,
} from '../support/fixtures';
import { chooseCsvFile } from '../support/inventory';
import { swipeRow } from '../support/swipeRow';

test.beforeEach(async ({ page }) => {
  await getButton(page, 'Inventory').click();
  await getButton(page, 'Import').click();
  await chooseCsvFile(page, buildItemsCsv(400));
  await getButton(page, 'Import 400 items').click();
});

test('keeps a sale made by swiping after a restart', async ({ page }) => {
  await getTextbox(page, 'Search items').fill('00399');
  await swipeRow(getButton(page, /^Product 399/));
  await getButton(page, 'Stock out').click();
  await getTextbox(page, 'Quantity').fill('4');
  await getButton(page, 'Record stock out').click();
  await getButton(page, 'Undo').waitFor();

  await openApp(page);
  await getButton(page, 'Inventory').click();

  await expect(getVisibleText(page, '₦9,990')).toBeVisible();
});

test('finds no change when an exported file is imported', async ({ page }) => {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'More options').click();
  await getButton(page, 'Export items as CSV').click();
  const download = await downloadPromise;

  await getButton(page, 'More options').click();
  await getButton(page, 'Import').click();
  await chooseCsvFile(page, await readFile(await download.path()));

  await expect(
    getVisibleText(page, 'Items that stay the same: 400'),
  ).toBeVisible();
});
