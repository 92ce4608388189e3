import { StyleSheet, View } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { MACHINE_RANGES } from '../../common/welding/options.js';
import { useUnits } from '../../hooks/useUnits.js';
import { SliderArea } from '../SliderArea.js';
import { SliderTrack } from '../SliderTrack.js';
import { Stepper } from '../Stepper.js';
import { Text } from '../Text.js';
import { MACHINE_SETTINGS } from './machineSettings.js';

export function MachineDial({ setting, value, chartRange, onChange }) {
  const units = useUnits();
  const { label, formatValue } = MACHINE_SETTINGS[setting];
  const quantity = formatValue(value, units);
  const controlProps = { label, range: MACHINE_RANGES[setting], value, onChange };
  return (
    <View style={styles.dial}>
      <Text variant="label" tone="textMuted" align="center">
        {label}
      </Text>
      <Stepper {...controlProps}>
        <View style={styles.reading}>
          <Text variant="readout" tone="accent">
            {quantity.value}
          </Text>
          <Text variant="footnote" tone="textMuted" style={styles.unit}>
            {quantity.unit || ' '}
          </Text>
        </View>
      </Stepper>
      <SliderArea {...controlProps} valueText={quantity.text} style={styles.slider}>
        <SliderTrack range={controlProps.range} band={chartRange} value={value} />
      </SliderArea>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: '50%' },
  // The buttons' touch targets are wider than their icons, so the reading may extend under them.
  reading: { alignItems: 'center', marginHorizontal: -spacing.md, pointerEvents: 'none' },
  unit: { marginTop: -3 },
  slider: { marginHorizontal: spacing.md, justifyContent: 'flex-start', paddingTop: spacing.lg },
});
