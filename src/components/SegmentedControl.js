import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../common/theme/theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function getSegmentTone(isSelected, isDisabled) {
  if (isDisabled) return 'steelDark';
  return isSelected ? 'text' : 'textMuted';
}

/**
 * One choice out of `options`. Segments wrap rather than shrink below the touch target size.
 *
 * @param {{ options: { value: *, label: string, isDisabled?: boolean }[] }} props
 */
export function SegmentedControl({ label, options, value, onChange, style, segmentStyle }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, segmentStyle]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                variant="captionStrong"
                tone={getSegmentTone(isSelected, option.isDisabled)}
                align="center"
                style={option.isDisabled && styles.disabledLabel}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Converts a table such as JOINTS or POSITIONS to `options`. */
export function createOptions(table, labelField = 'label') {
  return Object.entries(table).map(([value, entry]) => ({ value, label: entry[labelField] }));
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
  },
  segment: { flexGrow: 1, flexBasis: sizes.touchTarget, minHeight: sizes.touchTarget, padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 3,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedFace: { backgroundColor: colors.surfaceRaised, borderColor: colors.accent },
  disabledLabel: { textDecorationLine: 'line-through' },
});
