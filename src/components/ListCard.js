import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../common/theme/theme.js';
import { Card } from './Card.js';

/** A card with a divider between its children. */
export function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.surfaceRaised },
});
