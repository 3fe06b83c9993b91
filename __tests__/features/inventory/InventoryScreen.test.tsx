import { fireEvent, screen } from '@testing-library/react-native';
import { itemCollection } from '../../../src/features/inventory/schemas';
import { todoCollection } from '../../../src/features/todos/schemas';
import {
  recordStockOut,
  renderInventory,
  renderItemScreen,
} from '../../../test/inventorySteps';
import { readRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  restartApp,
  runAccessibilityAction,
} from '../../../test/renderApp';

async function addItem(fields) {
  await pressButton('Add item');
  for (const [label, text] of Object.entries(fields)) {
    await fillField(label, text);
  }
  await pressButton('Save');
}

function getQuantityElement() {
  return screen.getByTestId('item-quantity', { includeHiddenElements: true });
}

describe('list', () => {
  test('shows the exact value of a new item', async () => {
    await renderInventory();

    await addItem({ Name: 'Sweet', 'Opening stock': '3', 'Unit cost': '0,10' });

    expect(screen.getByText('$0.30')).toBeOnTheScreen();
  });

  test('names the item that already has a typed SKU', async () => {
    await renderInventory([{ sku: 'RIC-50' }]);

    await addItem({ Name: 'Beans', SKU: ' ric-50 ' });

    expect(screen.getByText('“Rice” already has this SKU')).toBeOnTheScreen();
  });

  test('lists only items at or below their reorder level under Low stock', async () => {
    const { user } = await renderInventory([
      { name: 'Rice', qty: 4, reorderLevel: 5 },
      { name: 'Beans', qty: 6, reorderLevel: 5 },
    ]);

    await user.press(screen.getByRole('radio', { name: 'Low stock · 1' }));

    expect(screen.getByText('Rice')).toBeOnTheScreen();
    expect(screen.queryByText('Beans')).not.toBeOnTheScreen();
  });

  test('lists only the items that match the search', async () => {
    await renderInventory([{ name: 'Rice' }, { name: 'Café' }]);

    await fillField('Search items', 'cafe');

    expect(screen.getByText('Café')).toBeOnTheScreen();
    expect(screen.queryByText('Rice')).not.toBeOnTheScreen();
  });

  test('records a sale from the swipe action', async () => {
    await renderInventory([{ qty: 3 }]);

    await runAccessibilityAction(
      screen.getByRole('button', { name: /^Rice/ }),
      'Stock out',
    );
    await fillField('Quantity', '2');
    await pressButton('Record stock out');

    expect(screen.getByText('Rice: 2 out, 1 left')).toBeOnTheScreen();
  });

  test('adds a restock to-do for each low-stock item', async () => {
    const { services, user } = await renderInventory([
      { name: 'Rice', reorderLevel: 5 },
      { name: 'Beans' },
    ]);
    await user.press(screen.getByRole('radio', { name: 'Low stock · 1' }));

    await pressButton('Add restock to-dos');

    expect(await readRecords(services, todoCollection)).toMatchObject([
      { title: 'Restock Rice' },
    ]);
  });

  test('keeps the currency when the region of the phone changes', async () => {
    const { services } = await renderInventory([{ qty: 3, unitCost: 10 }]);
    services.locale.currencyCode = 'EUR';

    await restartApp(services);
    await pressButton('Inventory');

    expect(screen.getByText('$30')).toBeOnTheScreen();
  });

  test('shows amounts in the chosen currency', async () => {
    const { user } = await renderInventory([{ qty: 3, unitCost: 10 }]);
    await pressButton('More options');
    await pressButton(/^Currency/);
    await fillField('Search', 'naira');

    await user.press(screen.getByRole('radio', { name: /Nigerian Naira/ }));

    expect(await screen.findByText('₦30')).toBeOnTheScreen();
  });
});

describe('item', () => {
  test.each([
    ['5', 'Only 3 in stock'],
    ['0', 'Enter 1 or more'],
    ['-1', 'This can’t be below 0'],
    ['1.5', 'Use a whole number'],
    ['1.000', 'Use a whole number'],
    ['', 'Enter a number'],
  ])(
    'refuses a stock-out of %j and keeps the quantity at 3',
    async (quantityText, expectedMessage) => {
      const { services } = await renderItemScreen({ qty: 3 });

      await recordStockOut(quantityText);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(await readRecords(services, itemCollection)).toMatchObject([
        { qty: 3 },
      ]);
    },
  );

  test('shows the running balance after a stock-in', async () => {
    await renderItemScreen({ qty: 3 });
    await pressButton('Stock in');
    await fillField('Quantity', '1,500');

    await pressButton('Record stock in');

    expect(screen.getByText('Balance 1,503')).toBeOnTheScreen();
  });

  test('sets the quantity to a count', async () => {
    await renderItemScreen({ qty: 3 });
    await pressButton('Count');
    await fillField('Quantity on the shelf', '0');

    await pressButton('Record count');

    expect(getQuantityElement()).toHaveTextContent('0');
  });

  test('records one move for a double tap', async () => {
    await renderItemScreen({ qty: 3 });
    await pressButton('Stock out');
    await fillField('Quantity', '1');
    const button = screen.getByRole('button', { name: 'Record stock out' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(getQuantityElement()).toHaveTextContent('2');
  });

  test('restores the quantity on Undo', async () => {
    await renderItemScreen({ qty: 3 });
    await recordStockOut('2');

    await pressButton('Undo');

    expect(getQuantityElement()).toHaveTextContent('3');
  });

  test('undoes an earlier move from its row after a restart', async () => {
    const { services } = await renderItemScreen({ qty: 3 });
    await recordStockOut('2');
    await restartApp(services);
    await pressButton('Inventory');
    await pressButton(/^Rice/);

    await pressButton(/Balance 1/);
    await pressButton('Undo move');

    expect(getQuantityElement()).toHaveTextContent('3');
  });

  test('keeps the typed quantity and the stock when the write fails', async () => {
    const { services } = await renderItemScreen({ qty: 3 });
    services.storage.failNextWrite();

    await recordStockOut('2');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
    expect(getQuantityElement()).toHaveTextContent('3');
  });

  test('keeps the quantity and SKU when the cost is edited', async () => {
    const { services } = await renderItemScreen({ qty: 3, sku: 'R1' });
    await pressButton('Edit');
    await fillField('Unit cost', '1,500.50');

    await pressButton('Save');

    expect(await readRecords(services, itemCollection)).toMatchObject([
      { qty: 3, sku: 'R1', unitCost: 1500.5 },
    ]);
  });

  test('deletes the item after confirmation', async () => {
    await renderItemScreen();

    await pressButton('Delete');
    await pressButton('Delete item');

    expect(screen.getByText('No items yet')).toBeOnTheScreen();
  });
});
