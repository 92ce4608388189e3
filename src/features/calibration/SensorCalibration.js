import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { updateSettings } from '../../common/store/settingsSlice.js';
import { Button } from '../../components/Button.js';
import { NoGyroscopeMessage } from '../../components/NoGyroscopeMessage.js';
import { Screen } from '../../components/Screen.js';
import { useHasMotionSensors } from '../../hooks/useHasMotionSensors.js';
import { LayFlatStep } from './LayFlatStep.js';
import { TorchPositionStep } from './TorchPositionStep.js';

export const SENSOR_STEP_COUNT = 2;

/** The lay-flat and torch-position steps. Nothing is stored until both are complete. */
export function SensorCalibration({ firstStepIndex, onBack, onComplete }) {
  const dispatch = useDispatch();
  const hasMotionSensors = useHasMotionSensors();
  const [gyroBias, setGyroBias] = useState(null);
  const step = {
    index: firstStepIndex + (gyroBias ? 1 : 0),
    count: firstStepIndex + SENSOR_STEP_COUNT,
    onBack,
  };

  function saveCalibration(measurements) {
    dispatch(updateSettings({ ...measurements, calibratedAt: new Date().toISOString() }));
    onComplete?.();
  }

  if (!hasMotionSensors) {
    return (
      <Screen
        footer={<Button variant="primary" label="Continue anyway" onPress={() => saveCalibration({})} />}
      >
        <NoGyroscopeMessage />
      </Screen>
    );
  }
  if (!gyroBias) return <LayFlatStep step={step} onComplete={setGyroBias} />;
  return (
    <TorchPositionStep
      step={step}
      onComplete={(gripOffsetDeg) => saveCalibration({ gyroBias, gripOffsetDeg })}
    />
  );
}
