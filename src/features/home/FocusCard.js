import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HOME_TREND_LENGTH } from '../../common/storage/screenQueries.js';
import { spacing } from '../../common/theme/theme.js';
import { formatPercent } from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { TrendBars } from '../../components/TrendBars.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';

/** The last coupon's focus tip. It opens that coupon's inspection, which explains the tip. */
export function FocusCard({ coupon, trend }) {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const trendText = `Time in band: ${formatPercent(coupon.timeInBand)}`;
  return (
    <Card
      label={`Work on next: ${coupon.focusTip}. ${trendText}`}
      onPress={() => navigation.navigate('Inspection', { couponId: coupon.id })}
      style={isShortScreen && styles.shortCard}
    >
      <Row gap="md">
        <View style={styles.texts}>
          <Text variant="label" tone="accent">
            Work on next
          </Text>
          <Text variant="title">{coupon.focusTip}</Text>
          <Text variant="caption" tone="textMuted">
            {trendText}
          </Text>
        </View>
        <TrendBars fractions={trend} barCount={HOME_TREND_LENGTH} style={styles.trend} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shortCard: { paddingVertical: spacing.md },
  texts: { flex: 1 },
  trend: { width: '27%', height: 48 },
});
