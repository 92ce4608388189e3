import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { COUPONS_PAGE_SIZE, queryCoupons } from '../../common/storage/screenQueries.js';
import { spacing } from '../../common/theme/theme.js';
import { Button } from '../../components/Button.js';
import { CouponImage } from '../../components/coupon/CouponImage.js';
import { DeleteCouponSheet } from '../../components/coupon/DeleteCouponSheet.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';
import { StateMessage } from '../../components/StateMessage.js';
import { StorageFailureMessage } from '../../components/StorageFailureMessage.js';
import { useCouponDeletion } from '../../hooks/useCouponDeletion.js';
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery.js';
import { CouponListPlaceholder } from './CouponListPlaceholder.js';
import { CouponRow } from './CouponRow.js';

/** The list is one query with a growing limit, so a write between two pages cannot repeat or skip a row. */
function usePagedCoupons() {
  const [limit, setLimit] = useState(COUPONS_PAGE_SIZE);
  const query = useCallback((repository) => queryCoupons(repository, limit), [limit]);
  const { status, data, reload } = useRepositoryQuery(query);

  function loadNextPage() {
    if (data.coupons.length < data.couponCount) setLimit(data.coupons.length + COUPONS_PAGE_SIZE);
  }

  return { status, coupons: data?.coupons ?? [], loadNextPage, reload };
}

function CouponList({ coupons, isEditing, onDelete, onEndReached }) {
  const navigation = useNavigation();
  const openCoupon = useCallback(
    ({ id }) => navigation.navigate('CouponDetail', { couponId: id }),
    [navigation],
  );
  return (
    <FlatList
      testID="coupon-list"
      data={coupons}
      renderItem={({ item }) => (
        <CouponRow coupon={item} isEditing={isEditing} onOpen={openCoupon} onDelete={onDelete} />
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      onEndReached={onEndReached}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

export function CouponsScreen({ navigation }) {
  const { status, coupons, loadNextPage, reload } = usePagedCoupons();
  const [isEditing, setIsEditing] = useState(false);
  const [deletionSheetProps, requestDeletion] = useCouponDeletion();
  const hasCoupons = coupons.length > 0;
  const isEmpty = status === 'ready' && !hasCoupons;

  const titleButtons = (
    <Row style={styles.titleButtons}>
      <Button variant="text" label="Import" onPress={() => navigation.navigate('Import')} />
      {hasCoupons && (
        <Button variant="text" label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
      )}
    </Row>
  );
  const newWeldButton = (
    <Button variant="primary" icon="flash" label="New weld" onPress={() => navigation.replace('Setup')} />
  );

  return (
    <Screen
      title="Coupons"
      titleAccessory={titleButtons}
      isScrollable={false}
      footer={isEmpty ? newWeldButton : <ShortDisclaimer />}
    >
      {status === 'loading' && <CouponListPlaceholder />}
      {status === 'failed' && <StorageFailureMessage onRetry={reload} />}
      {isEmpty && (
        <StateMessage
          picture={<CouponImage />}
          title="No coupons yet"
          message="Every weld you finish is kept here, to turn over, cut open or send to another welder."
        />
      )}
      {hasCoupons && (
        <CouponList
          coupons={coupons}
          isEditing={isEditing}
          onDelete={requestDeletion}
          onEndReached={loadNextPage}
        />
      )}
      <DeleteCouponSheet {...deletionSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleButtons: { gap: 0, marginRight: -spacing.sm },
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
