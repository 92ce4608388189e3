import { useEffect } from 'react';
import { View } from 'react-native';
import {
  createBiasCalibration,
  FLAT_TOLERANCE_DEG,
} from '../../common/tracking/calibration/biasCalibration.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { BubbleLevel } from './BubbleLevel.js';
import { StepScreen } from './StepScreen.js';
import { useImuReading } from './useImuReading.js';

const INITIAL_READING = { status: 'waiting', progress: 0, tiltDeg: [0, 0], gyroBias: null };

const STATUS_NOTICES = {
  waiting: { icon: 'arrow-collapse-down', title: 'Set it down', message: 'It starts by itself.' },
  measuring: { icon: 'timer-sand', title: 'Measuring', message: 'Keep your hands off the bench.' },
  moved: { tone: 'warning', title: 'The phone moved', message: 'Leave it still and it tries again.' },
  complete: { tone: 'success', title: 'Done', message: 'You can pick it up.' },
};

export function LayFlatStep({ step, onComplete }) {
  const { status, progress, tiltDeg, gyroBias } = useImuReading(createBiasCalibration, INITIAL_READING);

  useEffect(() => {
    if (gyroBias) onComplete(gyroBias);
  }, [gyroBias, onComplete]);

  const statusNotice = (
    <View testID="lay-flat-step" aria-live="polite">
      <Notice {...STATUS_NOTICES[status]} />
    </View>
  );
  return (
    <StepScreen
      step={step}
      picture={<BubbleLevel tiltDeg={tiltDeg} toleranceDeg={FLAT_TOLERANCE_DEG} progress={progress} />}
      minPictureHeight={140}
      headline="Lay the phone flat."
      accentHeadline="Then let go."
      footer={statusNotice}
    >
      <Text tone="textMuted">
        Put it screen up on a steady bench for two seconds. That keeps the torch from drifting.
      </Text>
    </StepScreen>
  );
}
