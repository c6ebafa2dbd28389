import {trigger} from 'react-native-haptic-feedback';
import {deviceHaptics} from 'services/device/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test('plays a light impact that respects the system setting', () => {
  deviceHaptics.playImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
