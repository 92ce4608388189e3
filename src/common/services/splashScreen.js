import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen up until the app calls `hide`. Call this before the first render. */
export function createSplashScreen() {
  preventAutoHideAsync();
  return { hide };
}
