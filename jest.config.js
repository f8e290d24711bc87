// A zone with daylight saving time, so that date tests are the same everywhere and cover it.
process.env.TZ = 'America/New_York';

// These packages are published as untranspiled source or as ES modules only.
const transformIgnorePatterns = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/react-native-skia|quick-lru))',
];
const sharedOptions = {
  transformIgnorePatterns,
  modulePathIgnorePatterns: ['<rootDir>/server/.venv'],
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,components}/**/*.test.js'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{config,contract,domain,services,store,watch}/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
