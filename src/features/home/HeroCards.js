// The cards that can stand at the top of Home.

import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../common/theme/theme.js';
import { Card } from '../../components/Card.js';
import { CouponScene } from '../../components/coupon-scene/CouponScene.js';
import { CouponCaption, describeCoupon } from '../../components/coupon/CouponCaption.js';
import { CardPicture, CouponCard } from '../../components/coupon/CouponCard.js';
import { CouponImage } from '../../components/coupon/CouponImage.js';
import { IconButton } from '../../components/IconButton.js';
import { JointIcon } from '../../components/JointIcon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useCoupon } from '../../hooks/useCoupon.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { formatDraftProgress, hasPassesLeft } from './draftProgress.js';

export function FirstWeldCard() {
  return (
    <Card style={styles.hero}>
      <CardPicture>
        <CouponImage />
      </CardPicture>
      <Text role="heading" variant="display">
        No welds yet — run your first bead.
      </Text>
      <Text tone="textMuted">Your phone is the gun, and your thumb strikes the arc.</Text>
    </Card>
  );
}

export function LastCouponCard({ coupon, onPress }) {
  const { status, weld } = useCoupon(coupon.id);
  return (
    <CouponCard
      caption="Last coupon"
      weld={{ coupon, geometry: weld?.geometry }}
      placeholder={status === 'unreadable' && <JointIcon joint={coupon.joint} width={132} />}
      onPress={onPress}
    />
  );
}

/** The last coupon without its picture, for when an unfinished weld takes the top of the screen. */
export function CompactLastCouponCard({ coupon, onPress }) {
  return (
    <Card label={`Last coupon: ${describeCoupon(coupon)}`} onPress={onPress}>
      <Text variant="label" tone="textMuted">
        Last coupon
      </Text>
      <CouponCaption hasTags coupon={coupon} />
    </Card>
  );
}

export function DraftCard({ draft, onInspect, onDiscard }) {
  const { passCount, completedPassCount } = draft;
  const { weld } = useCoupon(draft.id);
  const isShortScreen = useIsShortScreen();
  return (
    <Card style={styles.hero}>
      <Row justify="space-between" style={styles.heading}>
        <Text variant="label" tone="accent">
          Unfinished weld
        </Text>
        <Text variant="small" tone="textMuted">
          {formatDraftProgress(draft)}
        </Text>
      </Row>
      <Row gap="xs">
        {Array.from({ length: passCount }, (_, index) => (
          <View
            key={index}
            style={[styles.passSegment, index < completedPassCount && styles.completedSegment]}
          />
        ))}
      </Row>
      <CardPicture>
        {weld && <CouponScene geometry={weld.geometry} style={StyleSheet.absoluteFill} />}
      </CardPicture>
      <CouponCaption coupon={draft}>
        <Row gap="xs" style={isShortScreen && styles.stackedButtons}>
          {hasPassesLeft(draft) && (
            <IconButton isFilled icon="magnify" label="Inspect last pass" onPress={onInspect} />
          )}
          <IconButton isFilled icon="trash-can-outline" label="Discard unfinished weld" onPress={onDiscard} />
        </Row>
      </CouponCaption>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm },
  heading: { flexWrap: 'wrap' },
  // The upper button stands beside the picture, which leaves the title its width.
  stackedButtons: { flexDirection: 'column', marginTop: -sizes.touchTarget },
  passSegment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  completedSegment: { backgroundColor: colors.accent },
});
