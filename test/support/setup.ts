import fc from 'fast-check';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Native defines `self`, which joi's browser build requires.
Object.assign(globalThis, {self: globalThis});

setUpTests();
fc.configureGlobal({seed: 20270108});
