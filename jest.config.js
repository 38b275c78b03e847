const packagesShippedUntranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@ronradtke',
  '@formatjs',
  'd3-',
  'internmap',
];

function createProject(platform) {
  // The preset's caller names no engine, for which Babel would compile for a JavaScript older than Hermes.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  const babelTransformer = ['babel-jest', { caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.ts'],
    transform: { '\\.[jt]sx?$': babelTransformer, '\\.mjs$': babelTransformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${packagesShippedUntranspiled.join('|')})`,
      // Large files that are plain CommonJS already.
      '/react-native/Libraries/Renderer/implementations/',
      '/expo/virtual/streams.js',
    ],
    // Reading a global is slow inside Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math'],
    moduleNameMapper: {
      // Jest has no XMLHttpRequest, so requests reach the fake server through axios's Node adapter.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      // The prebuilt files of these packages have not been through the worklets plugin.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
  };
}

// A .ts test renders no component, and the others test src/sync, which has no platform branch.
const platformIndependentTests = ['\\.ts$', '/test/sync/', '/(catchUp|unreadCounts)\\.test'];

module.exports = {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testPathIgnorePatterns: platformIndependentTests },
  ],
  maxWorkers: '100%',
  // With a cold cache, the first test of a file also waits for Babel to transform the modules that load lazily.
  testTimeout: 300_000,
};
