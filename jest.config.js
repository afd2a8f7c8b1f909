function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    // This test covers both platforms in one run.
    testPathIgnorePatterns: platform === 'android' ? ['native-config.test'] : [],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@tests/(.*)$': '<rootDir>/__tests__/$1',
      // Jest 29 does not resolve the wildcard in chrono-node's package exports.
      '^chrono-node/(\\w+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1/index.js',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/__tests__/setup/native-modules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/setup/test-libraries.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
};
