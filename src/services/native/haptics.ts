import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

export function createHaptics(): Haptics {
  return { triggerLightImpact: () => trigger('impactLight') };
}
