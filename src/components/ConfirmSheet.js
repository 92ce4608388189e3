import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({ isVisible, title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const buttons = (
    <>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel} onPress={onCancel} />
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onCancel} footer={buttons}>
      <Text tone="textMuted">{message}</Text>
    </Sheet>
  );
}
