import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { getVerdictTone } from '../../common/grading/cut/judgedDefects.js';
import { colors, sizes } from '../../common/theme/theme.js';
import { BEAD_Y_FRACTION, getBeadXFraction } from '../../components/coupon-scene/BeadScene.js';
import { Touchable } from '../../components/Touchable.js';
import { DefectNumber } from './DefectNumber.js';
import { layOutPins } from './pinLayout.js';

const STEM_LENGTH = 38;

/** Pins each report row at its worst point, over a BeadScene of `size`. */
export function DefectPins({ rows, size: { widthPx, heightPx }, onSelect }) {
  const beadYPx = BEAD_Y_FRACTION * heightPx;
  const rowPins = rows.map((row, index) => ({
    row,
    number: index + 1,
    tone: getVerdictTone(row.verdict),
    xPx: getBeadXFraction(row.worstAtIn) * widthPx,
  }));
  const pins = layOutPins(rowPins, widthPx, sizes.touchTarget);
  const getHeadYPx = (isAbove) => beadYPx + (isAbove ? -STEM_LENGTH : STEM_LENGTH);
  return (
    <>
      <Svg aria-hidden width={widthPx} height={heightPx} style={StyleSheet.absoluteFill}>
        {pins.map(({ number, tone, xPx, headXPx, isAbove }) => (
          <G key={number}>
            <Line
              x1={xPx}
              y1={beadYPx}
              x2={headXPx}
              y2={getHeadYPx(isAbove)}
              stroke={colors[tone]}
              strokeWidth={2}
            />
            <Circle cx={xPx} cy={beadYPx} r={3.5} fill={colors[tone]} stroke={colors.background} />
          </G>
        ))}
      </Svg>
      {pins.map(({ row, number, tone, headXPx, isAbove }) => (
        <Touchable
          key={number}
          label={`Cut at pin ${number}: ${row.label}`}
          onPress={() => onSelect(row)}
          style={[
            styles.head,
            { left: headXPx - sizes.touchTarget / 2, top: getHeadYPx(isAbove) - sizes.touchTarget / 2 },
          ]}
        >
          <DefectNumber number={number} tone={tone} />
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
