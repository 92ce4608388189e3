import { StyleSheet, View } from 'react-native';
import { colors } from '../../common/theme/theme.js';
import { Text } from '../../components/Text.js';

export const DEFECT_NUMBER_SIZE = 26;

/** The number that ties a pin on the bead to its row in the list. */
export function DefectNumber({ number, tone }) {
  return (
    <View style={[styles.circle, { backgroundColor: colors[tone] }]}>
      <Text variant="captionStrong" tone="onAccent" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DEFECT_NUMBER_SIZE,
    height: DEFECT_NUMBER_SIZE,
    borderRadius: DEFECT_NUMBER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
