import Svg, { G, Path, Rect } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '../../common/math/scalar.js';
import { colors } from '../../common/theme/theme.js';

const NECK_START_X = 128;
const AXIS_Y = 26;
const UNITS_PER_INCH = 22;
const BEND_LENGTH = 20;
const COPPER = '#C8743A';

/** A side view of the gun with the chosen neck. */
export function TorchPicture({ torch }) {
  const bendX = NECK_START_X + torch.neckLengthIn * UNITS_PER_INCH - BEND_LENGTH;
  const bendRad = torch.neckBendDeg * RADIANS_PER_DEGREE;
  const endX = bendX + BEND_LENGTH * Math.cos(bendRad);
  const endY = AXIS_Y + BEND_LENGTH * Math.sin(bendRad);
  const neckPath = `M${NECK_START_X} ${AXIS_Y}H${bendX - BEND_LENGTH}Q${bendX} ${AXIS_Y} ${endX} ${endY}`;
  return (
    <Svg aria-hidden width="100%" height={96} viewBox="0 0 300 90">
      <Path
        d="M4 52Q10 26 40 26"
        stroke={colors.outline}
        strokeWidth={13}
        strokeLinecap="round"
        fill="none"
      />
      <Path d={neckPath} stroke={colors.steel} strokeWidth={11} fill="none" />
      <Path d="M86 38h30l-4 10H96z" fill={colors.accent} />
      <Rect x={34} y={13} width={98} height={26} rx={11} fill={colors.steelDark} />
      <Path d="M52 19v14M60 19v14M68 19v14" stroke={colors.outline} strokeWidth={2} strokeLinecap="round" />
      <G transform={`translate(${endX} ${endY}) rotate(${torch.neckBendDeg})`}>
        <Path d="M44 0h14" stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
        <Path d="M6-9h28l12 3v12l-12 3H6z" fill={COPPER} />
        <Rect x={-1} y={-10} width={9} height={20} rx={2} fill={colors.outline} />
      </G>
    </Svg>
  );
}
