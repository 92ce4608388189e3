import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../common/theme/theme.js';
import { Card } from '../../components/Card.js';
import { ThumbnailPlaceholder } from './CouponThumbnail.js';

const ROW_OPACITIES = [1, 0.7, 0.45, 0.2];

/** Empty rows in the list's own layout, shown while the first page loads. */
export function CouponListPlaceholder() {
  return (
    <View accessible role="progressbar" aria-label="Loading coupons" style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <ThumbnailPlaceholder />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, overflow: 'hidden' },
  card: { padding: 0 },
  lines: { gap: spacing.sm, padding: spacing.lg },
  line: { width: '65%', height: 12, borderRadius: radii.tag, backgroundColor: colors.surfaceRaised },
  titleLine: { width: '40%', height: 18 },
});
