import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { ForumTask } from './ForumTask';
import { queuedPostCollection } from './schemas';

export const forumFeature: FeatureDefinition = {
  screens: {
    Forum: () => require('./screens/ForumScreen').ForumScreen,
    ForumImage: () => require('./screens/ImageScreen').ImageScreen,
    ForumNewTopic: () => require('./screens/NewTopicScreen').NewTopicScreen,
    ForumTopic: () => require('./screens/TopicScreen').TopicScreen,
  },
  collections: [queuedPostCollection],
  tile: {
    icon: 'chatbubbles-outline',
    tone: 'community',
    needsConnection: true,
    getLabel: () => i18n.t('forum:title'),
    openTool: navigation => navigation.navigate('Forum'),
  },
  BackgroundTask: ForumTask,
};
