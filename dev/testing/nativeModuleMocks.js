// Replaces the native libraries that jest-expo does not mock. Import it before the production entry.

/* global jest */
import { NativeModules } from 'react-native';

const mockFiles = new Map();
const mockSensorListeners = {};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config.cjs') }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: async () => true },
}));

jest.mock('expo-sensors', () => {
  const createSensor = (name) => ({
    isAvailableAsync: async () => true,
    setUpdateInterval: () => {},
    addListener(listener) {
      mockSensorListeners[name] = listener;
      return { remove: () => delete mockSensorListeners[name] };
    },
  });
  return { Accelerometer: createSensor('accelerometer'), Gyroscope: createSensor('gyroscope') };
});

jest.mock('@dr.pogodin/react-native-fs', () => {
  const findPaths = (prefix) => [...mockFiles.keys()].filter((path) => path.startsWith(prefix));
  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    exists: async (path) => findPaths(path).length > 0,
    mkdir: async () => {},
    readFile: async (path) => mockFiles.get(path),
    stat: async (path) => ({ size: atob(mockFiles.get(path)).length }),
    unlink: async (path) => findPaths(path).forEach((foundPath) => mockFiles.delete(foundPath)),
    writeFile: async (path, base64) => mockFiles.set(path, base64),
  };
});

Object.assign(NativeModules.RNCNetInfo, {
  configure: () => {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});

// A new, empty database.
NativeModules.WMDatabaseBridge = {
  initialize: async () => ({ code: 'schema_needed' }),
  setUpWithSchema: async () => true,
  count: async () => 0,
  query: async () => [],
  unsafeQueryRaw: async () => [],
};

/** `files` maps each absolute path to its content in base64. */
export const nativeState = { files: mockFiles, sensorListeners: mockSensorListeners };
