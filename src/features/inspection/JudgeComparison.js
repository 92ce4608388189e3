import { StyleSheet, View } from 'react-native';
import { JUDGE_DISCLAIMER } from '../../common/disclaimer.js';
import { judgeWeld } from '../../common/grading/judgement.js';
import { colors, radii, spacing } from '../../common/theme/theme.js';
import { JUDGES } from '../../common/welding/options.js';
import { Card } from '../../components/Card.js';
import { GradeBadge } from '../../components/GradeBadge.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

function JudgeOption({ weld, judge, isSelected, onPress }) {
  const { grade, passed } = judgeWeld(weld, judge);
  const result = passed ? 'Pass' : 'Fail';
  return (
    <Touchable
      role="radio"
      label={`${JUDGES[judge].label}: grade ${grade}, ${result.toLowerCase()}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="captionStrong">{JUDGES[judge].shortLabel}</Text>
      <GradeBadge grade={grade} size={42} />
      <Text variant="small" tone="textMuted">
        {result}
      </Text>
    </Touchable>
  );
}

function getRecordsNote({ received, judge }) {
  const name = JUDGES[judge].shortLabel;
  return received
    ? `The sender chose ${name}. Received coupons don't count in Records.`
    : `Records keep the grade from ${name}, the judge you chose at setup.`;
}

/** The same weld under each judge. Choosing one changes the report on screen, never the stored grade. */
export function JudgeComparison({ weld, judge, onChange }) {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="bodyStrong">
          Same bead, three judges
        </Text>
        <Text variant="caption" tone="textMuted">
          {JUDGE_DISCLAIMER}
        </Text>
      </View>
      <Row role="radiogroup" aria-label="Judge">
        {Object.keys(JUDGES).map((option) => (
          <JudgeOption
            key={option}
            weld={weld}
            judge={option}
            isSelected={option === judge}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
      <Text variant="caption" tone="textMuted">
        {getRecordsNote(weld.coupon)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
  },
  selectedOption: { backgroundColor: colors.surfaceRaised, borderColor: colors.accent },
});
