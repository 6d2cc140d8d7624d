/** Every test runs once for each phone platform. */
module.exports = {
  // The first render transforms most of React Native.
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    // jest-expo's packages, and FlashList, which is also published as ES modules.
    transformIgnorePatterns: [
      '/node_modules/(?!@?(expo|react-native|react-navigation)|@shopify/flash-list)',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  })),
};
