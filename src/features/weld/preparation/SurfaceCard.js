import { StyleSheet } from 'react-native';
import { spacing } from '../../../common/theme/theme.js';
import { Card } from '../../../components/Card.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useDisplayValue } from '../session/useSessionValues.js';

export const CAMERA_PREVIEW_SIZE = { width: 48, height: 64 };

const FULL_FEATURE_COUNT = 30;
const DETAIL_LEVELS = [
  { minFeatureCount: 16, tone: 'success', label: 'Good', advice: 'Plenty to track here' },
  { minFeatureCount: 8, tone: 'warning', label: 'Fair', advice: 'More light would help' },
  { minFeatureCount: 0, tone: 'error', label: 'Low', advice: 'Aim at a printed page' },
];
const STARTING_LEVEL = { tone: 'textMuted', label: '', advice: 'Starting the camera' };

/** The surface-detail meter. The screen lays its one camera preview over the card's left end. */
export function SurfaceCard({ session, cameraStatus }) {
  const featureCount = useDisplayValue(session, 'featureCount');
  const { tone, label, advice } =
    cameraStatus === 'starting'
      ? STARTING_LEVEL
      : DETAIL_LEVELS.find(({ minFeatureCount }) => featureCount >= minFeatureCount);
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text variant="label" tone="textMuted">
          Surface detail
        </Text>
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </Row>
      <ProgressBar label="Surface detail" progress={featureCount / FULL_FEATURE_COUNT} tone={tone} />
      <Text variant="caption" tone="textMuted" numberOfLines={1}>
        {advice}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    height: CAMERA_PREVIEW_SIZE.height + 2 * spacing.sm,
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: 0,
    paddingLeft: spacing.sm + CAMERA_PREVIEW_SIZE.width + spacing.md,
  },
});
