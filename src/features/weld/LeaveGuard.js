import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { hasUnfinishedBead, selectWeld } from '../../common/store/weldSlice.js';
import { formatCount } from '../../common/units/format.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';

/** The navigation actions of "Done" and "Finish later". */
const CONFIRMED_ACTION_TYPES = ['REPLACE', 'POP_TO_TOP'];

function getLeaveMessage(weld, finishedPassCount) {
  if (finishedPassCount === 0) return "The bead you're on will be lost.";
  const passesText = formatCount(finishedPassCount, 'finished pass', 'finished passes');
  const keptText = weld.hasSaveFailed
    ? `Saving failed, so your ${passesText} will last only until Hoodtime closes.`
    : `Finish later keeps your ${passesText} on Home. Discard deletes the whole weld.`;
  return hasUnfinishedBead(weld) ? `The bead you're on will be lost. ${keptText}` : keptText;
}

/**
 * Asks before the close button or Android's back button leaves a pass that has metal on it. Between passes
 * it leaves for Home, which offers to resume, instead of for the previous screen.
 */
export function LeaveGuard({ session, isActive }) {
  const navigation = useNavigation();
  const weld = useSelector(selectWeld);
  const [leaveAction, setLeaveAction] = useState(null);
  const finishedPassCount = session.draft.getPasses().length;
  const needsConfirmation = weld.hasStruck || weld.hasSaveFailed;

  usePreventRemove(isActive && (needsConfirmation || finishedPassCount > 0), ({ data: { action } }) => {
    if (CONFIRMED_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (needsConfirmation) {
      session.interruptPass();
      setLeaveAction(action);
    } else {
      finishLater();
    }
  });

  function finishLater() {
    setLeaveAction(null);
    navigation.popToTop();
  }

  function discardWeld() {
    setLeaveAction(null);
    navigation.dispatch(leaveAction);
    session.draft.removePassesFrom(0);
  }

  const buttons = (
    <>
      <Button variant="destructive" label="Discard weld" onPress={discardWeld} />
      {finishedPassCount > 0 && <Button label="Finish later" onPress={finishLater} />}
      <Button label="Keep welding" onPress={() => setLeaveAction(null)} />
    </>
  );
  return (
    <Sheet
      isVisible={leaveAction !== null}
      title="Leave this weld?"
      onDismiss={() => setLeaveAction(null)}
      footer={buttons}
    >
      <Text tone="textMuted">{getLeaveMessage(weld, finishedPassCount)}</Text>
    </Sheet>
  );
}
