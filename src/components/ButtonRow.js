import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale.js';
import { Row } from './Row.js';

/** Just under half, so that two rows of two line up. Larger text gets more freedom before it wraps. */
const MIN_CELL_WIDTH_PERCENT = 47.5;

/** Buttons of equal width. With `canWrap`, a long label widens its button, which wraps if it must. */
export function ButtonRow({ canWrap = false, children }) {
  const minWidth = `${MIN_CELL_WIDTH_PERCENT / Math.max(useFontScale(), 1)}%`;
  const cellStyle = canWrap ? [styles.wrappingCell, { minWidth }] : styles.equalCell;
  return (
    <Row style={canWrap && styles.wrappingRow}>
      {Children.map(children, (button) => button && <View style={cellStyle}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  equalCell: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingCell: { flexGrow: 1 },
});
