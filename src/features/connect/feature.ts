import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { UnreadBadge } from './components/UnreadBadge';
import { ConnectTask } from './ConnectTask';
import { queuedMessageCollection } from './schemas';

export const connectFeature: FeatureDefinition = {
  screens: {
    Connect: () => require('./screens/ConnectScreen').ConnectScreen,
    ConnectInstructor: () =>
      require('./screens/InstructorScreen').InstructorScreen,
    ConnectThread: () => require('./screens/ThreadScreen').ThreadScreen,
  },
  collections: [queuedMessageCollection],
  tile: {
    icon: 'people-outline',
    tone: 'community',
    needsConnection: true,
    getLabel: () => i18n.t('connect:title'),
    openTool: navigation => navigation.navigate('Connect'),
    Badge: UnreadBadge,
  },
  BackgroundTask: ConnectTask,
};
