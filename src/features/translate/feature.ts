import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { draftCollection, translationLogCollection } from './schemas';

export const translateFeature: FeatureDefinition = {
  screens: {
    Translate: () => require('./screens/TranslateScreen').TranslateScreen,
    TranslateHistory: () => require('./screens/HistoryScreen').HistoryScreen,
  },
  collections: [translationLogCollection, draftCollection],
  tile: {
    icon: 'language-outline',
    tone: 'learning',
    needsConnection: true,
    getLabel: () => i18n.t('translate:title'),
    openTool: navigation => navigation.navigate('Translate'),
  },
};
