// Paths are those of a right hand, with the origin at the phone's centre. The left hand is its mirror image.

import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../common/theme/theme.js';

const MIRROR_TRANSFORM = 'scale(-1 1)';

const PALM_PATH = 'M56 128C44 114 30 104 24 80V-20C34-30 46-24 54-14C64-2 74 8 78 24C83 46 82 78 96 108Z';
const FINGER_CREASES_PATH = 'M42 0C52 8 58 18 61 30M42 24C48 28 53 34 56 42';
const PALM_SHADOW_PATH = 'M42 0C52 8 58 18 61 30C64 42 64 56 63 68L42 62Z';
const SLEEVE_PATH = 'M52 134L103 108C122 136 142 170 160 210H84C72 186 60 158 52 134Z';
const SLEEVE_FOLDS_PATH = 'M74 146C80 158 88 168 98 176M102 132C108 138 114 146 118 156';
const CUFF_PATH =
  'M51 121L94 99Q98 97 100 101L105 111Q107 115 103 117L58 140Q54 142 52 138L48 128Q47 123 51 121Z';

const TRIGGER_THUMB = {
  outline: 'M35 90C33 78 24 73 14 68C4 63-4 57-1 49C2 42 11 43 20 46C36 51 52 55 63 68',
  closure: 'L84 108L56 128C46 116 38 104 35 90Z',
  nail: 'M3 50C5 46 11 47 17 50C18 54 16 58 13 60C6 58 1 54 3 50Z',
};
const RESTING_THUMB = {
  outline: 'M35 90C33 72 39 58 36 42C33 28 34 17 42 16C50 15 53 24 55 35C57 47 64 56 66 70',
  closure: TRIGGER_THUMB.closure,
  nail: 'M42 20C46 19 48 25 49 31C47 34 42 35 39 33C38 27 38 21 42 20Z',
};

function Crease({ path, color = colors.steel }) {
  return <Path d={path} fill="none" stroke={color} strokeWidth={1.4} strokeLinecap="round" />;
}

function Palm({ fill, transform }) {
  return (
    <G transform={transform}>
      <Path d={PALM_PATH} fill={fill} />
      <Path d={PALM_SHADOW_PATH} fill={colors.steelDark} opacity={0.35} />
      <Crease path={FINGER_CREASES_PATH} />
    </G>
  );
}

function ThumbAndSleeve({ thumb, fill, transform }) {
  return (
    <G transform={transform}>
      <Path d={thumb.outline + thumb.closure} fill={fill} />
      <Crease path={thumb.outline} />
      <Path d={thumb.nail} fill={colors.text} opacity={0.8} />
      <Path d={SLEEVE_PATH} fill={colors.outline} />
      <Crease path={SLEEVE_FOLDS_PATH} color={colors.surfaceRaised} />
      <Path d={CUFF_PATH} fill={colors.steelDark} />
    </G>
  );
}

/** Two hands around `children`, with the right thumb on the trigger. */
export function Hands({ children }) {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={-20} x2={0} y2={140}>
          <Stop offset="0" stopColor={colors.text} />
          <Stop offset="1" stopColor={colors.textMuted} />
        </LinearGradient>
      </Defs>
      <Palm fill={fill} />
      <Palm fill={fill} transform={MIRROR_TRANSFORM} />
      {children}
      <ThumbAndSleeve thumb={TRIGGER_THUMB} fill={fill} />
      <ThumbAndSleeve thumb={RESTING_THUMB} fill={fill} transform={MIRROR_TRANSFORM} />
    </G>
  );
}
