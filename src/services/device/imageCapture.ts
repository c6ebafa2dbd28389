import {captureRef} from 'react-native-view-shot';
import type {ImageCapture} from '../types';

export const deviceImageCapture: ImageCapture = {
  captureView: view =>
    captureRef(view, {
      format: 'png',
      // The library's temporary file can be in Android's external cache.
      result: 'base64',
      // The default iOS method captures a view taller than the screen as blank.
      useRenderInContext: true,
    }),
};
