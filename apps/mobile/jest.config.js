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
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  })),
};
