export function createFakeHaptics() {
  const haptics = {
    impactCount: 0,
    triggerLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}
