import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from '../../../src/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('triggers a light impact without overriding the system setting', () => {
  createHaptics().triggerLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
