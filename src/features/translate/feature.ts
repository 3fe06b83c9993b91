import type { FeatureDefinition } from '../featureDefinition';

export const translateFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
