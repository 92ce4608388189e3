import Constants from 'expo-constants';
import { createShareClient } from '../src/common/services/shareClient.js';
import { createFakeShareServer } from './fakeShareServer.js';

/** Returns the real client when a server address is given, and the fake otherwise. */
export function createDevShareClient(serverUrl = Constants.expoConfig.extra.shareServerUrl) {
  return serverUrl ? createShareClient(serverUrl) : createFakeShareServer();
}
