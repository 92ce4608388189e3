import { StyleSheet, View } from 'react-native';
import { colors } from '../common/theme/theme.js';
import { formatPercent } from '../common/units/format.js';
import { Row } from './Row.js';

const MIN_BAR_HEIGHT = 4;

/**
 * Time in band per weld, oldest first, with the latest in the accent colour. `style` gives the size.
 *
 * @param {{ fractions: number[], barCount: number }} props Bars beyond `fractions` are drawn empty.
 */
export function TrendBars({ fractions, barCount, style }) {
  const label = `Time in band, oldest first: ${fractions.map(formatPercent).join(', ')}`;
  return (
    <Row accessible role="img" aria-label={label} gap="xs" align="stretch" style={style}>
      {Array.from({ length: barCount }, (_, index) => (
        <View key={index} style={styles.track}>
          {index < fractions.length && (
            <View
              style={[
                styles.bar,
                index === fractions.length - 1 && styles.latestBar,
                { height: formatPercent(fractions[index]) },
              ]}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, justifyContent: 'flex-end', borderRadius: 3, backgroundColor: colors.surfaceRaised },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: 3, backgroundColor: colors.steel },
  latestBar: { backgroundColor: colors.accent },
});
