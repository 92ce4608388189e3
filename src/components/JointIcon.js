import Svg, { Path } from 'react-native-svg';
import { colors } from '../common/theme/theme.js';

const VIEW_WIDTH = 48;
const VIEW_HEIGHT = 32;

const JOINT_PATHS = {
  bead_on_plate: { plates: 'M1 19h46v7H1z', bead: 'M15 19q9-15 18 0q-9 6-18 0z' },
  lap: { plates: 'M1 9h26v7.5H1zM11 17.5h36v7.5H11z', bead: 'M26 9q9 0 11 9H26z' },
  t_joint: { plates: 'M17 1h7v22h-7zM1 24h46v7H1z', bead: 'M23 13q10 1 12 12H23z' },
  v_groove: {
    plates: 'M1 9h15l5 13H1zM47 9H32l-5 13h20zM14 23h20v4H14z',
    bead: 'M15 9q9-6 18 0l-6 15h-6z',
  },
};

/** The joint's cross section, with its bead in the accent colour. */
export function JointIcon({ joint, width = VIEW_WIDTH }) {
  const { plates, bead } = JOINT_PATHS[joint];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path d={plates} fill={colors.steel} />
      <Path d={bead} fill={colors.accent} />
    </Svg>
  );
}
