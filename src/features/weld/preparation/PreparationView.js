import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { Button } from '../../../components/Button.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { Notice } from '../../../components/Notice.js';
import { Screen } from '../../../components/Screen.js';
import { isCameraOff } from '../../../hooks/useTracker.js';
import { WeldHeader } from '../WeldHeader.js';
import { GripGuide } from './GripGuide.js';
import { SurfaceCard } from './SurfaceCard.js';
import { TouchOffGuide } from './TouchOffGuide.js';

const TOUCH_OFF_LABELS = {
  grip: 'Start touch-off',
  touch_off: 'Keep dipping',
  touch_off_failed: 'Try again',
};

function GyroOnlyPreparation({ session, tracking: { cameraStatus, requestCamera } }) {
  const isDenied = cameraStatus === 'denied';
  const buttons = (
    <ButtonRow canWrap>
      {isDenied && <Button label="Use camera" onPress={requestCamera} />}
      <Button variant="primary" label="Start welding" onPress={session.finishPreparation} />
    </ButtonRow>
  );
  return (
    <Screen header={<WeldHeader session={session} cameraStatus={cameraStatus} />} footer={buttons}>
      <Notice
        tone={isDenied ? 'info' : 'warning'}
        icon="camera-off-outline"
        title={isDenied ? 'Gyro only' : "The camera isn't working"}
        message="Your angles are measured. Speed, stickout and aim are estimated."
      />
      <GripGuide setup={session.setup} />
    </Screen>
  );
}

function CameraPreparation({ session, tracking: { cameraStatus } }) {
  const { phase } = useSelector(selectWeld);
  const hasFailed = phase === 'touch_off_failed';
  const header = (
    <>
      <WeldHeader session={session} cameraStatus={cameraStatus} />
      <SurfaceCard session={session} cameraStatus={cameraStatus} />
    </>
  );
  const buttons = (
    <ButtonRow canWrap>
      <Button label="Skip" onPress={session.finishPreparation} />
      <Button
        variant="primary"
        label={TOUCH_OFF_LABELS[phase]}
        isDisabled={phase === 'touch_off'}
        onPress={session.startTouchOff}
      />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={buttons}>
      {phase === 'grip' ? (
        <GripGuide setup={session.setup} hasTouchOff />
      ) : (
        <TouchOffGuide session={session} hasFailed={hasFailed} />
      )}
    </Screen>
  );
}

/** The grip guide and the touch-off. Without a camera there is nothing to touch off. */
export function PreparationView({ session, tracking }) {
  const Preparation = isCameraOff(tracking.cameraStatus) ? GyroOnlyPreparation : CameraPreparation;
  return <Preparation session={session} tracking={tracking} />;
}
