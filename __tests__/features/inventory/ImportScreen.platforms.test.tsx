import { screen } from '@testing-library/react-native';
import { itemCollection } from '../../../src/features/inventory/schemas';
import { buildItemsCsv } from '../../../test/inventory';
import { renderInventory } from '../../../test/inventorySteps';
import { readRecords } from '../../../test/records';
import { fillField, pressButton, restartApp } from '../../../test/renderApp';

async function previewFile(content) {
  const app = await renderInventory();
  app.services.documentPicker.queueDocument('stock.csv', content);
  await pressButton('Import');
  await pressButton('Choose file');
  return app;
}

test('imports 400 items from a file', async () => {
  await previewFile(buildItemsCsv(400));

  await pressButton('Import 400 items');

  expect(screen.getByText('All · 400')).toBeOnTheScreen();
  expect(screen.getByText('$10,000')).toBeOnTheScreen();
});

test('stores nothing when the app restarts during the preview', async () => {
  const { services } = await previewFile(buildItemsCsv(2));

  await restartApp(services);

  expect(await readRecords(services, itemCollection)).toEqual([]);
});

test('imports the remaining rows once after a write fails part-way', async () => {
  const { services } = await previewFile(buildItemsCsv(400));
  services.storage.failNthWrite(2);
  await pressButton('Import 400 items');

  await pressButton(/^Import \d+ items/);

  expect(await readRecords(services, itemCollection)).toHaveLength(400);
});

test('shows a rejected row with its number and reason', async () => {
  await previewFile('Name,Qty\nRice,4\nBeans,many');

  expect(screen.getByText('Qty “many”: Enter a number')).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
});

test('reads an ambiguous number as the user chooses', async () => {
  const { services, user } = await previewFile('Name;Cost\nRice;1.500');

  await user.press(screen.getByRole('radio', { name: '1500' }));
  await pressButton('Import 1 item');

  expect(await readRecords(services, itemCollection)).toMatchObject([
    { unitCost: 1500 },
  ]);
});

test('says how to save a file that is not UTF-8', async () => {
  await previewFile(Buffer.from('Name\nCafé', 'latin1'));

  expect(screen.getByText(/choose “CSV UTF-8”/)).toBeOnTheScreen();
});

test('records a count from pasted rows when the user asks to update quantities', async () => {
  const { user } = await renderInventory([{ sku: 'R1', qty: 3 }]);
  await pressButton('More options');
  await pressButton('Import');
  await fillField('Or paste rows', 'SKU\tQty\nR1\t10');
  await pressButton('Preview');

  await user.press(
    screen.getByRole('switch', { name: 'Update quantities too' }),
  );
  await pressButton('Import 1 item');
  await pressButton(/^Rice/);

  expect(screen.getByRole('button', { name: /Balance 10/ })).toHaveTextContent(
    /Count.*\+7/,
  );
});

test('asks before Back discards pasted rows', async () => {
  await renderInventory();
  await pressButton('Import');
  await fillField('Or paste rows', 'Name\nRice');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
