import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { applyOpacity, colors, spacing } from '../../common/theme/theme.js';
import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { Text } from '../../components/Text.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useUnits } from '../../hooks/useUnits.js';
import { createTracePaths, findGyroStretches, getBandRectangle } from './runTrace.js';
import { createAxisTicks, TICK_HEIGHT_PX } from './valueAxis.js';

export const PLOT_HEIGHT = 58;
/** Every graph, lane and slider on the screen is indented by this much, so that they share one axis. */
export const VALUE_AXIS_WIDTH = 34;
export const BAND_COLOR = applyOpacity(colors.success, 0.17);
export const GYRO_COLOR = applyOpacity(colors.info, 0.16);

/** A long, slow run packs more detail into the graph, and gets a finer line. */
const DENSE_SAMPLES_PER_PX = 2;

export const ValueAxis = memo(function ValueAxis({ variable, band, range }) {
  const ticks = createAxisTicks({ variable, band, range, heightPx: PLOT_HEIGHT, units: useUnits() });
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ text, yPx, isBandEdge }) => (
        <Text
          key={yPx}
          variant="footnote"
          tone={isBandEdge ? 'success' : 'textMuted'}
          align="right"
          allowFontScaling={false}
          style={[styles.tick, { top: yPx - TICK_HEIGHT_PX / 2 }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});

function PlotDrawing({ samples, variable, bands, range, size }) {
  const { widthPx, heightPx } = size;
  const paths = createTracePaths(samples, { variable, bands, range, size });
  const isDense = samples.length > DENSE_SAMPLES_PER_PX * widthPx;
  const pxPerInch = widthPx / COUPON_LENGTH_IN;
  return (
    <Svg width={widthPx} height={heightPx}>
      {findGyroStretches(samples).map(({ startIn, endIn }, index) => (
        <Rect
          key={index}
          x={startIn * pxPerInch}
          width={Math.max(1, (endIn - startIn) * pxPerInch)}
          height={heightPx}
          fill={GYRO_COLOR}
        />
      ))}
      <Rect
        {...getBandRectangle(bands[variable], range, heightPx)}
        width={widthPx}
        rx={3}
        fill={BAND_COLOR}
      />
      <G fill="none" strokeWidth={isDense ? 1.1 : 2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={paths.inBand} stroke={colors.text} />
        <Path d={paths.outOfBand} stroke={colors.warning} />
        <Path d={paths.estimated} stroke={colors.info} strokeDasharray="3 5" />
      </G>
    </Svg>
  );
}

/** The part of a graph that does not change when the cursor moves. */
export const RunPlot = memo(function RunPlot(plot) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.plot}>
      {size && <PlotDrawing size={size} {...plot} />}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { width: VALUE_AXIS_WIDTH },
  tick: { position: 'absolute', left: -spacing.lg, right: spacing.xs + 2, lineHeight: TICK_HEIGHT_PX },
  plot: { height: PLOT_HEIGHT },
});
