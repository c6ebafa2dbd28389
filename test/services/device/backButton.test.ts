import {BackHandler} from 'react-native';
import {deviceBackButton} from 'services/device/backButton';

const subscription = {remove: jest.fn()};
const addEventListenerSpy = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue(subscription);

test('a listener consumes the press', () => {
  const onPress = jest.fn();
  deviceBackButton.addListener(onPress);
  const [, handlePress] = addEventListenerSpy.mock.calls[0];

  const isConsumed = handlePress();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test('the returned function removes the listener', () => {
  const removeListener = deviceBackButton.addListener(jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
