import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useUnits } from '../../hooks/useUnits.js';
import { DIAGRAM_SIZE } from './DiagramParts.js';
import { BenchDiagrams, WallDiagrams } from './GripDiagrams.js';
import { CAMERA_DISTANCE_TEXTS, getGripInstructions } from './gripInstructions.js';
import { WELDER_VIEW_SIZE, WelderView } from './WelderView.js';

const PANEL_GAP = 8;
const DIAGRAM_X = WELDER_VIEW_SIZE.width + PANEL_GAP;
const DIAGRAM_ORIGINS = [
  { x: DIAGRAM_X, y: 0 },
  { x: DIAGRAM_X, y: DIAGRAM_SIZE.height + PANEL_GAP },
];
const VIEW_WIDTH = DIAGRAM_X + DIAGRAM_SIZE.width;
const VIEW_HEIGHT = WELDER_VIEW_SIZE.height;

/**
 * How to hold the phone: the welder's own view, and two diagrams of its angles and distance.
 * `isSquare` leaves out the push angle, as calibration requires.
 */
export function GripIllustration({ joint, position, hand, isSquare = false, style }) {
  const units = useUnits();
  const instructions = getGripInstructions({ joint, position, hand }, units);
  const Diagrams = position === 'flat' ? BenchDiagrams : WallDiagrams;
  return (
    <View
      accessible
      role="img"
      aria-label={`Two hands hold the phone. ${instructions[0].title}. ${instructions[0].text}`}
      style={[styles.frame, style]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <WelderView joint={joint} position={position} hand={hand} />
        <Diagrams
          joint={joint}
          hand={hand}
          isSquare={isSquare}
          distanceText={CAMERA_DISTANCE_TEXTS[units]}
          origins={DIAGRAM_ORIGINS}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: VIEW_WIDTH / VIEW_HEIGHT },
});
