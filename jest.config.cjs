const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@react-three',
  '@reduxjs/toolkit',
  '@?expo',
  'immer',
  'react-redux',
  'standard-navigation',
  'three',
];

const sharedConfig = {
  // Global lookups are slow inside Jest's sandbox, and the simulation makes millions of them.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?build/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

// three's CommonJS entry only prints a deprecation warning and loads this file.
const moduleNameMapper = { '^three$': '<rootDir>/node_modules/three/build/three.module.js' };

const nodeConfig = { ...sharedConfig, moduleNameMapper, testEnvironment: 'node' };

const nativeConfig = {
  ...sharedConfig,
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreenTests.cjs'],
};

module.exports = {
  // A cold transform cache makes the first render of a screen slow.
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src/common,dev,scripts}/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/common/storage/'],
    },
    {
      ...nativeConfig,
      displayName: 'screens',
      preset: 'jest-expo',
      moduleNameMapper,
      testMatch: ['<rootDir>/src/{components,features,hooks}/**/*.test.js'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...nativeConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/index.test.js'],
    })),
    { ...nodeConfig, displayName: 'storage', testMatch: ['<rootDir>/src/common/storage/**/*.test.js'] },
    {
      ...nodeConfig,
      displayName: 'server',
      testMatch: ['<rootDir>/server/**/*.test.js'],
      globalSetup: '<rootDir>/dev/testing/requireDatabaseUrl.cjs',
      // The server runs as native ES modules, as it does in production.
      transform: {},
    },
  ],
};
