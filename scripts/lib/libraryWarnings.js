// Console output that libraries cause in a browser, whatever the app does.
const LIBRARY_WARNING_PATTERNS = [
  // react-native-paper and @react-navigation/stack on react-native-web
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  // @react-three/fiber
  /THREE\.Clock: This module has been deprecated/,
  // WatermelonDB's IndexedDB adapter, in a new browser profile
  /Deleting database failed because it's blocked/,
  // Software WebGL
  /GPU stall due to ReadPixels/,
  /WEBGL_lose_context extension not supported/,
];

export function isLibraryWarning(text) {
  return LIBRARY_WARNING_PATTERNS.some((pattern) => pattern.test(text));
}
