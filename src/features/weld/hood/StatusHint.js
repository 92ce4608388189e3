import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { applyOpacity, colors, radii, spacing } from '../../../common/theme/theme.js';
import { Blink } from '../../../components/Blink.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { useDisplayValue } from '../session/useSessionValues.js';
import { selectStatusHint } from './statusHints.js';

/** What the welder must know about the tracking and the last bead. It shows with coaching off too. */
export function StatusHint({ session, cameraStatus, isTipVisible, style }) {
  const { phase } = useSelector(selectWeld);
  const units = useUnits();
  const isDetailLow = useDisplayValue(session, 'isDetailLow');
  const isSetDown = useDisplayValue(session, 'isSetDown');
  const scaleStatus = useDisplayValue(session, 'scaleStatus');
  const hint = selectStatusHint({
    phase,
    cameraStatus,
    scaleStatus,
    isDetailLow,
    isSetDown,
    isTipVisible,
    units,
  });
  if (!hint) return null;
  return (
    <View accessible role="alert" style={[styles.hint, style]}>
      {/* The outline blinks, and the text keeps its contrast. */}
      {hint.isBlinking && (
        <Blink style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors[hint.tone] }]} />
      )}
      <Row gap="xs">
        <Icon name={hint.icon} size={16} tone={hint.tone} />
        <Text variant={hint.detail ? 'captionStrong' : 'small'} tone={hint.tone} style={styles.title}>
          {hint.title}
        </Text>
      </Row>
      {hint.detail && <Text variant="footnote">{hint.detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.surface, 0.92),
  },
  outline: { borderWidth: 2, borderRadius: radii.control },
  title: { flexShrink: 1 },
});
