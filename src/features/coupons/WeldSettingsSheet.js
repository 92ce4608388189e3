import { StyleSheet } from 'react-native';
import { formatTorch } from '../../common/couponLabels.js';
import { spacing } from '../../common/theme/theme.js';
import { DIFFICULTIES, HANDS, JUDGES } from '../../common/welding/options.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { MACHINE_SETTINGS } from '../../components/machine-panel/machineSettings.js';
import { Readout } from '../../components/Readout.js';
import { Row } from '../../components/Row.js';
import { Sheet } from '../../components/Sheet.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';

const MACHINE_FIELDS = Object.keys(MACHINE_SETTINGS);

/** Splits `passes` wherever the machine was changed. */
function groupPassesByMachine(passes) {
  const groups = [];
  for (const pass of passes) {
    const group = groups.at(-1);
    if (group && MACHINE_FIELDS.every((field) => group[0].machine[field] === pass.machine[field])) {
      group.push(pass);
    } else {
      groups.push([pass]);
    }
  }
  return groups;
}

function formatPassRange(passes) {
  const firstNumber = passes[0].index + 1;
  return passes.length === 1
    ? `Pass ${firstNumber}`
    : `Passes ${firstNumber}–${firstNumber + passes.length - 1}`;
}

function MachineCard({ title, machine }) {
  const units = useUnits();
  return (
    <Card style={styles.machineCard}>
      <Row style={styles.machineHeading}>
        <Text variant="bodyStrong">{title}</Text>
        {machine.fromDoorChart && <Tag icon="check" tone="success" label="From chart" />}
      </Row>
      {Object.entries(MACHINE_SETTINGS).map(([field, { label, formatValue }]) => (
        <Readout
          key={field}
          label={label}
          {...formatValue(machine[field], units)}
          tone="accent"
          style={styles.readout}
        />
      ))}
    </Card>
  );
}

/** How a coupon was welded: the machine for each pass, and the choices made at Setup. */
export function WeldSettingsSheet({ weld: { coupon, passes }, isVisible, onClose }) {
  const units = useUnits();
  const groups = groupPassesByMachine(passes);
  return (
    <Sheet
      isVisible={isVisible}
      title="Weld settings"
      onDismiss={onClose}
      footer={<Button label="Close" onPress={onClose} />}
    >
      {groups.map((group) => (
        <MachineCard
          key={group[0].index}
          title={groups.length === 1 ? 'Machine' : formatPassRange(group)}
          machine={group[0].machine}
        />
      ))}
      <ListCard>
        <ListRow title="Judge" value={JUDGES[coupon.judge].label} />
        <ListRow title="Difficulty" value={DIFFICULTIES[coupon.difficulty].label} />
        <ListRow title="Torch" value={formatTorch(coupon.torch, units)} />
        <ListRow title="Welding hand" value={HANDS[coupon.hand].label} />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  machineCard: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  machineHeading: { width: '100%' },
  readout: { width: '50%' },
});
