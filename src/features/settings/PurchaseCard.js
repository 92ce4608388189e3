import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconList } from '../../components/IconList.js';
import { Notice } from '../../components/Notice.js';
import { usePurchase } from './usePurchase.js';

const STATE_SUMMARIES = {
  none: {
    icon: 'bullhorn-variant-outline',
    title: 'Weld without ads',
    text: 'Ads only appear after a graded weld. One payment removes them for good.',
  },
  pending: {
    icon: 'clock-outline',
    title: 'Your purchase is pending',
    text: 'Ads stay on until the store confirms the payment.',
  },
  owned: {
    icon: 'check-decagram-outline',
    title: 'Ads are removed',
    text: 'Thank you for supporting Hoodtime.',
  },
};

const OUTCOME_NOTICES = {
  unavailable: {
    tone: 'warning',
    title: 'The store is unavailable',
    message: "You can't buy or restore right now. Anything you already own stays yours.",
  },
  failed: {
    tone: 'error',
    title: "That didn't go through",
    message: 'Check your store account and try again.',
  },
  restored: { tone: 'success', title: 'Purchase restored', message: 'You will see no more ads.' },
  nothing_to_restore: {
    title: 'Nothing to restore',
    message: 'This store account has no purchase. Check that you are signed in to the right one.',
  },
};

export function PurchaseCard() {
  const { purchaseState, activeRequest, outcome, buyProduct, restoreProduct } = usePurchase();
  const isBusy = activeRequest !== null;
  return (
    <Card style={styles.card}>
      <IconList items={[STATE_SUMMARIES[purchaseState]]} />
      {outcome && <Notice {...OUTCOME_NOTICES[outcome]} />}
      {purchaseState === 'none' && outcome !== 'unavailable' && (
        <Button
          variant="primary"
          label="Remove ads"
          isLoading={activeRequest === 'buy'}
          isDisabled={isBusy}
          onPress={buyProduct}
        />
      )}
      <Button
        label="Restore purchase"
        isLoading={activeRequest === 'restore'}
        isDisabled={isBusy}
        onPress={restoreProduct}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
