import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { draftCollection, formCollection, responseCollection } from './schemas';

export const formsFeature: FeatureDefinition = {
  screens: {
    FormList: () => require('./screens/FormListScreen').FormListScreen,
    FormEditor: () => require('./screens/FormEditorScreen').FormEditorScreen,
    FormPreview: () => require('./screens/PreviewScreen').PreviewScreen,
    FormFill: () => require('./screens/FillScreen').FillScreen,
    FormResponses: () => require('./screens/ResponsesScreen').ResponsesScreen,
    FormResponse: () => require('./screens/ResponseScreen').ResponseScreen,
    FormResponseEditor: () =>
      require('./screens/ResponseEditorScreen').ResponseEditorScreen,
  },
  collections: [formCollection, responseCollection, draftCollection],
  tile: {
    icon: 'clipboard-outline',
    tone: 'work',
    getLabel: () => i18n.t('forms:title'),
    openTool: navigation => navigation.navigate('FormList'),
  },
  findSearchResults: (query, stores) =>
    require('./search').findForms(query, stores),
};
