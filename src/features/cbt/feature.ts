import type { FeatureDefinition } from '../featureDefinition';

export const cbtFeature: FeatureDefinition = { screens: {}, collections: [] };
