import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The static entry has the same glyphs and skips the asynchronous font load.
jest.mock('@react-native-vector-icons/feather', () =>
  jest.requireActual('@react-native-vector-icons/feather/static'),
);

setUpTests();
