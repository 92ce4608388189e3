import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  if (phase === 'arc_paused')
    return { title: 'Hold to carry on', detail: `The pass ends in ${RESUME_WINDOW_S} seconds` };
  if (hasStruck) return { title: 'Hold to restart', detail: 'Strike in the crater, then move on' };
  const speedText = formatTravelSpeed(targets.speedIpm, units).text;
  const beadType = targets.weaveHalfWidthMm > 0 ? 'Weave' : 'Stringer';
  return {
    title: 'Hold to weld',
    detail: `${beadType} · ${speedText} · ${Math.round(targets.workDeg)}° work`,
  };
}

/**
 * It uses the responder system directly, because a Pressable cancels when the thumb slides off it. The
 * responder is released only when the last finger that started on it lifts, wherever other fingers are.
 */
export function Trigger({ session }) {
  const weld = useSelector(selectWeld);
  const { title, detail } = getTriggerTexts(weld, useUnits());
  const { height } = useWindowDimensions();
  const isArcOn = weld.phase === 'arc_on';

  function handleGrant() {
    session.pressTrigger();
    // On Android, true keeps native ancestors from intercepting the touch.
    return true;
  }

  return (
    <View
      testID="weld-trigger"
      accessible
      role="button"
      aria-label={title}
      accessibilityHint={detail}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={isArcOn ? session.releaseTrigger : session.pressTrigger}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderRelease={session.releaseTrigger}
      onResponderTerminate={session.interruptPass}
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
    // The labels change on a press. A touch whose target had been replaced would never report its end.
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.onAccent },
});
