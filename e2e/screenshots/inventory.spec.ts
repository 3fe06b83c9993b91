import { mock } from 'node:test';
import { subDays } from 'date-fns/subDays';
import { getMoveKey } from '../../src/features/inventory/inventoryRepository';
import {
  itemCollection,
  moveCollection,
} from '../../src/features/inventory/schemas';
import { seedInventory } from '../../test/inventory';
import { readRecords } from '../../test/records';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getTextbox,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';
import { chooseCsvFile } from '../support/inventory';
import { swipeRow } from '../support/swipeRow';

const ITEMS = [
  ['Bar soap', 'SOP-01', 'bar', 600, 70, 12],
  ['Exercise book', 'BOK-60', '', 350, 95, 20],
  ['Matches', 'MAT-10', 'box', 50, 0, 10],
  ['Palm oil, 5 L', 'OIL-05', 'keg', 9500, 26, 6],
  ['Rice, 50 kg', 'RIC-50', 'bag', 78000, 4, 5],
  [
    'Tomato paste, double concentrate, easy-open 70 g',
    'TOM-70',
    'tin',
    250,
    180,
    48,
  ],
].map(([name, sku, unit, unitCost, qty, reorderLevel]) => ({
  name,
  sku,
  unit,
  unitCost,
  qty,
  reorderLevel,
}));
const DAILY_SALES = [8, 14, 11, 18, 7, 12, 21, 15, 10, 19, 16, 9, 22, 14];
const SUPPLIER_CSV = `Price list, January
Product;SKU;Cost;Qty;Supplier
Rice, 50 kg;RIC-50;₦81 000;10;Central Market
Sugar, 1 kg;00417;₦1 450,50;36;Central Market
Milk powder;00418;₦2 900;24;Central Market
Beans;00419;ask;12;Central Market
Salt;00420;₦300;2,5;Central Market`;

/** Stores ITEMS, with two weeks of sales and deliveries of the first. */
async function openStockedInventory(page) {
  const today = new Date();
  mock.timers.enable({
    apis: ['Date'],
    now: subDays(today, DAILY_SALES.length),
  });
  const { recordMove, itemId, listItems, services } =
    await seedInventory(ITEMS);
  for (const [dayIndex, qty] of DAILY_SALES.entries()) {
    mock.timers.setTime(
      subDays(today, DAILY_SALES.length - 1 - dayIndex).getTime(),
    );
    if (dayIndex % 3 === 1) {
      await recordMove(itemId, 'in', 32, 'Delivery');
    }
    await recordMove(itemId, 'out', qty);
  }
  mock.timers.reset();
  await seedRecords(page, itemCollection, listItems());
  await seedRecords(
    page,
    moveCollection,
    await readRecords(services, moveCollection),
    getMoveKey,
  );
  await getButton(page, 'Inventory').click();
  await getVisibleText(page, 'Bar soap').waitFor();
}

test('first item', async ({ page }) => {
  await getButton(page, 'Inventory').click();
  await getVisibleText(page, 'No items yet').waitFor();
  await captureScreenshot(page, 'inventory-empty');

  await getButton(page, 'Add item').click();
  await getTextbox(page, 'Name').fill('Rice, 50 kg');
  await getTextbox(page, 'Unit cost').fill('78,000');
  await captureScreenshot(page, 'inventory-new-item');
});

test('item list', async ({ page }) => {
  await openStockedInventory(page);
  await captureScreenshot(page, 'inventory-list');

  await swipeRow(getButton(page, /^Rice/));
  await getButton(page, 'Stock out').waitFor();
  await captureScreenshot(page, 'inventory-swipe');

  await getButton(page, 'Stock out').click();
  await getTextbox(page, 'Quantity').fill('5');
  await getButton(page, 'Record stock out').click();
  await getVisibleText(page, 'Only 4 in stock').waitFor();
  await captureScreenshot(page, 'inventory-stock-out-refused');
});

test('filters', async ({ page }) => {
  await openStockedInventory(page);
  await getTextbox(page, 'Search items').fill('yam');
  await getVisibleText(page, /^Nothing found/).waitFor();
  await captureScreenshot(page, 'inventory-no-results');

  await getButton(page, 'Clear search').click();
  await page.getByRole('radio', { name: /^Low stock/ }).click();
  await getButton(page, 'Add restock to-dos').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreenshot(page, 'inventory-low-stock');
});

test('menu', async ({ page }) => {
  await openStockedInventory(page);
  await getButton(page, 'More options').click();
  await getButton(page, 'Import').waitFor();
  await captureScreenshot(page, 'inventory-menu');

  await getButton(page, /^Currency/).click();
  await getVisibleText(page, 'Nigerian Naira').waitFor();
  await captureScreenshot(page, 'inventory-currency');
});

test('item', async ({ page }) => {
  await openStockedInventory(page);
  await getButton(page, /^Bar soap/).click();
  await getButton(page, 'Count').click();
  await getTextbox(page, 'Quantity on the shelf').fill('11');
  await captureScreenshot(page, 'inventory-count');

  await getButton(page, 'Record count').click();
  await getButton(page, 'Undo').click();
  await getVisibleText(page, 'Reversal').waitFor();
  await captureScreenshot(page, 'inventory-item');

  await getButton(page, /Delivery/)
    .first()
    .click();
  await getButton(page, 'Undo move').waitFor();
  await captureScreenshot(page, 'inventory-move');
});

test('item without moves', async ({ page }) => {
  await openStockedInventory(page);
  await getButton(page, /^Matches/).click();
  await getVisibleText(page, 'No stock moves yet').waitFor();
  await captureScreenshot(page, 'inventory-item-no-moves');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete item').waitFor();
  await captureScreenshot(page, 'inventory-item-delete');
});

test('import', async ({ page }) => {
  await openStockedInventory(page);
  await getButton(page, 'More options').click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Choose file').waitFor();
  await captureScreenshot(page, 'inventory-import');

  await chooseCsvFile(page, SUPPLIER_CSV);
  await getButton(page, 'Import 3 items').waitFor();
  await captureScreenshot(page, 'inventory-import-preview');
});

test('import problems', async ({ page }) => {
  await getButton(page, 'Inventory').click();
  await getButton(page, 'Import').click();
  await chooseCsvFile(page, Buffer.from('Name\nCafé', 'latin1'));
  await page.getByRole('alert').waitFor();
  await captureScreenshot(page, 'inventory-import-refused');

  await getTextbox(page, 'Or paste rows').fill(
    'Name\tUnit cost\nSugar\t1.500\nMilk powder\t2.900\nSalt\t300',
  );
  await getButton(page, 'Preview').click();
  await getVisibleText(page, /^Which number/).waitFor();
  await captureScreenshot(page, 'inventory-import-ambiguous');
});
