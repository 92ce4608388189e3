import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'weld';

export const keepAwake = {
  acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
  releaseLock: () => deactivateKeepAwake(LOCK_TAG),
};
