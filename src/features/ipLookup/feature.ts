import type { FeatureDefinition } from '../featureDefinition';

export const ipLookupFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
