import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../common/theme/theme.js';
import { JOINTS } from '../../common/welding/options.js';
import { JointIcon } from '../../components/JointIcon.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

export function JointPicker({ value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Joint" align="stretch">
      {Object.entries(JOINTS).map(([joint, { label, shortLabel }]) => (
        <Touchable
          key={joint}
          role="radio"
          label={label}
          aria-checked={joint === value}
          onPress={() => onChange(joint)}
          style={[styles.tile, joint === value && styles.selectedTile]}
        >
          <JointIcon joint={joint} />
          <Text variant="captionStrong" tone={joint === value ? 'text' : 'textMuted'} align="center">
            {shortLabel}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    // A tile widens for a long label instead of wrapping it.
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
});
