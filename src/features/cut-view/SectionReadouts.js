import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { formatMeasurement } from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Readout } from '../../components/Readout.js';
import { useUnits } from '../../hooks/useUnits.js';
import { getHeightLabel } from './sectionDimensions.js';

const PENETRATION_DEFECT_TYPES = ['incomplete_pen', 'burn_through', 'missed_joint'];

/** Each size lists the defect types that are a fault of that size. */
function listSizes({ hasWeld, leg1Mm, leg2Mm, throatMm, widthMm, heightMm, penetrationMm }) {
  const penetration = { label: 'Penetration', sizeMm: penetrationMm, defectTypes: PENETRATION_DEFECT_TYPES };
  if (throatMm === null) {
    return [
      { label: 'Width', sizeMm: widthMm, defectTypes: ['undersize'] },
      {
        label: getHeightLabel(hasWeld ? heightMm : 0),
        sizeMm: Math.abs(heightMm),
        defectTypes: ['convexity', 'oversize', 'excess_reinforcement', 'underfill', 'crater'],
      },
      penetration,
    ];
  }
  const listLegDefectTypes = (isSmallerLeg) => ['unequal_legs', isSmallerLeg ? 'undersize' : 'oversize'];
  return [
    { label: 'Leg 1', sizeMm: leg1Mm, defectTypes: listLegDefectTypes(leg1Mm <= leg2Mm) },
    { label: 'Leg 2', sizeMm: leg2Mm, defectTypes: listLegDefectTypes(leg2Mm <= leg1Mm) },
    { label: 'Throat', sizeMm: throatMm, defectTypes: ['undersize', 'oversize', 'crater'] },
    penetration,
  ];
}

/** `defects` are those at the cut. A size that one of them concerns is flagged. */
export function SectionReadouts({ measurements, defects, isCompact }) {
  const units = useUnits();
  const sizes = listSizes(measurements);
  return (
    <Card style={styles.card}>
      {sizes.map(({ label, sizeMm, defectTypes }) => {
        const { value, unit } = formatMeasurement(sizeMm / MM_PER_INCH, units);
        const defect = defects.find(({ type }) => defectTypes.includes(type));
        return (
          <Readout
            key={label}
            label={label}
            value={measurements.hasWeld ? value : '–'}
            unit={unit}
            tone={defect?.tone}
            variant={isCompact ? 'readoutSmall' : 'readout'}
            style={sizes.length === 4 && styles.halfWidth}
          >
            {defect && <Icon name="alert-circle" size={18} tone={defect.tone} />}
          </Readout>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  halfWidth: { width: '50%' },
});
