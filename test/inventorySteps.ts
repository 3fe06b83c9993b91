import { createFakeServices } from './fakes/fakeServices';
import { seedInventory } from './inventory';
import { fillField, pressButton, renderTool } from './renderApp';

/** Opens Inventory with an item for each of `overrides`. */
export async function renderInventory(overrides = []) {
  const services = createFakeServices();
  await seedInventory(overrides, services);
  return renderTool('Inventory', services);
}

/** Opens the screen of an item named Rice. */
export async function renderItemScreen(overrides = {}) {
  const app = await renderInventory([overrides]);
  await pressButton(/^Rice/);
  return app;
}

export async function recordStockOut(quantityText: string) {
  await pressButton('Stock out');
  await fillField('Quantity', quantityText);
  await pressButton('Record stock out');
}
