import type { FeatureDefinition } from '../featureDefinition';

export const connectFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
