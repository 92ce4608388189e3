const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['./src/App.js', './src/AppNavigator.js'];

const featureZones = readdirSync(join(__dirname, 'src/features')).map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`],
  message: 'A feature never imports another feature. Move shared code to components, hooks or common.',
}));

const layerZones = [
  { target: './src/common', from: ['./src/components', './src/hooks', './src/features', ...APP_FILES] },
  { target: ['./src/components', './src/hooks'], from: ['./src/features', ...APP_FILES] },
  { target: './src/features', from: APP_FILES },
  {
    target: [...APP_FILES, './src/components', './src/features', './src/hooks'],
    from: './src/common/services',
    message: 'Only entry points import native adapters. Call useServices() instead.',
  },
];

const productionZone = {
  target: ['./src', './server', './index.js'],
  from: ['./dev', './scripts', './e2e'],
  message: 'Production code never imports development code.',
};

const PURE_MODULE_FILES = ['src/common/{tracking,welding,grading,coupon-file,math,units}/**/*.js'];
const TEST_FILES = ['**/*.test.js'];

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, productionZone] }],
      // Parses every imported package, which takes minutes with three.js and React Native.
      'import/namespace': 'off',
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }] },
  },
  {
    files: PURE_MODULE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Date', 'performance', 'fetch', 'setTimeout', 'setInterval'],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }],
    },
  },
  {
    files: ['**/*.cjs', 'scripts/**', 'server/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
