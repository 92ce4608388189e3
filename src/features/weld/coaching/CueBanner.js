import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../common/theme/theme.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useDisplayValue } from '../session/useSessionValues.js';
import { getCueTexts } from './cueTexts.js';

export function CueBanner({ session }) {
  const cueName = useDisplayValue(session, 'cueName');
  const isSetDown = useDisplayValue(session, 'isSetDown');
  if (!cueName || isSetDown) return null;
  const { icon, title, detail, tone = 'warning' } = getCueTexts(session.setup)[cueName];
  return (
    <Row testID="weld-cue" accessible role="alert" style={[styles.banner, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} size={26} tone="onAccent" />
      <View style={styles.texts}>
        <Text variant="title" tone="onAccent">
          {title}
        </Text>
        {detail && (
          <Text variant="captionStrong" tone="onAccent">
            {detail}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.sheet,
  },
  texts: { flexShrink: 1 },
});
