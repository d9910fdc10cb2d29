import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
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
// The test renderer has no native view tags, and a sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// Reanimated does not implement `scrollTo` under Jest, and reads the reduced-motion setting only on import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
  useReducedMotion: jest.fn(() => false),
}));
// The preset's mock of a native view lacks the commands that start an Android ripple.
Object.assign(jest.requireMock('react-native/Libraries/Components/View/ViewNativeComponent'), {
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
});

setUpTests();

// React Native loads its modules on first use, which can exceed the default timeout of a findBy query.
configure({ asyncUtilTimeout: 10_000 });

// Unmounting schedules animation frames, which must run before Jest tears down the environment.
afterAll(async () => {
  jest.useRealTimers();
  await new Promise((resolve) => requestAnimationFrame(resolve));
});
