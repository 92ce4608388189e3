import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../common/theme/theme.js';
import { getSurface } from '../../../common/tracking/torch/grip.js';
import { Text } from '../../../components/Text.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { useDisplayValue } from '../session/useSessionValues.js';
import { TouchOffDial } from './TouchOffDial.js';

const DIAL_HEIGHT_FRACTION = 0.32;
const DIP_DEPTH_TEXTS = { in: '2 inches', mm: '5 cm' };

export function TouchOffGuide({ session, hasFailed }) {
  const progress = useDisplayValue(session, 'touchOffProgress');
  const depthText = DIP_DEPTH_TEXTS[useUnits()];
  const { height } = useWindowDimensions();
  const surface = getSurface(session.setup);
  return (
    <View style={styles.guide}>
      <TouchOffDial
        setup={session.setup}
        progress={hasFailed ? 0 : progress}
        tone={hasFailed ? 'outline' : 'accent'}
        sizePx={DIAL_HEIGHT_FRACTION * height}
      />
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="display" tone={hasFailed ? 'warning' : 'text'} align="center">
          {hasFailed ? "That didn't take" : 'Dip and lift'}
        </Text>
        <Text tone="textMuted" align="center">
          {hasFailed
            ? `Make brisker dips, about ${depthText} deep, with a detailed part of the ${surface} in view.`
            : `Move ${depthText} toward the ${surface} and back, at this pace, until the ring closes.`}
        </Text>
        <Text variant="footnote" tone="textMuted" align="center">
          If you skip the touch-off, your speed is estimated.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  texts: { gap: spacing.sm },
});
