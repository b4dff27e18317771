const projectDefaults = {
  clearMocks: true,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The entry that Metro uses. Worklets in the CommonJS build do not compile correctly.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/(server|dist|.cache)/'],
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry|@gorhom|@shopify)',
  ],
};

module.exports = {
  // With an empty cache, a file's first test also waits for Babel to transform lazy imports.
  testTimeout: 120_000,
  projects: [
    {
      ...projectDefaults,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    },
    {
      ...projectDefaults,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    },
  ],
};
