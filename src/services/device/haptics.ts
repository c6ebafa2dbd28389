import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types';

export const deviceHaptics: Haptics = {
  playImpact: () =>
    trigger('impactLight', {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    }),
};
