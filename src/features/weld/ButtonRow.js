import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row.js';

/** Shares its width between buttons, and wraps them when their labels do not fit on one line. */
export function ButtonRow({ children }) {
  return (
    <Row style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '36%' },
});
