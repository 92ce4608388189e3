import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { updateSettings } from '../../common/store/settingsSlice.js';
import { useSettings } from '../../hooks/useSettings.js';
import { CameraStep } from './CameraStep.js';
import { NoticeStep } from './NoticeStep.js';
import { SENSOR_STEP_COUNT, SensorCalibration } from './SensorCalibration.js';

const INTRODUCTION_STEP_COUNT = 2;
const STEP_COUNT = INTRODUCTION_STEP_COUNT + SENSOR_STEP_COUNT;

/** The navigator replaces this screen with Home once the calibration is stored. */
export function FirstLaunchScreen() {
  const dispatch = useDispatch();
  const { disclaimerAcceptedAt } = useSettings();
  const [isCameraStepComplete, setIsCameraStepComplete] = useState(false);
  const acceptDisclaimer = () => dispatch(updateSettings({ disclaimerAcceptedAt: new Date().toISOString() }));

  if (!disclaimerAcceptedAt) {
    return <NoticeStep step={{ index: 0, count: STEP_COUNT }} onAccept={acceptDisclaimer} />;
  }
  if (!isCameraStepComplete) {
    return (
      <CameraStep step={{ index: 1, count: STEP_COUNT }} onContinue={() => setIsCameraStepComplete(true)} />
    );
  }
  return <SensorCalibration firstStepIndex={INTRODUCTION_STEP_COUNT} />;
}
