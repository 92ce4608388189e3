import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../common/theme/theme.js';
import {
  formatGasFlow,
  formatThickness,
  formatTravelSpeed,
  formatVolts,
  formatWireSpeed,
} from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useUnits } from '../../hooks/useUnits.js';

const COLUMNS = [
  { title: 'Metal', field: 'thicknessIn', formatValue: formatThickness },
  { title: 'Volts', field: 'volts', formatValue: formatVolts },
  { title: 'Wire', field: 'wireSpeedIpm', formatValue: formatWireSpeed },
  { title: 'Gas', field: 'gasCfh', formatValue: formatGasFlow },
  { title: 'Travel', field: 'travelSpeedIpm', formatValue: formatTravelSpeed },
];

function formatRow(chartRow, units) {
  return COLUMNS.map(({ title, field, formatValue }) => ({ title, ...formatValue(chartRow[field], units) }));
}

function Cell({ text, note, isHeading, tone }) {
  return (
    <View style={styles.cell}>
      <Text
        variant="readoutSmall"
        tone={tone}
        allowFontScaling={false}
        style={isHeading ? styles.heading : styles.value}
      >
        {text}
      </Text>
      {note && (
        <Text variant="footnote" tone="textMuted" allowFontScaling={false} style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

function ChartRow({ chartRow, isSelected, onPress }) {
  const quantities = formatRow(chartRow, useUnits());
  const [thickness, ...settings] = quantities;
  const { passCount } = chartRow;
  const quantityTexts = quantities.map(({ title, text }) => `${title} ${text}`);
  return (
    <Touchable
      label={`${quantityTexts.join(', ')}, Passes ${passCount}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Cell text={thickness.unit === 'ga' ? thickness.text : thickness.value} tone="accent" />
      {settings.map(({ title, value }) => (
        <Cell key={title} text={value} />
      ))}
      <Cell text={passCount} note={chartRow.isWeave && 'weave'} />
    </Touchable>
  );
}

export function DoorChartTable({ chartRows, selectedThicknessIn, onSelect }) {
  const headings = formatRow(chartRows.at(-1), useUnits());
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.row, styles.headingRow]}>
        {headings.map(({ title, unit }) => (
          <Cell key={title} isHeading text={title} note={unit} />
        ))}
        <Cell isHeading text="Passes" />
      </View>
      {chartRows.map((chartRow) => (
        <ChartRow
          key={chartRow.thicknessIn}
          chartRow={chartRow}
          isSelected={chartRow.thicknessIn === selectedThicknessIn}
          onPress={() => onSelect(chartRow.thicknessIn)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  headingRow: {
    alignItems: 'flex-start',
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.08) },
  cell: { flex: 1, alignItems: 'center' },
  note: { marginTop: -3, marginBottom: 2 },
  // Six columns must fit the narrowest phone.
  heading: { fontSize: 16, lineHeight: 20 },
  value: { fontSize: 20, lineHeight: 24 },
});
