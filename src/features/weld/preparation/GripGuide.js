import { useWindowDimensions } from 'react-native';
import { GripIllustration } from '../../../components/grip-illustration/GripIllustration.js';
import { getGripInstructions } from '../../../components/grip-illustration/gripInstructions.js';
import { IconList } from '../../../components/IconList.js';
import { Text } from '../../../components/Text.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { useUnits } from '../../../hooks/useUnits.js';

const MAX_ILLUSTRATION_HEIGHT_FRACTION = 0.44;
const TOUCH_OFF_INSTRUCTION = {
  icon: 'swap-vertical',
  title: 'Touch off first',
  text: 'A few quick dips let the camera measure speed.',
};
const PACE_INSTRUCTION = {
  icon: 'speedometer-medium',
  title: 'Keep pace',
  text: 'With the arc on, stay level with the blue markers.',
};

export function GripGuide({ setup, hasTouchOff }) {
  const instructions = getGripInstructions(setup, useUnits());
  const { coachingOn } = useSettings();
  const cameraInstructions = coachingOn ? [TOUCH_OFF_INSTRUCTION, PACE_INSTRUCTION] : [TOUCH_OFF_INSTRUCTION];
  const { height } = useWindowDimensions();
  return (
    <>
      <GripIllustration
        joint={setup.joint}
        position={setup.position}
        hand={setup.hand}
        style={{ maxHeight: MAX_ILLUSTRATION_HEIGHT_FRACTION * height }}
      />
      <Text role="heading" variant="title">
        Take your grip
      </Text>
      <IconList items={hasTouchOff ? [...instructions, ...cameraInstructions] : instructions} />
    </>
  );
}
