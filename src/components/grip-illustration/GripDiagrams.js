import { G, Rect } from 'react-native-svg';
import { colors } from '../../common/theme/theme.js';
import { JOINTS } from '../../common/welding/options.js';
import { AimedPhone, CouponSection, DIAGRAM_SIZE, Surface } from './DiagramParts.js';
import { Annotation, Panel, PanelTitle, TravelArrow } from './Panel.js';

const CENTER_X = DIAGRAM_SIZE.width / 2;
const CAPTION_Y = DIAGRAM_SIZE.height - 9;
const BENCH_Y = 122;
const WALL_X = 8;
const PLATE_THICKNESS = 5;
const FILLET_TILT_DEG = 45;
const FLAT_PUSH_DEG = 10;
const VERTICAL_PUSH_DEG = 5;

function Diagram({ origin, title, caption, children }) {
  return (
    <Panel {...origin} {...DIAGRAM_SIZE}>
      {children}
      <PanelTitle text={title} />
      <Annotation x={CENTER_X} y={CAPTION_Y} text={caption} />
    </Panel>
  );
}

export function BenchDiagrams({ joint, hand, isSquare, distanceText, origins }) {
  const { isFillet } = JOINTS[joint];
  const plateY = BENCH_Y - PLATE_THICKNESS;
  const root = { x: isFillet ? 26 : 76, y: plateY };
  const travelSign = hand === 'right' ? -1 : 1;
  const pushDeg = isSquare ? 0 : FLAT_PUSH_DEG;
  return (
    <G>
      <Diagram origin={origins[0]} title="From the side" caption={isFillet ? 'Top edge up 45°' : 'Level'}>
        <Surface x={CENTER_X} y={BENCH_Y} />
        <CouponSection joint={joint} {...root} />
        <AimedPhone
          target={root}
          distance={isFillet ? 92 : 70}
          tiltDeg={isFillet ? FILLET_TILT_DEG : 0}
          elbow={{ x: 136, y: BENCH_Y - 11 }}
        />
        <Annotation x={38} y={isFillet ? 66 : 80} text={distanceText} tone="info" />
      </Diagram>
      <Diagram origin={origins[1]} title="From your seat" caption={isSquare ? 'Square' : `${pushDeg}° push`}>
        <Surface x={CENTER_X} y={BENCH_Y} />
        <Rect x={16} y={plateY} width={112} height={PLATE_THICKNESS} fill={colors.steel} />
        <AimedPhone target={{ x: CENTER_X, y: plateY }} distance={70} tiltDeg={-travelSign * pushDeg} />
        <TravelArrow x={CENTER_X + 22 * travelSign} y={88} length={30} directionDeg={90 - 90 * travelSign} />
      </Diagram>
    </G>
  );
}

export function WallDiagrams({ joint, isSquare, distanceText, origins }) {
  const pushDeg = isSquare ? 0 : VERTICAL_PUSH_DEG;
  const root = { x: CENTER_X, y: 42 };
  return (
    <G>
      <Diagram origin={origins[0]} title="From the side" caption={isSquare ? 'Upright' : `${pushDeg}° push`}>
        <Surface x={WALL_X} y={76} rotationDeg={90} />
        <Rect x={WALL_X} y={32} width={PLATE_THICKNESS} height={84} fill={colors.steel} />
        <AimedPhone
          target={{ x: WALL_X + PLATE_THICKNESS, y: 52 }}
          distance={84}
          tiltDeg={90 + pushDeg}
          elbow={{ x: 132, y: 124 }}
        />
        <TravelArrow x={126} y={66} length={30} directionDeg={-90} />
        <Annotation x={51} y={86} text={distanceText} tone="info" />
      </Diagram>
      <Diagram origin={origins[1]} title="From above" caption="Square to the wall">
        <Surface x={CENTER_X} y={JOINTS[joint].isFillet ? 30 : root.y - PLATE_THICKNESS} rotationDeg={180} />
        <CouponSection joint={joint} {...root} rotationDeg={JOINTS[joint].isFillet ? 135 : 180} />
        <AimedPhone target={root} distance={66} tiltDeg={180} />
      </Diagram>
    </G>
  );
}
