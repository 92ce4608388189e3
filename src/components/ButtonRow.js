import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row.js';

/** Buttons of equal width. With `canWrap`, widths follow the labels, and a button that does not fit wraps. */
export function ButtonRow({ canWrap = false, children }) {
  const cellStyle = canWrap ? styles.wrappingCell : styles.equalCell;
  return (
    <Row style={canWrap && styles.wrappingRow}>
      {Children.map(children, (button) => button && <View style={cellStyle}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  equalCell: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingCell: { flexGrow: 1, minWidth: '36%' },
});
