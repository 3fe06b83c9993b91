import type { FeatureDefinition } from '../featureDefinition';

export const backupFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
