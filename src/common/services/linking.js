import { addEventListener, getInitialURL, openSettings } from 'expo-linking';

export const linking = {
  getInitialUrl: () => getInitialURL(),
  subscribe(onUrl) {
    const subscription = addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
  openAppSettings: () => openSettings(),
};
