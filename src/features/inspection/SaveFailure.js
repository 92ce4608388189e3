import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../common/theme/theme.js';
import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';

/** Stays above the screen's buttons while the weld is not stored. `saveRetry` is from `useSaveRetry`. */
export function SaveFailure({ saveRetry }) {
  const { retryStatus, ensureSaved, isConfirmingLeave, confirmLeave, cancelLeave } = saveRetry;
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="alert-circle-outline" size={20} tone="error" />
      <View style={styles.texts}>
        <Text variant="captionStrong" tone="error">
          {retryStatus === 'failed' ? 'Still not saved' : 'Not saved yet'}
        </Text>
        <Text variant="footnote">Your phone may be full.</Text>
      </View>
      <Button variant="text" label="Save again" isDisabled={retryStatus === 'saving'} onPress={ensureSaved} />
      <ConfirmSheet
        isVisible={isConfirmingLeave}
        title="Leave without saving?"
        message="This weld is not stored on your phone. It will be lost when the app closes."
        confirmLabel="Leave anyway"
        cancelLabel="Stay"
        onConfirm={confirmLeave}
        onCancel={cancelLeave}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.error, 0.1),
  },
  texts: { flex: 1 },
});
