import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { formatMeasurement, formatShopLength } from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Readout } from '../../components/Readout.js';
import { Text } from '../../components/Text.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useUnits } from '../../hooks/useUnits.js';
import { listSectionSizes } from './sectionSizes.js';

const ICON_SIZE = 16;
/** Wider than any value, so that a drag never changes how the row wraps, and with it the picture's zoom. */
const MIN_COLUMN_WIDTH = { compact: 47, full: 92 };

/** Keeps its width when it is empty, so that the readouts hold still during a drag. */
function SizeStatus({ size: { sizeMm, minMm, defect } }) {
  const isMet = !defect && minMm !== null && sizeMm >= minMm;
  return (
    <View style={styles.status}>
      {defect && <Icon name="alert-circle" size={ICON_SIZE} tone={defect.tone} />}
      {isMet && <Icon name="check-circle" size={ICON_SIZE} tone="success" />}
    </View>
  );
}

/** `defects` are those at the cut. The compact form is one row of bare numbers, with faults underlined. */
export function SectionReadouts({ measurements, requirements, defects, isCompact }) {
  const units = useUnits();
  const fontScale = useFontScale();
  const isGrid = measurements.throatMm !== null && !isCompact;
  const minWidth = fontScale * MIN_COLUMN_WIDTH[isCompact ? 'compact' : 'full'];
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {listSectionSizes(measurements, requirements, defects).map((size) => (
        <Readout
          key={size.label}
          label={size.label}
          value={measurements.hasWeld ? formatMeasurement(size.sizeMm / MM_PER_INCH, units).value : '–'}
          unit={isCompact ? '' : units}
          tone={size.defect?.tone}
          variant={isGrid ? 'readout' : 'readoutSmall'}
          style={isGrid ? styles.halfWidth : { minWidth }}
        >
          {!isCompact && <SizeStatus size={size} />}
          {isCompact && size.defect && (
            <View style={[styles.underline, { backgroundColor: colors[size.defect.tone] }]} />
          )}
        </Readout>
      ))}
      {!isCompact && requirements.legMm !== null && (
        <Text variant="footnote" tone="textMuted">
          Needs {formatShopLength(requirements.legMm / MM_PER_INCH, units).text} legs. Throat is 0.707 ×
          smaller leg.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  compactCard: { paddingHorizontal: spacing.md },
  halfWidth: { width: '48%' },
  underline: { position: 'absolute', bottom: -3, width: MIN_COLUMN_WIDTH.compact, height: 2 },
  status: { width: ICON_SIZE },
});
