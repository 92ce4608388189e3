import AsyncStorage from '@react-native-async-storage/async-storage';
import { appState } from './appState.js';
import { createAudio } from './audio.js';
import { emptyAdGate, unavailableBilling } from './commerce.js';
import { haptics } from './haptics.js';
import { ids } from './ids.js';
import { keepAwake } from './keepAwake.js';
import { linking } from './linking.js';
import { createSensingServices } from './sensingServices.js';
import { createSharingServices } from './sharingServices.js';
import { createSplashScreen } from './splashScreen.js';
import { createStorageServices } from './storageServices.js';

export function createDeviceServices() {
  return {
    ...createSensingServices(),
    ...createStorageServices(),
    ...createSharingServices(),
    settingsStorage: AsyncStorage,
    splashScreen: createSplashScreen(),
    audio: createAudio(),
    appState,
    haptics,
    ids,
    keepAwake,
    linking,
    adGate: emptyAdGate,
    billing: unavailableBilling,
  };
}
