// These packages publish syntax that Node cannot load without Babel.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];

function createProject(platform) {
  // Watch plugins are a global option, which Jest rejects inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/screenTestEnvironment.cjs',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // As in Metro: Babel turns gesture callbacks into worklets only in the library's source.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/startServers.ts',
  globalTeardown: '<rootDir>/test/stopServers.ts',
  maxWorkers: 2,
  // V8 collects finished files late, and a worker with a larger heap misses Jest's 500 ms to exit.
  workerIdleMemoryLimit: '700MB',
  testTimeout: 120_000,
};
