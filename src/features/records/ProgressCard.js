import { StyleSheet, View } from 'react-native';
import { computeSum } from '../../common/math/statistics.js';
import { RECORDS_TREND_LENGTH } from '../../common/storage/screenQueries.js';
import { spacing } from '../../common/theme/theme.js';
import { formatPercent } from '../../common/units/format.js';
import { ListCard } from '../../components/ListCard.js';
import { Readout } from '../../components/Readout.js';
import { Row } from '../../components/Row.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { TrendBars } from '../../components/TrendBars.js';
import { summarizeTrend } from './trendSummary.js';

function formatArcTime(arcTimeS) {
  const minutes = arcTimeS / 60;
  if (minutes < 2) return { value: Math.round(arcTimeS), unit: 's' };
  return minutes < 120
    ? { value: Math.round(minutes), unit: 'min' }
    : { value: (minutes / 60).toFixed(1), unit: 'h' };
}

function Totals({ jointRecords }) {
  const sumField = (field) => computeSum(jointRecords.map((record) => record[field]));
  return (
    <Row align="flex-start" style={styles.totals}>
      <Readout label="Welds" value={sumField('attempts')} style={styles.total} />
      <Readout
        label="Pass rate"
        value={formatPercent(sumField('passes') / sumField('attempts'))}
        style={styles.total}
      />
      <Readout label="Arc time" {...formatArcTime(sumField('arcTimeS'))} style={styles.total} />
    </Row>
  );
}

function Trend({ trend }) {
  const { recentFraction, windowText, change } = summarizeTrend(trend);
  return (
    <View style={styles.trend}>
      <Row justify="space-between" style={styles.trendHeading}>
        <Readout label="Time in band" value={formatPercent(recentFraction)} unit={windowText} />
        {change && <Tag {...change} />}
      </Row>
      <TrendBars fractions={trend} barCount={RECORDS_TREND_LENGTH} style={styles.bars} />
      <Text variant="footnote" tone="textMuted">
        Each bar is one weld: how long you held speed, angles, stickout and aim on target. It climbs before
        your grades do.
      </Text>
    </View>
  );
}

/** Totals over every joint, and the trend of time in band. Needs at least one attempt. */
export function ProgressCard({ jointRecords, trend }) {
  return (
    <ListCard>
      <Totals jointRecords={jointRecords} />
      <Trend trend={trend} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.md, flexWrap: 'wrap' },
  total: { flexGrow: 1 },
  trend: { gap: spacing.sm, paddingVertical: spacing.md },
  trendHeading: { flexWrap: 'wrap' },
  bars: { height: 56 },
});
