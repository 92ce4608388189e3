import { Fragment } from 'react';
import { G, Path } from 'react-native-svg';
import { ETCH_COLORS } from '../common/grading/cut/etchColors.js';
import { colors } from '../common/theme/theme.js';

/** Stacked translucent strokes give the heat-affected zone a soft edge without a blur filter. */
const HEAT_BAND_WIDTH_RATIOS = [1.15, 1.07, 1, 0.93, 0.84, 0.45];
const HEAT_BAND_OPACITY = 0.085;

/** How far into earlier weld metal a pass's reheated band shows, relative to the heat-affected width. */
const REHEAT_WIDTH_RATIO = 0.25;

function Shading({ path, widthPx, opacity }) {
  return <Path d={path} stroke={ETCH_COLORS.void} strokeWidth={widthPx} strokeOpacity={opacity} />;
}

/**
 * Draws the result of `createSectionPaths` inside an Svg whose background is `ETCH_COLORS.void`.
 * All shading is that same colour, so it shows only on metal and needs no clip path.
 */
export function EtchedSection({ paths }) {
  const { plates, heatAffectedWidthPx, passes, lips, pores, unfusedLines } = paths;
  const fusionLines = passes.map(({ fusionLine }) => fusionLine).join('');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={plates} fill={ETCH_COLORS.baseMetal} stroke={ETCH_COLORS.void} strokeWidth={1.2} />
      {HEAT_BAND_WIDTH_RATIOS.map((ratio) => (
        <Shading
          key={ratio}
          path={fusionLines}
          widthPx={2 * ratio * heatAffectedWidthPx}
          opacity={HEAT_BAND_OPACITY}
        />
      ))}
      {lips.map(({ axis, widthPx }, index) => (
        <Path key={index} d={axis} stroke={ETCH_COLORS.weldMetal} strokeWidth={widthPx} strokeOpacity={0.9} />
      ))}
      {passes.map(({ passIndex, outline, fusionLine, grains }) => (
        <Fragment key={passIndex}>
          <Shading path={fusionLine} widthPx={2 * REHEAT_WIDTH_RATIO * heatAffectedWidthPx} opacity={0.16} />
          <Path d={outline} fill={ETCH_COLORS.weldMetal} />
          <Shading path={grains.coarse} widthPx={2.4} opacity={0.11} />
          <Shading path={grains.fine} widthPx={0.5} opacity={0.26} />
          <Path d={fusionLine} stroke={colors.accent} strokeWidth={1.4} />
        </Fragment>
      ))}
      <Path d={unfusedLines} stroke={ETCH_COLORS.void} strokeWidth={2.6} />
      <Path d={pores} fill={ETCH_COLORS.void} stroke={ETCH_COLORS.void} strokeOpacity={0.3} strokeWidth={3} />
    </G>
  );
}
