import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../common/theme/theme.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';

const TOUCH_GUARD_MS = 500;

/** Takes the trigger's place. It ignores touches at first, which were meant for the trigger. */
export function DecisionPanel({ icon, tone, title, children }) {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), TOUCH_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <View style={styles.panel}>
      <Row aria-live="polite">
        <Icon name={icon} tone={tone} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
      {isGuarded && <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.xs },
  title: { flex: 1 },
});
