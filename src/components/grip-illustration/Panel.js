import { useId } from 'react';
import { ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';
import { colors, fontFamilies, radii } from '../../common/theme/theme.js';

/** A rounded rectangle at `x`, `y` that clips `children` and is their origin. */
export function Panel({ x = 0, y = 0, width, height, radius = radii.card, fill = colors.surface, children }) {
  const clipId = useId();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={width} height={height} rx={radius} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={width} height={height} fill={fill} />
        {children}
      </G>
    </G>
  );
}

export function PanelTitle({ text }) {
  return (
    <Text
      x={12}
      y={20}
      fill={colors.textMuted}
      fontFamily={fontFamilies.semibold}
      fontSize={11}
      letterSpacing={1}
    >
      {text.toUpperCase()}
    </Text>
  );
}

export function Annotation({ x, y, text, tone = 'text' }) {
  return (
    <Text
      x={x}
      y={y}
      fill={colors[tone]}
      fontFamily={fontFamilies.condensed}
      fontSize={17}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

/** Starts at `x`, `y`. `directionDeg` is clockwise from pointing right. */
export function TravelArrow({ x, y, length, directionDeg, strokeWidth = 3 }) {
  const headSize = 2.2 * strokeWidth;
  return (
    <Path
      d={`M0 0H${length}m${-headSize} ${-headSize}L${length} 0l${-headSize} ${headSize}`}
      transform={`translate(${x} ${y}) rotate(${directionDeg})`}
      fill="none"
      stroke={colors.accent}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
