import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVerdictTone } from '../../common/grading/cut/judgedDefects.js';
import { computeRamp } from '../../common/math/scalar.js';
import { colors } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { useUnits } from '../../hooks/useUnits.js';
import { Text } from '../Text.js';

export const TRACK_HEIGHT = 10;

const MIN_MARK_WIDTH = 4;
const TICK_LABEL_WIDTH = 40;

/** The last label is right-aligned at the coupon's end, so it is not among `innerTicks`. */
const AXES = {
  in: { innerTicks: [1, 2, 3, 4, 5], unitsPerInch: 1 },
  mm: { innerTicks: [50, 100], unitsPerInch: MM_PER_INCH },
};

/** Returns a style value such as "65%". */
export function getBeadPercent(distanceIn) {
  return `${100 * computeRamp(distanceIn, 0, COUPON_LENGTH_IN)}%`;
}

/** The coupon's length as a bar, with each defect's stretch marked. Out-of-limit marks lie on top. */
export const BeadTrack = memo(function BeadTrack({ defects }) {
  return (
    <View style={styles.track}>
      {defects.map(({ startIn, endIn, verdict }, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            styles[getVerdictTone(verdict)],
            { left: getBeadPercent(startIn), width: getBeadPercent(endIn - startIn) },
          ]}
        />
      ))}
    </View>
  );
});

/** Distances from the coupon's start edge, for a track or graph of the same width. */
export const BeadAxis = memo(function BeadAxis() {
  const units = useUnits();
  const { innerTicks, unitsPerInch } = AXES[units];
  return (
    <View aria-hidden style={styles.axis}>
      <Text variant="small" tone="textMuted">
        0
      </Text>
      {innerTicks.map((tick) => (
        <Text
          key={tick}
          variant="small"
          tone="textMuted"
          align="center"
          style={[styles.tickLabel, { left: getBeadPercent(tick / unitsPerInch) }]}
        >
          {tick}
        </Text>
      ))}
      <Text variant="small" tone="textMuted">
        {Math.round(COUPON_LENGTH_IN * unitsPerInch)} {units}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.steelDark,
    overflow: 'hidden',
  },
  mark: { position: 'absolute', height: TRACK_HEIGHT, minWidth: MIN_MARK_WIDTH },
  warning: { backgroundColor: colors.warning },
  error: { backgroundColor: colors.error, zIndex: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tickLabel: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
});
