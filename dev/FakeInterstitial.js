import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../src/common/theme/theme.js';
import { Button } from '../src/components/Button.js';
import { StateMessage } from '../src/components/StateMessage.js';
import { useSwitches } from './useSwitches.js';

/** Covers the app while the fake AdGate shows its ad, as an ad network's own view would. */
export function FakeInterstitial({ adGate }) {
  const { isShowing } = useSwitches(adGate.switches);
  if (!isShowing) return null;
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.overlay]}>
      <StateMessage
        icon="advertisements"
        tone="info"
        title="Test ad"
        message="An ad network's interstitial would fill the screen here."
      />
      <Button label="Close ad" onPress={() => adGate.switches.setValues({ isShowing: false })} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.surface, padding: spacing.lg, paddingBottom: 2 * spacing.xl },
});
