import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../common/store/weldSlice.js';
import { sizes, spacing } from '../../common/theme/theme.js';
import { JOINTS } from '../../common/welding/options.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { isCameraOff } from '../../hooks/useTracker.js';
import { useDisplayValue } from './session/useSessionValues.js';

export const HEADER_HEIGHT = sizes.touchTarget;

export function WeldHeader({ session, cameraStatus }) {
  const navigation = useNavigation();
  const { setup, passIndex } = useSelector(selectWeld);
  const isDetailLow = useDisplayValue(session, 'isDetailLow');
  const isGyroOnly = isCameraOff(cameraStatus) || (cameraStatus === 'on' && isDetailLow);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      <Text role="heading" variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {`${JOINTS[setup.joint].shortLabel} · Pass ${passIndex + 1} of ${setup.passCount}`}
      </Text>
      <Tag
        tone="info"
        icon={isGyroOnly ? 'rotate-orbit' : 'camera-outline'}
        label={isGyroOnly ? 'Gyro' : 'Camera'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  title: { flex: 1 },
});
