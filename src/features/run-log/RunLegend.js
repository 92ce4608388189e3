import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../common/theme/theme.js';
import { formatDistance } from '../../common/units/format.js';
import { isReadingEstimated } from '../../common/welding/run/bands.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';
import { BAND_COLOR, GYRO_COLOR } from './RunPlot.js';
import { findGyroStretches } from './runTrace.js';

function describeGyroStretches(stretches, units) {
  if (stretches.length > 1) return `Gyro only, ${stretches.length} stretches`;
  const [{ startIn, endIn }] = stretches;
  return `Gyro only, ${formatDistance(startIn, units).value}–${formatDistance(endIn, units).text}`;
}

function LegendItem({ label, children }) {
  return (
    <Row gap="xs">
      {children}
      <Text variant="footnote" tone="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export const RunLegend = memo(function RunLegend({ samples }) {
  const units = useUnits();
  const gyroStretches = findGyroStretches(samples);
  return (
    <View style={styles.legend}>
      <LegendItem label="Target band">
        <View style={[styles.swatch, styles.band]} />
      </LegendItem>
      <LegendItem label="Out of band">
        <Icon name="minus-thick" size={16} tone="warning" />
      </LegendItem>
      {gyroStretches.length > 0 && (
        <LegendItem label={describeGyroStretches(gyroStretches, units)}>
          <View style={[styles.swatch, styles.gyro]} />
        </LegendItem>
      )}
      {samples.some((sample) => isReadingEstimated(sample, 'speed')) && (
        <LegendItem label="Estimated">
          <Icon name="dots-horizontal" size={16} tone="info" />
        </LegendItem>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
  band: { backgroundColor: BAND_COLOR, borderColor: colors.success },
  gyro: { backgroundColor: GYRO_COLOR, borderColor: colors.info },
});
