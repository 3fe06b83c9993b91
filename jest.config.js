const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'stemmer',
  'uuid',
];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/resolver.js',
    roots: ['<rootDir>/__tests__'],
    testMatch,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    ],
  };
}

module.exports = {
  projects: [
    createPlatformProject('android', ['**/*.test.{ts,tsx}']),
    createPlatformProject('ios', ['**/*.platforms.test.{ts,tsx}']),
  ],
  // The first test of a file also pays for transforming the app's modules.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
