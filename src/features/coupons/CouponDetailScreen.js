import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findDefectsAt, listJudgedDefects } from '../../common/grading/cut/judgedDefects.js';
import { colors, spacing } from '../../common/theme/theme.js';
import { formatDistance } from '../../common/units/format.js';
import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { BeadPositionCard } from '../../components/bead-slider/BeadPositionCard.js';
import { BeadSlider } from '../../components/bead-slider/BeadSlider.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { CouponViewer } from '../../components/coupon-scene/CouponViewer.js';
import { CouponSubtitle, formatCouponHeading } from '../../components/coupon/CouponCaption.js';
import { CouponGate } from '../../components/coupon/CouponGate.js';
import { CouponTags } from '../../components/coupon/CouponTags.js';
import { DeleteCouponSheet } from '../../components/coupon/DeleteCouponSheet.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { ScrollArea } from '../../components/ScrollArea.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';
import { Spotlight } from '../../components/Spotlight.js';
import { useCouponDeletion } from '../../hooks/useCouponDeletion.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useUnits } from '../../hooks/useUnits.js';
import { CouponLinks } from './CouponLinks.js';

function ViewerCard({ weld: { coupon, geometry }, cut, hasTags, onToggleCut }) {
  return (
    <Card style={styles.viewerCard}>
      <Row style={styles.viewerHeading}>
        <View style={styles.subtitle}>
          <CouponSubtitle coupon={coupon} />
        </View>
        <Button variant="text" label={cut.isOpen ? 'Close cut' : 'Cut open'} onPress={onToggleCut} />
      </Row>
      <View style={styles.fill}>
        <Spotlight />
        <CouponViewer geometry={geometry} cutAtIn={cut.isOpen ? cut.distanceIn : null} style={styles.fill} />
        {hasTags && <CouponTags coupon={coupon} style={styles.tags} />}
      </View>
    </Card>
  );
}

function CutControl({ weld, cut, onMove }) {
  const units = useUnits();
  const defects = useMemo(() => listJudgedDefects(weld, weld.coupon.judge), [weld]);
  return (
    <BeadPositionCard
      heading={cut.isOpen ? `Cut at ${formatDistance(cut.distanceIn, units).text}` : 'Drag to cut'}
      defects={findDefectsAt(defects, cut.distanceIn)}
    >
      <BeadSlider label="Cut position" distanceIn={cut.distanceIn} defects={defects} onChange={onMove} />
    </BeadPositionCard>
  );
}

/** Cut View and Run Log start where the coupon is cut open. */
function CouponActions({ couponId, cut }) {
  const navigation = useNavigation();
  const params = cut.isOpen ? { couponId, distanceIn: cut.distanceIn } : { couponId };
  return (
    <ButtonRow>
      <Button label="Cut" onPress={() => navigation.navigate('CutView', params)} />
      <Button label="Run log" onPress={() => navigation.navigate('RunLog', params)} />
      <Button variant="primary" label="Share" onPress={() => navigation.navigate('Share', { couponId })} />
    </ButtonRow>
  );
}

function CouponDetail({ weld }) {
  const navigation = useNavigation();
  const [cut, setCut] = useState({ isOpen: false, distanceIn: COUPON_LENGTH_IN / 2 });
  const [deletionSheetProps, requestDeletion] = useCouponDeletion();
  // A short viewer has no free space for the tags.
  const isShortScreen = useIsShortScreen();
  const { coupon } = weld;
  return (
    <Screen
      title={formatCouponHeading(coupon)}
      titleAccessory={
        <IconButton
          icon="trash-can-outline"
          label="Delete"
          tone="textMuted"
          onPress={() => requestDeletion(coupon)}
          style={styles.deleteButton}
        />
      }
      isScrollable={false}
      footer={
        <>
          <ShortDisclaimer />
          <CouponActions couponId={coupon.id} cut={cut} />
        </>
      }
    >
      <ViewerCard
        weld={weld}
        cut={cut}
        hasTags={!isShortScreen}
        onToggleCut={() => setCut({ ...cut, isOpen: !cut.isOpen })}
      />
      {/* The viewer takes every drag, so only the part below it scrolls. */}
      <ScrollArea contentStyle={styles.details}>
        <CutControl weld={weld} cut={cut} onMove={(distanceIn) => setCut({ isOpen: true, distanceIn })} />
        {isShortScreen && <CouponTags coupon={coupon} />}
        <CouponLinks weld={weld} />
      </ScrollArea>
      <DeleteCouponSheet {...deletionSheetProps} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}

export function CouponDetailScreen({ route }) {
  return (
    <CouponGate couponId={route.params.couponId} title="Coupon">
      {(weld) => <CouponDetail key={weld.coupon.id} weld={weld} />}
    </CouponGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  deleteButton: { marginRight: -spacing.md },
  viewerCard: { flex: 1, minHeight: 220, padding: 0 },
  viewerHeading: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  subtitle: { flex: 1, paddingVertical: spacing.xs },
  tags: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  details: { gap: spacing.md },
});
