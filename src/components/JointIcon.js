import Svg, { Path } from 'react-native-svg';
import { JOINT_ICON_PATHS, JOINT_ICON_SIZE } from '../common/jointIconPaths.js';
import { colors } from '../common/theme/theme.js';

/** The joint's cross section, with its bead in the accent colour. */
export function JointIcon({ joint, width = JOINT_ICON_SIZE.width }) {
  const { plates, bead } = JOINT_ICON_PATHS[joint];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * JOINT_ICON_SIZE.height) / JOINT_ICON_SIZE.width}
      viewBox={`0 0 ${JOINT_ICON_SIZE.width} ${JOINT_ICON_SIZE.height}`}
    >
      <Path d={plates} fill={colors.steel} />
      <Path d={bead} fill={colors.accent} />
    </Svg>
  );
}
