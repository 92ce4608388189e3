import { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../common/theme/theme.js';
import { Hands } from './Hands.js';
import { Annotation, Panel, PanelTitle, TravelArrow } from './Panel.js';
import { ARC_OFFSET_Y, PhoneFace } from './PhoneFace.js';

export const WELDER_VIEW_SIZE = { width: 208, height: 312 };

const PLANK_HEIGHT = 80;
const PLANK_OFFSETS = [-20, 30, -50, 10, -30];
const GRAIN_PATH = [
  'M-260 14C-160 6-90 22 0 14S160 8 260 16',
  'M-260 32C-170 30-130 20-80 24S20 40 260 30',
  'M-260 50C-170 52-120 64-70 58S40 44 260 50',
  'M-260 68C-140 74-40 70 40 66S180 66 260 70',
  'M-112 41c10-9 38-9 52 0c-14 9-42 9-52 0zM-96 41h18',
].join('');

/** Wooden planks along x, centred on the origin. */
function Planks() {
  return PLANK_OFFSETS.map((offsetX, index) => (
    <G key={offsetX} transform={`translate(${offsetX} ${(index - 2.5) * PLANK_HEIGHT})`}>
      <Rect x={-260} width={520} height={PLANK_HEIGHT - 2} fill={colors.accent} opacity={0.07} />
      <Path
        d={GRAIN_PATH}
        transform={`scale(${index % 2 === 0 ? -1 : 1} 1)`}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.13}
      />
    </G>
  ));
}

/** The phone in two hands over a bench or in front of a door, as the welder sees it. */
export function WelderView({ joint, position, hand }) {
  const isVertical = position === 'vertical_up';
  const centerY = isVertical ? 166 : 146;
  const scale = 0.94;
  const scaleX = hand === 'right' ? scale : -scale;
  return (
    <Panel {...WELDER_VIEW_SIZE}>
      <G transform={`translate(${WELDER_VIEW_SIZE.width / 2} ${centerY}) scale(${scaleX} ${scale})`}>
        <G transform={`rotate(${isVertical ? 90 : 0})`}>
          <Planks />
        </G>
        <Rect x={-44} y={-72} width={100} height={180} rx={24} fill={colors.background} opacity={0.45} />
        <Hands>
          <PhoneFace joint={joint} isVertical={isVertical} />
        </Hands>
        {isVertical ? (
          <TravelArrow x={0} y={-98} length={42} directionDeg={-90} strokeWidth={5} />
        ) : (
          <G>
            <TravelArrow x={-56} y={2 * ARC_OFFSET_Y} length={42} directionDeg={180} strokeWidth={5} />
            <TravelArrow x={26} y={142} length={52} directionDeg={180} />
          </G>
        )}
      </G>
      <PanelTitle text="Your view" />
      {!isVertical && <Annotation x={WELDER_VIEW_SIZE.width / 2} y={303} text="Slide your forearm" />}
    </Panel>
  );
}
