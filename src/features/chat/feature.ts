import type { FeatureDefinition } from '../featureDefinition';
import { messageCollection, threadCollection } from './schemas';

export const chatFeature: FeatureDefinition = {
  // The Chat route spans features, so it is assembled in src/screens/chat.
  screens: {},
  collections: [threadCollection, messageCollection],
};
