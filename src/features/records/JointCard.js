import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatJointTitle } from '../../common/couponLabels.js';
import { getJointRecordKey } from '../../common/storage/jointRecord.js';
import { sizes, spacing } from '../../common/theme/theme.js';
import { formatCount, formatPercent } from '../../common/units/format.js';
import { JOINTS, POSITIONS } from '../../common/welding/options.js';
import { Card } from '../../components/Card.js';
import { GradeBadge } from '../../components/GradeBadge.js';
import { Icon } from '../../components/Icon.js';
import { JointIcon } from '../../components/JointIcon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

const BADGE_SIZE = 44;

function UntriedPosition({ joint, position }) {
  return (
    <View
      accessible
      aria-label={`${formatJointTitle({ joint, position })}: not tried yet`}
      style={styles.position}
    >
      <GradeBadge grade={null} size={BADGE_SIZE} />
      <View style={styles.texts}>
        <Text variant="captionStrong">{POSITIONS[position].label}</Text>
        <Text variant="footnote" tone="textMuted">
          Not tried yet
        </Text>
      </View>
    </View>
  );
}

function PositionRecord({ joint, position, record }) {
  const navigation = useNavigation();
  const attemptsText = formatCount(record.attempts, 'try', 'tries');
  const passRateText = `${formatPercent(record.passes / record.attempts)} passed`;
  const gradeText = `best grade ${record.bestGrade}${record.isBestEstimated ? ' with speed estimated' : ''}`;
  return (
    <Touchable
      label={`${formatJointTitle({ joint, position })}: ${gradeText}, ${attemptsText}, ${passRateText}`}
      accessibilityHint="Opens your best coupon"
      onPress={() => navigation.navigate('CouponDetail', { couponId: record.bestCouponId })}
      style={styles.position}
    >
      <GradeBadge grade={record.bestGrade} size={BADGE_SIZE} />
      <View style={styles.texts}>
        <Row style={styles.positionTitle}>
          <Text variant="captionStrong">{POSITIONS[position].label}</Text>
          <Icon name="chevron-right" size={16} />
        </Row>
        <Text variant="footnote" tone="textMuted">
          {attemptsText}
        </Text>
        <Text variant="footnote" tone="textMuted">
          {passRateText}
        </Text>
        {record.isBestEstimated && (
          <Text variant="small" tone="info">
            Speed estimated
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** One joint's best grade, attempts and pass rate in each position. */
export function JointCard({ joint, jointRecords }) {
  return (
    <Card style={styles.card}>
      <Row>
        <JointIcon joint={joint} />
        <Text role="heading" variant="title">
          {JOINTS[joint].label}
        </Text>
      </Row>
      <View style={styles.positions}>
        {Object.keys(POSITIONS).map((position) => {
          const record = jointRecords.find(({ key }) => key === getJointRecordKey({ joint, position }));
          const Position = record ? PositionRecord : UntriedPosition;
          return <Position key={position} joint={joint} position={position} record={record} />;
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  positions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    rowGap: spacing.md,
    marginRight: -spacing.lg,
  },
  // Just under half, so that rounding cannot wrap the second position. Text that needs more room still does.
  position: {
    minWidth: '47%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  // The minimum width makes every card wrap at the same screen width.
  texts: { minWidth: 90, minHeight: BADGE_SIZE + 6, justifyContent: 'center', marginTop: -3 },
  positionTitle: { gap: 0 },
});
