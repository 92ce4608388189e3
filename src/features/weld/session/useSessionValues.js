import { useEffect, useSyncExternalStore } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** Returns one field of the session's display values. The caller renders only when that field changes. */
export function useDisplayValue(session, fieldName) {
  return useSyncExternalStore(session.subscribe, () => session.getDisplay()[fieldName]);
}

/** Returns a shared value that follows one field of the live readings on every frame, with no render. */
export function useSharedReading(session, fieldName) {
  const reading = useSharedValue(session.getAttempt().frame.readings[fieldName]);
  useEffect(
    () => session.subscribe(({ readings }) => reading.set(readings[fieldName])),
    [fieldName, reading, session],
  );
  return reading;
}
