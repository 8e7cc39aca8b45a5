const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const PLATFORMS = ['ios', 'android'];
const PATH_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

/** Runs the tests that render React Native under the preset of `platform`. */
function createPlatformProject(platform) {
  // With the React Compiler enabled, render counts match a release build.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    // A file such as `backButton.android.test.tsx` runs on its own platform only.
    testPathIgnorePatterns: PLATFORMS.filter((name) => name !== platform).map((name) => `\\.${name}\\.test\\.tsx$`),
    clearMocks: true,
    transform: { [SOURCE_FILE_PATTERN]: ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...PATH_ALIAS,
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/renderRecorder.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatformTests.ts'],
  };
}

/** Runs without a React Native preset, which proves that the services and the store work in plain Node. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  moduleNameMapper: PATH_ALIAS,
};

module.exports = {
  projects: [nodeProject, ...PLATFORMS.map(createPlatformProject)],
  testTimeout: 120_000,
};
