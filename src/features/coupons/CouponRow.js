import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii, spacing } from '../../common/theme/theme.js';
import { CouponCaption, describeCoupon } from '../../components/coupon/CouponCaption.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { CouponThumbnail } from './CouponThumbnail.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
/** Leaves the screen's left edge to iOS's swipe-back. */
const SWIPE_HIT_SLOP = { left: -40 };

/** Hidden from screen readers, which get the row's own Delete action. */
function SwipeDeleteButton({ onPress }) {
  return (
    <Touchable aria-hidden onPress={onPress} style={styles.swipeButton}>
      <Icon name="trash-can-outline" tone="onAccent" />
      <Text variant="captionStrong" tone="onAccent">
        Delete
      </Text>
    </Touchable>
  );
}

/** A swipe to the left reveals Delete. With `isEditing`, a button does the same. */
export const CouponRow = memo(function CouponRow({ coupon, isEditing, onOpen, onDelete }) {
  const swipeableRef = useRef(null);
  // The touch that ends a swipe must not also open the coupon.
  const isSwipedRef = useRef(false);
  const description = describeCoupon(coupon);

  function requestDeletion() {
    swipeableRef.current.close();
    onDelete(coupon);
  }

  return (
    <View testID="coupon-row">
      <Swipeable
        ref={swipeableRef}
        enabled={!isEditing}
        hitSlop={SWIPE_HIT_SLOP}
        overshootFriction={8}
        renderRightActions={() => <SwipeDeleteButton onPress={requestDeletion} />}
        onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
        onSwipeableClose={() => (isSwipedRef.current = false)}
        containerStyle={styles.swipeable}
      >
        <Touchable
          label={description}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDeletion}
          onPress={() => !isSwipedRef.current && onOpen(coupon)}
          style={styles.card}
        >
          <CouponThumbnail coupon={coupon} />
          <CouponCaption hasTags coupon={coupon} style={styles.caption} />
        </Touchable>
      </Swipeable>
      {isEditing && (
        <IconButton
          icon="trash-can-outline"
          tone="onAccent"
          style={styles.deleteButton}
          label={`Delete ${description}`}
          onPress={requestDeletion}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  deleteButton: { position: 'absolute', top: spacing.md, right: spacing.lg, backgroundColor: colors.error },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  swipeButton: {
    width: 88,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
});
