import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { applyOpacity, colors, radii, spacing } from '../../../common/theme/theme.js';
import { formatDistance } from '../../../common/units/format.js';
import { MIN_BEAD_LENGTH_IN } from '../../../common/welding/run/passRun.js';
import { Blink } from '../../../components/Blink.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { useDisplayValue } from '../session/useSessionValues.js';

/** Returns the most urgent hint, or null. */
function selectHint({
  phase,
  tracking: { cameraStatus, tracker },
  isDetailLow,
  isResting,
  isTipVisible,
  units,
}) {
  if (phase === 'too_short') {
    const detail = `Run at least ${formatDistance(MIN_BEAD_LENGTH_IN, units).text}. Try again.`;
    return { icon: 'ruler', tone: 'warning', title: 'Bead too short to inspect', detail };
  }
  if (isResting && isDetailLow) {
    return {
      icon: 'pause',
      tone: 'info',
      title: 'Phone set down',
      detail: 'The tip waits until you pick it up',
    };
  }
  if (cameraStatus === 'error') {
    return {
      icon: 'camera-off-outline',
      tone: 'warning',
      title: 'The camera stopped',
      detail: 'Speed, stickout and aim are estimated',
    };
  }
  if (cameraStatus === 'on' && isDetailLow) {
    const detail = 'Uncover the lens, or aim at more detail';
    return { icon: 'camera-outline', tone: 'warning', title: 'Low detail', detail, isBlinking: true };
  }
  if (!isTipVisible) {
    const detail = phase === 'ready' ? 'Follow the marker, or tap Set start' : 'Move back to the joint';
    return { icon: 'crosshairs-question', tone: 'warning', title: 'Tip out of view', detail };
  }
  if (cameraStatus === 'denied')
    return { icon: 'tilde', tone: 'info', title: 'Speed, stickout and aim estimated' };
  return tracker.state.isScaleMeasured ? null : { icon: 'tilde', tone: 'info', title: 'Speed estimated' };
}

/** What the welder must know about the tracking and the last bead. It shows with coaching off too. */
export function StatusHint({ session, tracking, isTipVisible, style }) {
  const { phase } = useSelector(selectWeld);
  const units = useUnits();
  const isDetailLow = useDisplayValue(session, 'isDetailLow');
  const isResting = useDisplayValue(session, 'isResting');
  const hint = selectHint({ phase, tracking, isDetailLow, isResting, isTipVisible, units });
  if (!hint) return null;
  const Heading = hint.isBlinking ? Blink : View;
  return (
    <View accessible role="alert" style={[styles.hint, style]}>
      <Heading>
        <Row gap="xs">
          <Icon name={hint.icon} size={16} tone={hint.tone} />
          <Text variant={hint.detail ? 'captionStrong' : 'small'} tone={hint.tone} style={styles.title}>
            {hint.title}
          </Text>
        </Row>
      </Heading>
      {hint.detail && <Text variant="footnote">{hint.detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.surface, 0.92),
  },
  title: { flexShrink: 1 },
});
