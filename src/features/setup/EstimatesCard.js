import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { formatHeatInput, formatShopLength, formatTravelSpeed } from '../../common/units/format.js';
import { getDoorChartRow } from '../../common/welding/doorChart.js';
import { computeHeatInputKjPerIn, estimateAmps } from '../../common/welding/electrical.js';
import { createSetupGeometry, planPass } from '../../common/welding/passPlan.js';
import { Card } from '../../components/Card.js';
import { Readout } from '../../components/Readout.js';
import { useUnits } from '../../hooks/useUnits.js';

function formatRequiredSize(setup, units) {
  if (setup.joint === 'bead_on_plate') return { value: 'None', unit: 'on plate' };
  const isGroove = setup.joint === 'v_groove';
  const sizeIn = isGroove ? setup.thicknessIn : getDoorChartRow(setup).requiredLegIn;
  const { value, unit } = formatShopLength(sizeIn, units);
  return { value, unit: `${unit} ${isGroove ? 'deep' : 'leg'}` };
}

export function EstimatesCard({ setup }) {
  const units = useUnits();
  const { machine } = setup;
  const { speedIpm } = planPass({ setup, machine, geometry: createSetupGeometry(setup) });
  const amps = estimateAmps(machine.wireSpeedIpm);
  const heatInputKjPerIn = computeHeatInputKjPerIn({ volts: machine.volts, amps, speedIpm });
  const estimates = [
    { label: 'Target speed', ...formatTravelSpeed(speedIpm, units) },
    { label: 'Required size', ...formatRequiredSize(setup, units) },
    { label: 'Approx. amps', value: String(Math.round(amps)), unit: 'A' },
    { label: 'Heat input', ...formatHeatInput(heatInputKjPerIn, units) },
  ];
  return (
    <Card style={styles.card}>
      {estimates.map(({ label, value, unit }) => (
        <Readout
          key={label}
          variant="readoutSmall"
          label={label}
          value={value}
          unit={unit}
          style={styles.cell}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%' },
});
