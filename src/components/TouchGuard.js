import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval of a double tap, and shorter than the time to read a new button. */
const GUARD_DURATION_MS = 400;

/**
 * Covers its parent briefly after mounting, so that a touch meant for the previous content cannot press
 * the control that replaced it. Give it a new `key` to guard again.
 */
export function TouchGuard() {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isGuarding && <View onStartShouldSetResponder={() => true} style={styles.guard} />;
}

const styles = StyleSheet.create({
  // On Android, gestures pass through a view whose background is absent or fully transparent.
  guard: { ...StyleSheet.absoluteFill, backgroundColor: '#00000001' },
});
