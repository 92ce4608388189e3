import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../common/theme/theme.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';

/** Takes the trigger's place. */
export function DecisionPanel({ icon, tone, title, children }) {
  return (
    <View style={styles.panel}>
      <Row aria-live="polite">
        <Icon name={icon} tone={tone} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.xs },
  title: { flex: 1 },
});
