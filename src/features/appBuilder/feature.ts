import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { appCollection } from './schemas';

export const appBuilderFeature: FeatureDefinition = {
  screens: {
    AppList: () => require('./screens/AppListScreen').AppListScreen,
    AppEditor: () => require('./screens/AppEditorScreen').AppEditorScreen,
  },
  collections: [appCollection],
  tile: {
    icon: 'phone-portrait-outline',
    tone: 'work',
    getLabel: () => i18n.t('appBuilder:title'),
    openTool: navigation => navigation.navigate('AppList'),
  },
};
