import { StyleSheet, View } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { CameraPreview } from '../../components/CameraPreview.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Readout } from '../../components/Readout.js';
import { SENSOR_CHECKS } from './diagnosis.js';

function CheckReadout({ label, unit, minValue, value }) {
  if (value === undefined) return <Readout label={label} value="–" tone="textMuted" />;
  const isPassing = value >= minValue;
  return (
    <Readout
      label={label}
      value={String(Math.round(value))}
      unit={unit}
      tone={isPassing ? 'text' : 'warning'}
    >
      <Icon name={isPassing ? 'check-circle' : 'alert'} size={18} tone={isPassing ? 'success' : 'warning'} />
    </Readout>
  );
}

/** `report` is null until the first samples have arrived. */
export function SensorsCard({ tracking, report }) {
  return (
    <Card style={styles.card}>
      <CameraPreview tracking={tracking} style={styles.preview} />
      <View style={styles.checks}>
        {Object.entries(SENSOR_CHECKS).map(([field, check]) => (
          <CheckReadout key={field} {...check} value={report?.[field]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  preview: { width: '40%' },
  checks: { flex: 1, gap: spacing.sm },
});
