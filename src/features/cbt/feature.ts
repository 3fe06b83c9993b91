import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import {
  attemptCollection,
  examLockCollection,
  questionCollection,
  sessionCollection,
  snapshotCollection,
  testCollection,
} from './schemas';

export const cbtFeature: FeatureDefinition = {
  screens: {
    CbtTests: () => require('./screens/TestListScreen').TestListScreen,
    CbtTest: () => require('./screens/TestScreen').TestScreen,
    CbtQuestion: () => require('./screens/QuestionScreen').QuestionScreen,
    CbtImport: () => require('./screens/ImportScreen').ImportScreen,
    CbtSession: () => require('./screens/SessionScreen').SessionScreen,
    CbtScore: () => require('./screens/ScoreScreen').ScoreScreen,
    CbtResults: () => require('./screens/ResultsScreen').ResultsScreen,
  },
  collections: [
    testCollection,
    questionCollection,
    snapshotCollection,
    sessionCollection,
    attemptCollection,
    examLockCollection,
  ],
  tile: {
    icon: 'timer-outline',
    tone: 'learning',
    getLabel: () => i18n.t('cbt:title'),
    openTool: navigation => navigation.navigate('CbtTests'),
  },
  findSearchResults: (query, stores) =>
    require('./search').findTests(query, stores),
};
