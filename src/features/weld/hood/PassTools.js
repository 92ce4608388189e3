import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { colors, sizes, spacing } from '../../../common/theme/theme.js';
import { formatVolts, formatWireSpeed } from '../../../common/units/format.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { MachineSheet } from './MachineSheet.js';

function ToolButton({ icon, label, text = label, onPress, style }) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={20} tone="accent" />
      <Text variant="captionStrong" numberOfLines={2} style={styles.shrinkable}>
        {text}
      </Text>
    </Touchable>
  );
}

/** The buttons for use before a strike. "Set start" is under the thumb that is not on the trigger. */
export function PassTools({ session }) {
  const { setup, machine, hasStruck } = useSelector(selectWeld);
  const units = useUnits();
  const [isEditingMachine, setIsEditingMachine] = useState(false);
  const machineText = `${formatVolts(machine.volts).text} · ${formatWireSpeed(machine.wireSpeedIpm, units).text}`;
  return (
    <Row justify="space-between" style={setup.hand === 'left' && styles.reversed}>
      <ToolButton icon="crosshairs-gps" label="Set start" onPress={session.setStart} />
      {hasStruck ? (
        <ToolButton icon="flag-checkered" label="End pass" onPress={session.endPass} />
      ) : (
        <ToolButton
          icon="tune-variant"
          label={`Machine settings, ${machineText}`}
          text={machineText}
          onPress={() => setIsEditingMachine(true)}
          style={styles.shrinkable}
        />
      )}
      <MachineSheet
        session={session}
        isVisible={isEditingMachine}
        onClose={() => setIsEditingMachine(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  shrinkable: { flexShrink: 1 },
  reversed: { flexDirection: 'row-reverse' },
});
