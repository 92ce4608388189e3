import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { updateSettings } from '../../common/store/settingsSlice.js';
import { spacing } from '../../common/theme/theme.js';
import { createLevelFilter } from '../../common/tracking/calibration/levelFilter.js';
import { limitGripOffset } from '../../common/tracking/torch/grip.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { GripIllustration } from '../../components/grip-illustration/GripIllustration.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useSettings } from '../../hooks/useSettings.js';
import { BubbleLevel } from './BubbleLevel.js';
import { StepScreen } from './StepScreen.js';
import { useImuReading } from './useImuReading.js';

const SQUARE_TOLERANCE_DEG = 5;
const INITIAL_READING = { tiltDeg: [0, 0] };
const HAND_OPTIONS = [
  { value: 'left', label: 'Left-handed' },
  { value: 'right', label: 'Right-handed' },
];

function getCorrection([tiltXDeg, tiltYDeg]) {
  if (Math.abs(tiltXDeg) > Math.abs(tiltYDeg)) return `Lower the ${tiltXDeg > 0 ? 'top' : 'bottom'} edge`;
  return `Lower the ${tiltYDeg > 0 ? 'left' : 'right'} edge`;
}

function LevelConfirmation({ onComplete }) {
  const { tiltDeg } = useImuReading(createLevelFilter, INITIAL_READING);
  const isShortScreen = useIsShortScreen();
  const totalTiltDeg = Math.hypot(...tiltDeg);
  const isSquare = totalTiltDeg <= SQUARE_TOLERANCE_DEG;
  return (
    <>
      <Card style={styles.card}>
        <View style={isShortScreen ? styles.smallLevel : styles.level}>
          <BubbleLevel tiltDeg={tiltDeg} toleranceDeg={SQUARE_TOLERANCE_DEG} />
        </View>
        <View style={styles.fill}>
          <Text variant="title" tone={isSquare ? 'success' : 'warning'}>
            {isSquare ? 'That is square' : getCorrection(tiltDeg)}
          </Text>
          <Text variant="caption" tone="textMuted">
            {Math.round(totalTiltDeg)}° from level
          </Text>
        </View>
      </Card>
      <Button
        variant="primary"
        label="Set torch position"
        isDisabled={!isSquare}
        onPress={() => onComplete(limitGripOffset(tiltDeg))}
      />
    </>
  );
}

export function TorchPositionStep({ step, onComplete }) {
  const dispatch = useDispatch();
  const { hand } = useSettings();
  return (
    <StepScreen
      step={step}
      picture={
        <GripIllustration joint="bead_on_plate" position="flat" hand={hand} isSquare style={styles.picture} />
      }
      minPictureHeight={224}
      headline="Now pick it up."
      accentHeadline="Hold it level."
      footer={<LevelConfirmation onComplete={onComplete} />}
    >
      <Text tone="textMuted">
        Use both hands, screen up, with a forearm on the bench. The wire points where the camera looks.
      </Text>
      <SegmentedControl
        label="Welding hand"
        options={HAND_OPTIONS}
        value={hand}
        onChange={(nextHand) => dispatch(updateSettings({ hand: nextHand }))}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  level: { width: 72, height: 72 },
  smallLevel: { width: 48, height: 48 },
  fill: { flex: 1 },
  picture: { height: '100%', aspectRatio: undefined },
});
