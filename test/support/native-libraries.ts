import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Native has this, but its Jest preset does not.
global.requestIdleCallback = (callback) => setImmediate(callback);
global.cancelIdleCallback = (handle) => clearImmediate(handle);
