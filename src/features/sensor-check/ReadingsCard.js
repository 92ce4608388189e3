import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import {
  formatAngle,
  formatDistance,
  formatShopLength,
  formatTravelAngle,
  formatTravelSpeed,
} from '../../common/units/format.js';
import { ListCard } from '../../components/ListCard.js';
import { Readout } from '../../components/Readout.js';
import { Row } from '../../components/Row.js';
import { useUnits } from '../../hooks/useUnits.js';

const READING_ROWS = [
  [
    { label: 'Travel angle', formatReading: ({ torch }) => formatTravelAngle(torch.travelDeg) },
    { label: 'Work angle', formatReading: ({ torch }) => formatAngle(torch.workDeg) },
  ],
  [
    {
      label: 'Speed',
      needsCamera: true,
      formatReading: ({ speedIpm }, units) => formatTravelSpeed(speedIpm, units),
    },
    {
      label: 'Distance',
      needsCamera: true,
      formatReading: ({ torch }, units) => formatDistance(torch.distanceMm / MM_PER_INCH, units),
    },
  ],
  [
    {
      label: 'Stickout',
      needsCamera: true,
      formatReading: ({ torch }, units) => formatShopLength(torch.stickoutMm / MM_PER_INCH, units, 16),
    },
    {
      label: 'Aim',
      needsCamera: true,
      formatReading: ({ torch }, units) => formatShopLength(torch.aimOffsetMm / MM_PER_INCH, units, 16),
    },
  ],
];

function TorchReadout({ label, needsCamera, formatReading, report }) {
  const units = useUnits();
  if (!report || (needsCamera && report.torch.trackingSource === 'gyro')) {
    return <Readout label={label} value="–" tone="textMuted" style={styles.readout} />;
  }
  const { value, unit } = formatReading(report, units);
  const isEstimated = needsCamera && report.torch.isSpeedEstimated;
  return (
    <Readout
      label={label}
      value={isEstimated ? `~${value}` : value}
      unit={unit}
      tone={isEstimated ? 'info' : 'text'}
      style={styles.readout}
    />
  );
}

export function ReadingsCard({ report }) {
  return (
    <ListCard>
      {READING_ROWS.map((readings) => (
        <Row key={readings[0].label} align="flex-start" style={styles.row}>
          {readings.map((reading) => (
            <TorchReadout key={reading.label} {...reading} report={report} />
          ))}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  readout: { flex: 1 },
});
