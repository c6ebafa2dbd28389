import type {BackButton} from 'services/types';
import {urlParameters} from '../urlParameters';

let listeners: (() => void)[] = [];

// Capturing, because react-native-web stops key events at a text input.
addEventListener(
  'keydown',
  event => {
    if (event.key === 'Escape') {
      listeners.at(-1)?.();
    }
  },
  {capture: true},
);

/** The Escape key stands in for Android's back button. */
export const browserBackButton: BackButton = {
  addListener(onPress) {
    if (urlParameters.has('fail', 'dialog')) {
      throw new Error('addListener failed because of ?fail=dialog');
    }
    listeners.push(onPress);
    return () => {
      listeners = listeners.filter(listener => listener !== onPress);
    };
  },
};
