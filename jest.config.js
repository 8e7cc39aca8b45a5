const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const PATH_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

/** Runs the tests that render React Native under the preset of `platform`. */
function createPlatformProject(platform) {
  // With the React Compiler enabled, render counts match a release build.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transform: { [SOURCE_FILE_PATTERN]: ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...PATH_ALIAS,
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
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
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
};
