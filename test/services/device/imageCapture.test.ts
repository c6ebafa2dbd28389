import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {deviceImageCapture} from 'services/device/imageCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

test('captures a base64 PNG with the method that supports tall iOS views', async () => {
  const view = {} as View;

  await deviceImageCapture.captureView(view);

  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
});
