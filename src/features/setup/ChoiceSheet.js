import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

function ChoiceRow({ label, description, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow title={label} subtitle={description}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          tone={isSelected ? 'accent' : 'textMuted'}
        />
      </ListRow>
    </Touchable>
  );
}

/** @param {{ choices: Record<string, { label: string, description: string }> }} props */
export function ChoiceSheet({ isVisible, title, note, choices, value, onChange, onClose }) {
  function selectChoice(choice) {
    if (choice !== value) onChange(choice);
    onClose();
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onDismiss={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ListCard>
        {Object.entries(choices).map(([choice, { label, description }]) => (
          <ChoiceRow
            key={choice}
            label={label}
            description={description}
            isSelected={choice === value}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ListCard>
      <Text variant="caption" tone="textMuted">
        {note}
      </Text>
    </Sheet>
  );
}
