import type { FeatureDefinition } from '../featureDefinition';

export const webToPdfFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
