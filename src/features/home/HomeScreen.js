import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { queryHome } from '../../common/storage/screenQueries.js';
import { sizes, spacing } from '../../common/theme/theme.js';
import { Card } from '../../components/Card.js';
import { DeleteCouponSheet } from '../../components/coupon/DeleteCouponSheet.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';
import { StorageFailureMessage } from '../../components/StorageFailureMessage.js';
import { Text } from '../../components/Text.js';
import { useCouponDeletion } from '../../hooks/useCouponDeletion.js';
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery.js';
import { FocusCard } from './FocusCard.js';
import { CompactLastCouponCard, DraftCard, FirstWeldCard, LastCouponCard } from './HeroCards.js';
import { HomeActions } from './HomeActions.js';
import { HomeLinks } from './HomeLinks.js';
import { OlderDrafts } from './OlderDrafts.js';
import { UnsavedNotice } from './UnsavedNotice.js';

function HomeHeader() {
  const navigation = useNavigation();
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" aria-label="Hoodtime" variant="display">
        HOOD
        <Text variant="display" tone="accent">
          TIME
        </Text>
      </Text>
      <IconButton
        icon="cog-outline"
        label="Settings"
        tone="textMuted"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

function HomeContent({ lastCoupon, drafts, trend, couponCount, passedJointCount, unsavedWelds }) {
  const [deletionSheetProps, requestDeletion] = useCouponDeletion();
  const navigation = useNavigation();
  const [draft, ...olderDrafts] = drafts;
  const inspectDraft = () => navigation.navigate('Inspection', { couponId: draft.id });
  const openLastCoupon = () => navigation.navigate('CouponDetail', { couponId: lastCoupon.id });
  return (
    <>
      {unsavedWelds.length > 0 && <UnsavedNotice welds={unsavedWelds} />}
      {!draft && !lastCoupon && <FirstWeldCard />}
      {draft && <DraftCard draft={draft} onInspect={inspectDraft} onDiscard={() => requestDeletion(draft)} />}
      {olderDrafts.length > 0 && <OlderDrafts drafts={olderDrafts} onDiscard={requestDeletion} />}
      {lastCoupon && !draft && <LastCouponCard coupon={lastCoupon} onPress={openLastCoupon} />}
      {lastCoupon && !draft && <FocusCard coupon={lastCoupon} trend={trend} />}
      <HomeLinks couponCount={couponCount} passedJointCount={passedJointCount} />
      {lastCoupon && draft && <CompactLastCouponCard coupon={lastCoupon} onPress={openLastCoupon} />}
      <DeleteCouponSheet {...deletionSheetProps} />
    </>
  );
}

export function HomeScreen() {
  const { status, data, reload } = useRepositoryQuery(queryHome);
  return (
    <Screen
      header={<HomeHeader />}
      footer={
        <>
          <ShortDisclaimer />
          <HomeActions repeatableCoupon={data?.repeatableCoupon} draft={data?.drafts[0]} />
        </>
      }
    >
      {status === 'loading' && <Card style={styles.placeholder} />}
      {status === 'failed' && <StorageFailureMessage onRetry={reload} />}
      {status === 'ready' && <HomeContent {...data} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.button, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  placeholder: { flexGrow: 1 },
});
