import {BackHandler} from 'react-native';
import type {BackButton} from '../types';

export const deviceBackButton: BackButton = {
  addListener(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
