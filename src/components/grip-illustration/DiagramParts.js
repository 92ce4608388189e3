import { Circle, G, Line, Path, Polygon, Rect } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '../../common/math/scalar.js';
import { colors } from '../../common/theme/theme.js';
import { getPlateOutlines } from '../../common/welding/jointPlates.js';

export const DIAGRAM_SIZE = { width: 144, height: 152 };

const COUPON_SHAPE = { thicknessIn: 0.375, rootOpeningMm: 5 };
const COUPON_SCALE = 0.5;
const WRIST_OFFSET = { x: 27, y: 5 };

const SIDE_FINGERS_PATH = 'M-4 3C-5 8 0 10 6 11C14 13 20 14 27 12L33 2L22-3Z';
const SIDE_THUMB_PATH = 'M33 4C32-6 24-11 16-10C11-10 7-8 8-5C9-3 14-4 18-3C22-2 22 3 22 8Z';
const END_HAND_PATH = 'M44-6C36-8 28-12 20-10C15-9 9-9 8-6C8-2 14-2 18-2V2H7C4 4 6 8 11 9C22 13 32 10 44 7Z';
const END_CUFF_PATH = 'M41-8H47V9H41Z';
const END_SLEEVE_PATH = 'M47-7L90-10V13L47 8Z';

/** The bench or the wall: its face is the x axis, before rotation about `x`, `y`. */
export function Surface({ x, y, rotationDeg = 0 }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDeg})`}>
      <Rect x={-160} width={320} height={60} fill={colors.accent} opacity={0.09} />
      <Line x1={-160} x2={160} stroke={colors.accent} strokeOpacity={0.35} />
    </G>
  );
}

/** The joint's cross section, with its root at `x`, `y`. */
export function CouponSection({ joint, x, y, rotationDeg = 0 }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${COUPON_SCALE} ${-COUPON_SCALE})`}>
      {getPlateOutlines({ joint, ...COUPON_SHAPE }).map((corners) => (
        <Polygon
          key={corners.join()}
          points={corners.join(' ')}
          fill={colors.steel}
          stroke={colors.surface}
        />
      ))}
    </G>
  );
}

function Forearm({ wrist, elbow }) {
  const length = Math.hypot(elbow.x - wrist.x, elbow.y - wrist.y);
  const directionDeg = Math.atan2(elbow.y - wrist.y, elbow.x - wrist.x) / RADIANS_PER_DEGREE;
  return (
    <G>
      <Path
        d={`M${elbow.x} ${elbow.y}l50-40`}
        stroke={colors.outline}
        strokeWidth={22}
        strokeLinecap="round"
      />
      <G transform={`translate(${wrist.x} ${wrist.y}) rotate(${directionDeg})`}>
        <Rect x={-7} y={-6.5} width={22} height={13} rx={6.5} fill={colors.textMuted} />
        <Path d={`M12-8L${length}-11V11L12 8Z`} fill={colors.outline} />
        <Rect x={9} y={-8.5} width={6} height={17} rx={2} fill={colors.steelDark} />
      </G>
    </G>
  );
}

function getWristPoint(target, distance, tiltDeg) {
  const sine = Math.sin(tiltDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(tiltDeg * RADIANS_PER_DEGREE);
  const offsetY = WRIST_OFFSET.y - distance;
  return {
    x: target.x + WRIST_OFFSET.x * cosine - offsetY * sine,
    y: target.y + WRIST_OFFSET.x * sine + offsetY * cosine,
  };
}

function PhoneEdge({ length }) {
  return <Rect x={-length / 2} y={-3} width={length} height={6} rx={3} fill={colors.text} />;
}

function PhoneFromSide() {
  return (
    <G>
      <Path d={SIDE_FINGERS_PATH} fill={colors.textMuted} />
      <PhoneEdge length={52} />
      <Path d={SIDE_THUMB_PATH} fill={colors.textMuted} />
    </G>
  );
}

function PhoneFromEnd() {
  return (
    <G>
      {[1, -1].map((scaleX) => (
        <G key={scaleX} transform={`scale(${scaleX} 1)`}>
          <Path d={END_HAND_PATH} fill={colors.textMuted} />
          <Path d={END_SLEEVE_PATH} fill={colors.outline} />
          <Path d={END_CUFF_PATH} fill={colors.steelDark} />
        </G>
      ))}
      <PhoneEdge length={38} />
    </G>
  );
}

/**
 * The phone seen edge-on, with its camera axis drawn to `target`. `tiltDeg` is clockwise from pointing down.
 * With `elbow` it is seen from the side, on a forearm; without, from its end, between two hands.
 */
export function AimedPhone({ target, distance, tiltDeg, elbow }) {
  return (
    <G>
      {elbow && <Forearm wrist={getWristPoint(target, distance, tiltDeg)} elbow={elbow} />}
      <G transform={`translate(${target.x} ${target.y}) rotate(${tiltDeg}) translate(0 ${-distance})`}>
        <Path d={`M0 0L-9 ${distance}H9Z`} fill={colors.info} opacity={0.12} />
        <Line y2={distance} stroke={colors.info} strokeWidth={1.5} strokeDasharray="4 3" />
        <Circle cy={distance} r={7} fill={colors.accent} opacity={0.35} />
        <Circle cy={distance} r={3.5} fill={colors.warning} />
        {elbow ? <PhoneFromSide /> : <PhoneFromEnd />}
      </G>
    </G>
  );
}
