import type { FeatureDefinition } from '../featureDefinition';
import { messageCollection, threadCollection } from './schemas';

export const chatFeature: FeatureDefinition = {
  screens: { Chat: () => require('./screens/ChatScreen').ChatScreen },
  collections: [threadCollection, messageCollection],
};
