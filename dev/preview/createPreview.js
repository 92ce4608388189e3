import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudio } from '../../src/common/services/audio.js';
import { updateSettings } from '../../src/common/store/settingsSlice.js';
import { createSimulatedPhone } from '../simulated-phone/simulatedPhone.js';
import { createStandInServices } from '../stand-ins/standInServices.js';
import { appDriver } from './appDriver.js';
import { createBrowserSharing } from './browserSharing.js';
import { createBrowserStorage } from './browserStorage.js';

/**
 * Builds the browser's services, and the handle that the control panel, the scenarios and the end-to-end
 * tests use. `store` and `navigation` are null until the app has mounted.
 *
 * @param {{ isPersistent: boolean }} options Without persistence, data lasts until the page reloads.
 */
export function createPreview({ isPersistent }) {
  const phone = createSimulatedPhone();
  const services = {
    ...createStandInServices(),
    ...phone.services,
    ...createBrowserStorage({ isPersistent }),
    ...(isPersistent && { ...createBrowserSharing(), settingsStorage: AsyncStorage }),
    audio: createAudio(),
  };

  const preview = {
    ...appDriver,
    services,
    phone,
    store: null,
    navigation: null,

    connectApp({ store, navigation }) {
      Object.assign(preview, { store, navigation });
      phone.connectApp({ store, navigation });
    },

    updateSettings(changes) {
      preview.store.dispatch(updateSettings(changes));
    },

    waitForRoute(routeName) {
      return appDriver.waitUntil(() => preview.navigation.getCurrentRoute()?.name === routeName);
    },

    async openScreen(routeName, params) {
      preview.navigation.navigate(routeName, params);
      await preview.waitForRoute(routeName);
    },

    async skipFirstLaunch() {
      const now = new Date().toISOString();
      preview.updateSettings({ disclaimerAcceptedAt: now, calibratedAt: now, gyroBias: [...phone.gyroBias] });
      await preview.waitForRoute('Home');
    },
  };
  return preview;
}
