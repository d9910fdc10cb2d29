process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
];

/** Screen and adapter tests run once under each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests,dev}/**/*.test.tsx', '<rootDir>/src/platform/adapters/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup/nativeLibraries.ts', '<rootDir>/tests/setup/consoleGuard.ts'],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker that has rendered the whole app many times can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/setup/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/{src,tests,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/adapters/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
