import type { FeatureDefinition } from '../featureDefinition';

export const inventoryFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
