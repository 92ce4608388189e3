import { memo } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../common/theme/theme.js';
import { STRIP_VIEW_BOX } from './stripLayout.js';
import { createStripShapes } from './stripShapes.js';

/** A flat picture of a bead that fills its parent. It is SVG because view-shot cannot capture a GL view. */
export const BeadStrip = memo(function BeadStrip({ geometry }) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={STRIP_VIEW_BOX} preserveAspectRatio="none">
      <Defs>
        <LinearGradient id="bead-strip-vignette" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0.4} />
          <Stop offset="0.35" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.65" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.background} stopOpacity={0.5} />
        </LinearGradient>
      </Defs>
      {createStripShapes(geometry).map((shape, index) => (
        <Path key={index} strokeLinejoin="round" {...shape} />
      ))}
      <Rect width="100%" height="100%" fill="url(#bead-strip-vignette)" />
    </Svg>
  );
});
