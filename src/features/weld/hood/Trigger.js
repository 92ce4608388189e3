import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { colors, radii, spacing } from '../../../common/theme/theme.js';
import { formatTravelSpeed } from '../../../common/units/format.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { RESUME_WINDOW_S } from '../session/passFlow.js';

const HEIGHT_FRACTION = 0.155;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function getTriggerTexts({ phase, hasStruck, targets }, units) {
  if (phase === 'arc_on') return { title: 'Arc on', detail: 'Lift your thumb to stop' };
  if (phase === 'arc_paused') {
    return { title: 'Hold to carry on', detail: `The pass ends in ${RESUME_WINDOW_S} seconds` };
  }
  if (hasStruck) return { title: 'Hold to restart', detail: 'Strike in the crater, then move on' };
  const speedText = formatTravelSpeed(targets.speedIpm, units).text;
  const beadType = targets.weaveHalfWidthMm > 0 ? 'Weave' : 'Stringer';
  return {
    title: 'Hold to weld',
    detail: `${beadType} · ${speedText} · ${Math.round(targets.workDeg)}° work`,
  };
}

/**
 * A pan begins at the first touch on the trigger and ends when the last such touch lifts, however far it
 * slid. React Native's own touches would not do: on Android they all go to the first finger's view.
 */
function createHoldGesture(session) {
  return Gesture.Pan()
    .withTestId('weld-trigger')
    .runOnJS(true)
    .onBegin(session.pressTrigger)
    .onFinalize(({ state }) =>
      state === State.CANCELLED ? session.interruptPass() : session.releaseTrigger(),
    );
}

export function Trigger({ session }) {
  const weld = useSelector(selectWeld);
  const { title, detail } = getTriggerTexts(weld, useUnits());
  const { height } = useWindowDimensions();
  const isArcOn = weld.phase === 'arc_on';
  const toggleArc = isArcOn ? session.releaseTrigger : session.pressTrigger;
  const holdGesture = useMemo(() => createHoldGesture(session), [session]);

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        testID="weld-trigger"
        accessible
        role="button"
        aria-label={title}
        accessibilityHint={detail}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleArc}
        // iOS sends VoiceOver's double tap here, not as the `activate` action.
        onAccessibilityTap={toggleArc}
        style={[styles.trigger, isArcOn && styles.pressed, { minHeight: HEIGHT_FRACTION * height }]}
      >
        <Row gap="xs">
          <Icon name="flash" size={30} tone={isArcOn ? 'accent' : 'onAccent'} />
          <Text variant="readout" tone={isArcOn ? 'text' : 'onAccent'}>
            {title}
          </Text>
        </Row>
        <Text variant="captionStrong" tone={isArcOn ? 'textMuted' : 'onAccent'} numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  trigger: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  pressed: { backgroundColor: colors.onAccent },
});
