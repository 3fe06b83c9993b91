import type { FeatureDefinition } from '../featureDefinition';

export const coursesFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
