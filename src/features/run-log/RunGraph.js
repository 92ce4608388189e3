import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { formatDistance, formatPercent } from '../../common/units/format.js';
import { RUN_VARIABLES } from '../../common/welding/run/bands.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';
import { CursorArea } from './CursorArea.js';
import { PLOT_HEIGHT, RunPlot, ValueAxis } from './RunPlot.js';
import { computeValueRange, getReadingState, getValueYPx } from './runTrace.js';
import { formatReading } from './valueAxis.js';

const READING_STYLES = {
  inBand: { tone: 'text', suffix: '', description: 'in band' },
  outOfBand: { tone: 'warning', suffix: '', description: 'out of band' },
  estimated: { tone: 'info', suffix: ' (est.)', description: 'estimated' },
};
const NO_READING = { tone: 'textMuted', value: '–', unit: '', description: 'no reading' };

function describeReading(sample, { variable, bands, units, setup }) {
  if (!sample) return NO_READING;
  const { tone, suffix, description } = READING_STYLES[getReadingState(sample, variable, bands)];
  const { value, unit } = formatReading(variable, sample[RUN_VARIABLES[variable].field], { units, setup });
  return { tone, value, unit: unit + suffix, description: `${`${value} ${unit}`.trim()}, ${description}` };
}

/** One variable against distance. Its time in band is null when every reading was estimated. */
export function RunGraph({ variable, passLog, cursorSample, distanceIn, onChange }) {
  const { setup, samples, bands, timeInBand } = passLog;
  const inBandFraction = timeInBand[variable];
  const units = useUnits();
  const { label, field } = RUN_VARIABLES[variable];
  const band = bands[variable];
  const range = useMemo(() => computeValueRange(samples, variable, band), [samples, variable, band]);
  const reading = describeReading(cursorSample, { variable, bands, units, setup });
  return (
    <View style={styles.graph}>
      <Row>
        <View style={styles.titles}>
          <Text variant="label">{label}</Text>
          <Text variant="footnote" tone={inBandFraction === null ? 'info' : 'textMuted'}>
            {inBandFraction === null ? 'Estimated' : `${formatPercent(inBandFraction)} in band`}
          </Text>
        </View>
        <Text
          variant="readoutSmall"
          tone={reading.tone}
          align="right"
          numberOfLines={1}
          style={styles.reading}
        >
          {reading.value}
          <Text variant="footnote" tone="textMuted">
            {reading.unit && ` ${reading.unit}`}
          </Text>
        </Text>
      </Row>
      <View style={styles.plotRow}>
        <ValueAxis variable={variable} band={band} range={range} />
        <CursorArea
          label={`${label} graph`}
          valueText={`At ${formatDistance(distanceIn, units).text}: ${reading.description}`}
          distanceIn={distanceIn}
          dotYPx={cursorSample && getValueYPx(cursorSample[field], range, PLOT_HEIGHT)}
          onChange={onChange}
          style={styles.plot}
        >
          <RunPlot samples={samples} variable={variable} bands={bands} range={range} />
        </CursorArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { paddingVertical: spacing.xs + 2 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  reading: { minWidth: '30%' },
  plotRow: { flexDirection: 'row' },
  plot: { flex: 1 },
});
