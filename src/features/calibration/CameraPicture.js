import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../common/theme/theme.js';

/** Maps a top view (x right, y toward the viewer) to the picture's oblique view. */
const OBLIQUE_PROJECTION = 'matrix(1 0.12 -0.5 0.42 0 0)';
const BENCH_GRAIN =
  'M-112-44q60-14 110 0t114-4M-112-14q50 14 120-2t104 6M-112 18q70-16 120 2t104-6M-112 46q60 12 110-2t114 2';
// prettier-ignore
const FEATURE_POINTS = [[-44, -30], [-10, -36], [30, -28], [48, -6], [-50, 4], [-18, -4], [14, 8], [-34, 32], [6, 36], [42, 26]];

function Bench({ isCameraOn, viewColor }) {
  return (
    <>
      <G transform={`translate(170 202) ${OBLIQUE_PROJECTION}`}>
        <Rect x={-126} y={-68} width={252} height={136} rx={8} fill={colors.surface} />
      </G>
      <G transform={`translate(170 194) ${OBLIQUE_PROJECTION}`}>
        <Rect x={-126} y={-68} width={252} height={136} rx={8} fill={colors.outline} />
        <Path d={BENCH_GRAIN} stroke={colors.steelDark} strokeWidth={2} fill="none" />
        <Rect
          x={-64}
          y={-50}
          width={128}
          height={100}
          fill="none"
          stroke={viewColor}
          strokeWidth={2}
          strokeDasharray="7 5"
        />
        {isCameraOn &&
          FEATURE_POINTS.map(([x, y]) => (
            <Ellipse key={x} cx={x} cy={y} rx={3.5} ry={5} fill={colors.success} />
          ))}
      </G>
    </>
  );
}

function Phone() {
  return (
    <>
      <G transform={`translate(170 57) ${OBLIQUE_PROJECTION}`}>
        <Rect x={-40} y={-78} width={80} height={156} rx={14} fill={colors.steelDark} />
      </G>
      <G transform={`translate(170 50) ${OBLIQUE_PROJECTION}`}>
        <Rect
          x={-40}
          y={-78}
          width={80}
          height={156}
          rx={14}
          fill={colors.background}
          stroke={colors.steel}
          strokeWidth={2.5}
        />
        <Path d="M-30-14h60" stroke={colors.outline} strokeWidth={3} />
        <Path d="M-2-14h28" stroke={colors.accent} strokeWidth={14} strokeLinecap="round" />
        <Ellipse cx={-5} cy={-14} rx={8} ry={11} fill={colors.text} />
        <Rect
          x={-28}
          y={36}
          width={56}
          height={28}
          rx={8}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
        />
      </G>
    </>
  );
}

/** A phone above a bench. With `isCameraOn`, its camera's view and the points it tracks are lit. */
export function CameraPicture({ isCameraOn }) {
  const viewColor = isCameraOn ? colors.info : colors.steelDark;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 340 250">
      <Defs>
        <LinearGradient id="cameraView" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={viewColor} stopOpacity={0.55} />
          <Stop offset="1" stopColor={viewColor} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Bench isCameraOn={isCameraOn} viewColor={viewColor} />
      <Path d="M176 52L81 207L209 223L259 181z" fill="url(#cameraView)" />
      <Phone />
      <Path
        d="M86 43L44 38m11-7l-11 7l9 9"
        stroke={colors.accent}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
