import { StyleSheet, View } from 'react-native';
import { clampValue } from '../common/math/scalar.js';
import { IconButton } from './IconButton.js';

/** Minus and plus buttons around `children`, which shows the value. */
export function Stepper({ label, range, value, onChange, style, children }) {
  const changeValue = (offset) => onChange(clampValue(value + offset, range.min, range.max));
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon="minus"
        tone="textMuted"
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= range.min}
        onPress={() => changeValue(-range.step)}
      />
      {children}
      <IconButton
        icon="plus"
        tone="textMuted"
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= range.max}
        onPress={() => changeValue(range.step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
