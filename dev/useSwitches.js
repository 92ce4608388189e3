import { useSyncExternalStore } from 'react';

export function useSwitches(switches) {
  return useSyncExternalStore(switches.subscribe, switches.getValues);
}
