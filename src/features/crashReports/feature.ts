import type { FeatureDefinition } from '../featureDefinition';

export const crashReportsFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
