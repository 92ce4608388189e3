import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { JOINTS, POSITIONS } from '../../common/welding/options.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';

const JOINT_RECORD_COUNT = Object.keys(JOINTS).length * Object.keys(POSITIONS).length;

function LinkTile({ routeName, icon, caption }) {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  return (
    <Card
      label={routeName}
      onPress={() => navigation.navigate(routeName)}
      style={[styles.tile, isShortScreen && styles.shortTile]}
    >
      <Row gap="xs" justify="space-between" style={styles.heading}>
        <Text variant="title">{routeName}</Text>
        <Icon name={icon} />
      </Row>
      <Text variant="caption" tone="textMuted">
        {caption}
      </Text>
    </Card>
  );
}

export function HomeLinks({ couponCount, passedJointCount }) {
  return (
    <Row gap="md" align="stretch">
      <LinkTile
        routeName="Coupons"
        icon="cube-outline"
        caption={couponCount > 0 ? `${couponCount} saved` : 'None yet'}
      />
      <LinkTile
        routeName="Records"
        icon="trophy-outline"
        caption={`${passedJointCount} of ${JOINT_RECORD_COUNT} passed`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  shortTile: { paddingVertical: spacing.sm },
  heading: { flexWrap: 'wrap-reverse' },
});
