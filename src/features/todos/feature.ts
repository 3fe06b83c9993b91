import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { todoCollection } from './schemas';

export const todosFeature: FeatureDefinition = {
  screens: { Todos: () => require('./screens/TodosScreen').TodosScreen },
  collections: [todoCollection],
  tile: {
    icon: 'checkbox-outline',
    tone: 'work',
    getLabel: () => i18n.t('todos:title'),
    openTool: navigation => navigation.navigate('Todos'),
  },
  findSearchResults: (query, stores) =>
    require('./todoSearch').findSearchResults(query, stores),
};
