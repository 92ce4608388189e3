import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { Button } from '../../../components/Button.js';
import { MachinePanel } from '../../../components/machine-panel/MachinePanel.js';
import { Sheet } from '../../../components/Sheet.js';

/** Edits the coming pass's machine settings. They apply when the sheet closes, however it is closed. */
export function MachineSheet({ session, isVisible, onClose }) {
  const { setup, machine, passIndex } = useSelector(selectWeld);
  const [editedMachine, setEditedMachine] = useState(null);

  function applyAndClose() {
    if (editedMachine) session.setMachine(editedMachine);
    setEditedMachine(null);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Settings for pass ${passIndex + 1}`}
      onDismiss={applyAndClose}
      footer={<Button variant="primary" label="Use these settings" onPress={applyAndClose} />}
    >
      <MachinePanel setup={setup} machine={editedMachine ?? machine} onChange={setEditedMachine} />
    </Sheet>
  );
}
