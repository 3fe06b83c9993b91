import type { FeatureDefinition } from '../featureDefinition';

export const libraryFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
