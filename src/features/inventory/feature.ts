import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { itemCollection, moveCollection } from './schemas';

export const inventoryFeature: FeatureDefinition = {
  screens: {
    Inventory: () => require('./screens/InventoryScreen').InventoryScreen,
    InventoryItem: () => require('./screens/ItemScreen').ItemScreen,
    InventoryImport: () => require('./screens/ImportScreen').ImportScreen,
    InventoryImportPreview: () =>
      require('./screens/ImportPreviewScreen').ImportPreviewScreen,
  },
  collections: [itemCollection, moveCollection],
  tile: {
    icon: 'cube-outline',
    tone: 'work',
    getLabel: () => i18n.t('inventory:title'),
    openTool: navigation => navigation.navigate('Inventory'),
  },
  findSearchResults: (query, stores) =>
    require('./itemSearch').findSearchResults(query, stores),
};
