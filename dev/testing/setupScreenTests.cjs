/* global afterEach, beforeAll, jest */
const MaterialCommunityIcons = require('@expo/vector-icons/MaterialCommunityIcons.js').default;
const { cleanupAsync, configure } = require('@testing-library/react-native/pure');
const { Platform, ReactNativeVersion } = require('react-native');

// Jest's preset reports version 1000, for which React Navigation takes a deprecated code path.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// A cold transform cache makes the first render of a screen slow.
configure({ asyncUtilTimeout: 30_000 });

// Outside App, an icon would load its font after mounting and update state outside act().
beforeAll(() => MaterialCommunityIcons.loadFont());

// The library's own cleanup first yields to the event loop, where a pending timer would update state outside act().
afterEach(cleanupAsync);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With reduced motion, screens open without a transition that would outlast the test.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
