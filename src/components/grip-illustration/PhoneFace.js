import { useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../common/theme/theme.js';
import { Panel } from './Panel.js';

/** The arc's offset from the phone's centre, toward its top edge. */
export const ARC_OFFSET_Y = -24;

/** Each joint seen along the wire, as strips of `[top, height, tone]` about the joint line. */
const JOINT_STRIPS = {
  bead_on_plate: [[-28, 56, 'steelDark']],
  lap: [
    [-28, 20, 'steel'],
    [-8, 8, 'outline'],
    [0, 28, 'steelDark'],
  ],
  t_joint: [
    [-30, 4, 'steel'],
    [-26, 26, 'outline'],
    [0, 28, 'steelDark'],
  ],
  v_groove: [
    [-28, 56, 'steelDark'],
    [-8, 16, 'outline'],
    [-2, 4, 'surface'],
  ],
};

const RIPPLES_PATH = [14, 20, 26, 32, 38, 44].map((x) => `M${x} -5q4 5 0 10`).join('');
const SPARKS_PATH = 'M-10-8l-7-7M-13 3l-10 3M-6 11l-4 9M3-12l2-8M-22-6l-5-2M7 13l3 6';

/** The arc is at the origin and travels toward negative x. */
function MiniatureWeld({ joint }) {
  const beadId = useId();
  const glowId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={beadId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0.1" stopColor={colors.warning} />
          <Stop offset="0.4" stopColor={colors.accent} />
          <Stop offset="1" stopColor={colors.textMuted} />
        </LinearGradient>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={colors.warning} stopOpacity={0.85} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {JOINT_STRIPS[joint].map(([top, height, tone]) => (
        <Rect key={top} x={-42} y={top} width={94} height={height} fill={colors[tone]} />
      ))}
      <Rect x={-6} y={-6} width={58} height={12} rx={6} fill={`url(#${beadId})`} />
      <Path d={RIPPLES_PATH} fill="none" stroke={colors.onAccent} strokeOpacity={0.35} />
      <Circle r={26} fill={`url(#${glowId})`} />
      <Ellipse rx={6.5} ry={5} fill={colors.text} />
      <Path d={SPARKS_PATH} stroke={colors.warning} strokeWidth={1.2} strokeLinecap="round" />
    </G>
  );
}

/** The phone with the Weld screen on it, centred on the origin. */
export function PhoneFace({ joint, isVertical }) {
  return (
    <G>
      <Rect x={-44} y={-86} width={88} height={172} rx={16} fill={colors.steel} />
      <Panel x={-42} y={-84} width={84} height={168} radius={14} fill={colors.background}>
        <G transform={`translate(42 ${84 + ARC_OFFSET_Y}) rotate(${isVertical ? 90 : 0})`}>
          <MiniatureWeld joint={joint} />
        </G>
      </Panel>
      <Rect x={-10} y={-79} width={20} height={5} rx={2.5} fill={colors.outline} />
      <Rect x={-35} y={36} width={70} height={40} rx={10} fill={colors.accent} />
      <Circle cx={5} cy={55} r={14} fill={colors.onAccent} opacity={0.25} />
    </G>
  );
}
