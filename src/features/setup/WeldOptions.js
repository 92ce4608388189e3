import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatTorch } from '../../common/couponLabels.js';
import { JUDGE_DISCLAIMER } from '../../common/disclaimer.js';
import { setDifficulty } from '../../common/store/settingsSlice.js';
import { updateSetup } from '../../common/store/setupSlice.js';
import { spacing } from '../../common/theme/theme.js';
import { DIFFICULTIES, JOINTS, JUDGES } from '../../common/welding/options.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { Stepper } from '../../components/Stepper.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';
import { ChoiceSheet } from './ChoiceSheet.js';
import { TorchSheet } from './TorchSheet.js';
import { getPassCountWarning } from './workpieceWarnings.js';

function PassCountRow({ setup, onChange }) {
  const { maxPassCount } = JOINTS[setup.joint];
  if (maxPassCount === 1) return <ListRow title="Passes" value="Always 1 on this joint" />;
  const warning = getPassCountWarning(setup);
  return (
    <>
      <ListRow title="Passes">
        <Stepper
          label="Passes"
          range={{ min: 1, max: maxPassCount, step: 1 }}
          value={setup.passCount}
          onChange={onChange}
          style={styles.stepper}
        >
          <Text variant="readoutSmall" tone="accent">
            {setup.passCount}
          </Text>
        </Stepper>
      </ListRow>
      {warning && <Notice tone="warning" {...warning} style={styles.warning} />}
    </>
  );
}

/** Passes, judge, difficulty and torch. */
export function WeldOptions({ setup }) {
  const dispatch = useDispatch();
  const units = useUnits();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { judge, difficulty, torch } = setup;
  return (
    <>
      <ListCard>
        <PassCountRow setup={setup} onChange={(passCount) => dispatch(updateSetup({ passCount }))} />
        <ListRow title="Judge" value={JUDGES[judge].label} onPress={() => setOpenSheet('judge')} />
        <ListRow
          title="Difficulty"
          value={DIFFICULTIES[difficulty].label}
          onPress={() => setOpenSheet('difficulty')}
        />
        <ListRow title="Torch" value={formatTorch(torch, units)} onPress={() => setOpenSheet('torch')} />
      </ListCard>
      <ChoiceSheet
        isVisible={openSheet === 'judge'}
        title="Judge"
        note={`${JUDGE_DISCLAIMER} You can compare all three after the weld.`}
        choices={JUDGES}
        value={judge}
        onChange={(nextJudge) => dispatch(updateSetup({ judge: nextJudge }))}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isVisible={openSheet === 'difficulty'}
        title="Difficulty"
        note="The target bands and the judge's limits are the same at every level. Fine-tune the sensitivity in Settings."
        choices={DIFFICULTIES}
        value={difficulty}
        onChange={(nextDifficulty) => dispatch(setDifficulty(nextDifficulty))}
        onClose={closeSheet}
      />
      <TorchSheet
        isVisible={openSheet === 'torch'}
        torch={torch}
        onChange={(nextTorch) => dispatch(updateSetup({ torch: nextTorch }))}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.sm, marginRight: -spacing.md },
  warning: { marginBottom: spacing.md },
});
