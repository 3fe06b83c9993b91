import type { FeatureDefinition } from '../featureDefinition';

export const formsFeature: FeatureDefinition = { screens: {}, collections: [] };
