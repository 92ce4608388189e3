import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../common/theme/theme.js';
import { Hero } from '../../components/Hero.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { TouchGuard } from '../../components/TouchGuard.js';

function StepHeader({ index, count, onBack }) {
  return (
    <Row gap="xs" style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <Row accessible aria-label={`Step ${index + 1} of ${count}`} style={styles.bars}>
        {Array.from({ length: count }, (_, barIndex) => (
          <View key={barIndex} style={[styles.bar, barIndex <= index && styles.reachedBar]} />
        ))}
      </Row>
    </Row>
  );
}

/**
 * The layout of one first-launch step. It also takes the props of Hero.
 *
 * @param {{ step: { index: number, count: number, onBack?: Function } }} props
 */
export function StepScreen({ step, footer, children, ...heroProps }) {
  return (
    <>
      <Screen header={<StepHeader {...step} />} footer={footer} contentStyle={styles.content}>
        <Hero {...heroProps} />
        {children}
      </Screen>
      <TouchGuard />
    </>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.touchTarget, paddingHorizontal: spacing.lg },
  headerWithBack: { paddingLeft: spacing.xs },
  bars: { flex: 1 },
  bar: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.surfaceRaised },
  reachedBar: { backgroundColor: colors.accent },
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
});
