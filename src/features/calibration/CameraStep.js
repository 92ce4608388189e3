import { useEffect, useState } from 'react';
import { Button } from '../../components/Button.js';
import { IconList } from '../../components/IconList.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../hooks/useServices.js';
import { CameraPicture } from './CameraPicture.js';
import { StepScreen } from './StepScreen.js';

const CAMERA_POINTS = [
  {
    icon: 'speedometer',
    title: 'It measures your hand',
    text: 'The camera watches the bench slide by to read your travel speed, stickout and aim.',
  },
  {
    icon: 'lock-outline',
    title: 'Nothing is recorded',
    text: 'No picture is saved, and none leaves your phone.',
  },
];

function GyroOnlyOffer({ step, onContinue }) {
  const { appState, camera, linking } = useServices();

  // The user may grant the permission in the system's settings and come back.
  useEffect(
    () =>
      appState.subscribe(async (isActive) => {
        if (isActive && (await camera.getPermissionStatus()) === 'granted') onContinue();
      }),
    [appState, camera, onContinue],
  );

  const buttons = (
    <>
      <Button label="Open phone settings" onPress={() => linking.openAppSettings()} />
      <Button variant="primary" label="Use gyro only" onPress={onContinue} />
    </>
  );
  return (
    <StepScreen
      step={step}
      picture={<CameraPicture isCameraOn={false} />}
      headline="The camera is off."
      accentHeadline="You can still weld."
      footer={buttons}
    >
      <Text tone="textMuted">In gyro-only mode, Hoodtime still measures both torch angles.</Text>
      <Notice
        tone="warning"
        title="Speed will be estimated"
        message="So will stickout and aim. Allow the camera at any time to have them measured."
      />
    </StepScreen>
  );
}

export function CameraStep({ step, onContinue }) {
  const { camera } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function requestCamera() {
    const permissionStatus = await camera.requestPermission().catch(() => 'denied');
    if (permissionStatus === 'granted') onContinue();
    else setIsDenied(true);
  }

  if (isDenied) return <GyroOnlyOffer step={step} onContinue={onContinue} />;
  return (
    <StepScreen
      step={step}
      picture={<CameraPicture isCameraOn />}
      headline="Your phone is the gun."
      accentHeadline="It needs its camera."
      footer={<Button variant="primary" label="Continue" onPress={requestCamera} />}
    >
      <IconList items={CAMERA_POINTS} />
    </StepScreen>
  );
}
