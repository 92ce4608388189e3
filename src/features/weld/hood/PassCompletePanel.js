import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { computeTimeInBand } from '../../../common/grading/timeInBand.js';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { spacing } from '../../../common/theme/theme.js';
import { formatDistance, formatPercent } from '../../../common/units/format.js';
import { getFillFraction } from '../../../common/welding/jointFill.js';
import { Button } from '../../../components/Button.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { Icon } from '../../../components/Icon.js';
import { Readout } from '../../../components/Readout.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { DecisionPanel } from './DecisionPanel.js';

function PassSummary({ session: { setup, draft }, passIndex }) {
  const pass = draft.getPasses()[passIndex];
  const units = useUnits();
  // "Discard weld" removes the pass while the screen is still sliding away.
  if (!pass) return null;
  const { value, unit } = formatDistance(pass.lengthIn, units);
  return (
    <Row style={styles.summary}>
      <Readout label="Length" value={value} unit={unit} style={styles.fill} />
      <Readout label="In band" value={formatPercent(computeTimeInBand([pass]).overall)} style={styles.fill} />
      {setup.passCount > 1 ? (
        <Readout
          label="Filled"
          value={formatPercent(getFillFraction(setup, draft.getGeometryBefore(passIndex + 1)))}
          style={styles.fill}
        />
      ) : (
        <Readout label="Arc time" value={Math.round(pass.durationS)} unit="s" style={styles.fill} />
      )}
    </Row>
  );
}

function SaveFailure({ onRetry }) {
  return (
    <Row role="alert">
      <Icon name="alert-circle-outline" tone="error" />
      <Text variant="caption" tone="error" style={styles.fill}>
        Not saved yet. Free up some storage.
      </Text>
      <Button variant="text" label="Save again" onPress={onRetry} />
    </Row>
  );
}

export function PassCompletePanel({ session }) {
  const navigation = useNavigation();
  const { couponId, setup, passIndex, hasSaveFailed } = useSelector(selectWeld);
  const isLastPass = passIndex === setup.passCount - 1;

  function finishWeld() {
    // The repository opens the weld at once, and Inspection reports a failed save.
    session.draft.savePasses({ isDraft: false });
    navigation.replace('Inspection', { couponId, isNewWeld: true });
  }

  return (
    <DecisionPanel
      icon="check-circle-outline"
      tone="success"
      title={setup.passCount > 1 ? `Pass ${passIndex + 1} complete` : 'Pass complete'}
    >
      <PassSummary session={session} passIndex={passIndex} />
      {hasSaveFailed && <SaveFailure onRetry={() => session.draft.savePasses()} />}
      <ButtonRow canWrap>
        <Button label="Redo pass" onPress={() => session.beginPass(passIndex)} />
        <Button label="Restart in crater" onPress={session.continuePass} />
      </ButtonRow>
      {isLastPass ? (
        <Button variant="primary" label="Done" onPress={finishWeld} />
      ) : (
        <ButtonRow canWrap>
          <Button label="Inspect" onPress={() => navigation.navigate('Inspection', { couponId })} />
          <Button variant="primary" label="Next pass" onPress={() => session.beginPass(passIndex + 1)} />
        </ButtonRow>
      )}
    </DecisionPanel>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: spacing.xs },
  fill: { flex: 1 },
});
