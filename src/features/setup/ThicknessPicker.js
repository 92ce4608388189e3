import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../common/theme/theme.js';
import { formatThickness } from '../../common/units/format.js';
import { getDoorChartRow } from '../../common/welding/doorChart.js';
import { THICKNESSES_IN } from '../../common/welding/options.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';

const SINGLE_ROW_MIN_WIDTH = THICKNESSES_IN.length * sizes.touchTarget + 2 * spacing.lg;

export function ThicknessPicker({ setup, onChange }) {
  const units = useUnits();
  const { width } = useWindowDimensions();
  const options = THICKNESSES_IN.map((thicknessIn) => {
    const { value, unit, text } = formatThickness(thicknessIn, units);
    return {
      value: thicknessIn,
      label: unit === units ? value : text,
      isDisabled: getDoorChartRow({ ...setup, thicknessIn }) === null,
    };
  });
  return (
    <View style={styles.container}>
      <Text variant="label" tone="textMuted">
        Thickness ({units})
      </Text>
      <SegmentedControl
        label="Thickness"
        options={options}
        value={setup.thicknessIn}
        onChange={onChange}
        segmentStyle={width < SINGLE_ROW_MIN_WIDTH && styles.quarterSegment}
      />
      {options.some((option) => option.isDisabled) && (
        <Text variant="caption" tone="textMuted">
          Sheet metal is too thin to bevel for a V-groove.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  quarterSegment: { flexGrow: 0, flexBasis: '25%' },
});
