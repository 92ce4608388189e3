import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../common/theme/theme.js';

/** Returns the padding that keeps content off the bottom edge and clear of the home indicator. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}
