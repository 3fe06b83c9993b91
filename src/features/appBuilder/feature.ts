import type { FeatureDefinition } from '../featureDefinition';

export const appBuilderFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
