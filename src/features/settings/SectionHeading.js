import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { Text } from '../../components/Text.js';

export function SectionHeading({ children }) {
  return (
    <Text role="heading" variant="label" tone="textMuted" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
