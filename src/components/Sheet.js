import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../common/theme/theme.js';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import { ScrollArea } from './ScrollArea.js';
import { Text } from './Text.js';
import { TouchGuard } from './TouchGuard.js';

/**
 * A modal panel at the bottom of the screen. The backdrop and Android's back button call `onDismiss`.
 * It renders outside the navigator, so `children` cannot call navigation hooks.
 */
export function Sheet({ isVisible, title, onDismiss, footer, children }) {
  const insets = useSafeAreaInsets();
  // An incoming link can open a screen over this one, and the portal would stay above it.
  const isScreenFocused = useIsFocused();
  const [hasOpened, setHasOpened] = useState(false);
  if (isVisible && !hasOpened) setHasOpened(true);
  const sizeStyle = {
    // On iOS, Paper splits the sheet into two views, and flexShrink reaches only the outer one.
    maxHeight: useWindowDimensions().height - insets.top,
    paddingBottom: useBottomPadding(),
  };
  return (
    <Portal>
      <Modal
        visible={isVisible && isScreenFocused}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, sizeStyle]}
      >
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <ScrollArea contentStyle={styles.content}>{children}</ScrollArea>
        <View style={styles.footer}>{footer}</View>
      </Modal>
      {hasOpened && <TouchGuard key={isVisible} />}
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    marginHorizontal: -1,
  },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
