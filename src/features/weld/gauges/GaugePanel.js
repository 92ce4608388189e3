import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { spacing } from '../../../common/theme/theme.js';
import { getJointAxes } from '../../../common/tracking/torch/grip.js';
import { getTargetBands } from '../../../common/welding/run/bands.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { useDisplayValue } from '../session/useSessionValues.js';
import { BandMeter } from './BandMeter.js';
import { describeGauge } from './gaugeTexts.js';

/** On a narrower screen, measured in unscaled text, each unit goes below its value. */
const MIN_INLINE_WIDTH = 384;

/** Fixed proportions keep the columns still while their digits change. */
const COLUMNS = [
  { variable: 'speed', label: 'Speed', inlineFlex: 105, stackedFlex: 60 },
  { variable: 'travel_angle', label: 'Travel', inlineFlex: 71, stackedFlex: 58 },
  { variable: 'work_angle', label: 'Work', inlineFlex: 63, stackedFlex: 50 },
  { variable: 'stickout', label: 'Stickout', inlineFlex: 95, stackedFlex: 76 },
];

function ColumnGauge({ label, gauge, isStacked, flex, children }) {
  return (
    <View accessible aria-label={gauge.accessibilityLabel} style={{ flex }}>
      <Text variant="label" tone="textMuted" numberOfLines={1} style={isStacked && styles.narrowLabel}>
        {label}
      </Text>
      <View style={[styles.reading, !isStacked && styles.inlineReading]}>
        <Text variant={isStacked ? 'readoutSmall' : 'readout'} tone={gauge.tone} numberOfLines={1}>
          {gauge.value}
        </Text>
        <Text variant="footnote" tone="textMuted" numberOfLines={1}>
          {gauge.unit}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** On a vertical joint the needle moves the same way as the tip, for either hand. */
function AimGauge({ setup, gauge, children }) {
  const isMirrored = getJointAxes(setup).across.x < 0;
  return (
    <Row accessible aria-label={gauge.accessibilityLabel}>
      <Text variant="label" tone="textMuted">
        Aim
      </Text>
      <Text variant="captionStrong" tone={gauge.tone} numberOfLines={1} style={styles.fill}>
        {gauge.value} {gauge.unit}
      </Text>
      <View style={[styles.aimMeter, isMirrored && styles.mirrored]}>{children}</View>
    </Row>
  );
}

/** The needles move on every frame through shared values; the digits change four times a second. */
export function GaugePanel({ session }) {
  const { phase, setup, targets } = useSelector(selectWeld);
  const readings = useDisplayValue(session, 'readings');
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const bands = getTargetBands(targets);

  function getGaugeProps(variable) {
    const gauge = describeGauge(variable, { readings, bands, setup, units, isArcOn: phase === 'arc_on' });
    const meter = (
      <BandMeter session={session} variable={variable} band={bands[variable]} tone={gauge.tone} />
    );
    return { gauge, children: meter };
  }

  return (
    <View style={styles.panel}>
      <Row align="stretch">
        {COLUMNS.map(({ variable, label, inlineFlex, stackedFlex }) => (
          <ColumnGauge
            key={variable}
            label={label}
            isStacked={isStacked}
            flex={isStacked ? stackedFlex : inlineFlex}
            {...getGaugeProps(variable)}
          />
        ))}
      </Row>
      <AimGauge setup={setup} {...getGaugeProps('aim')} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  narrowLabel: { letterSpacing: 0.3 },
  reading: { flexGrow: 1 },
  inlineReading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  fill: { flex: 1 },
  aimMeter: { width: '45%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
