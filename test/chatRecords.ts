export const SHOP_ITEMS = [
  {
    name: 'Rice, 50 kg',
    sku: 'RIC-50',
    unit: 'bag',
    qty: 20,
    reorderLevel: 5,
    unitCost: 78000,
  },
  { name: 'Palm oil', unit: 'keg', qty: 26, reorderLevel: 6, unitCost: 9500 },
  {
    name: 'Groundnut oil',
    unit: 'bottle',
    qty: 4,
    reorderLevel: 6,
    unitCost: 3200,
  },
  { name: 'Bar soap', unit: 'bar', qty: 70, reorderLevel: 12, unitCost: 600 },
  { name: 'Exercise book', qty: 95, reorderLevel: 20, unitCost: 350 },
  { name: 'Soup', unit: 'tin', qty: 9, reorderLevel: 2, unitCost: 900 },
  { name: 'Matches', unit: 'box', qty: 0, reorderLevel: 10, unitCost: 50 },
];
export const OPEN_TODOS = [
  { title: 'Pay rent', due: '2027-01-05' },
  { title: 'Call the supplier', due: '2027-01-04' },
  { title: 'Call mum', due: '2027-01-06' },
];
