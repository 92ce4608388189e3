import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../common/theme/theme.js';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { ScrollArea } from './ScrollArea.js';
import { Text } from './Text.js';

function TitleBar({ title, children }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.titleBar}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/**
 * Owns the safe areas, the title bar, scrolling and the fixed `footer` that holds the main buttons.
 * `header` replaces the title bar, and `titleAccessory` is placed at its right end.
 */
export function Screen({
  title,
  titleAccessory,
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: useBottomPadding() };
  const bodyStyle = [styles.content, !footer && bottomPadding, contentStyle];
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {title && <TitleBar title={title}>{titleAccessory}</TitleBar>}
      {isScrollable ? (
        <ScrollArea hasCue={Boolean(footer)} style={styles.fill} contentStyle={bodyStyle}>
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.fill, bodyStyle]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  titleBar: { minHeight: sizes.button, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
