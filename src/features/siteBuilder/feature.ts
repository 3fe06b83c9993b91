import type { FeatureDefinition } from '../featureDefinition';

export const siteBuilderFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
