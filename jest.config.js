const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@modules/(.*)$': '<rootDir>/modules/$1',
};

/** Directories whose code imports nothing from React Native, so one run in Node covers both platforms. */
const NODE_DIRECTORIES = ['src/domain', 'src/storage', 'src/stores', 'scripts'].map(
  (directory) => `<rootDir>/${directory}/`,
);

const ES_MODULE_PACKAGES =
  '@shopify/flash-list|lucide-react-native|@lucide/lab|react-error-boundary';

function createNativeProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: NODE_DIRECTORIES,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', './dev/testing/mockNativeModules.js'],
    setupFilesAfterEnv: ['./dev/testing/configureTests.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [
    {
      displayName: 'node',
      roots: NODE_DIRECTORIES,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
  // The first screen test of a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
