import { chatFeature } from './chat/feature';
import type { FeatureDefinition } from './featureDefinition';

/** Every feature, in the order of the tiles on Home. */
export const FEATURES: FeatureDefinition[] = [chatFeature];
