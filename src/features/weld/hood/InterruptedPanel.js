import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWeld } from '../../../common/store/weldSlice.js';
import { spacing } from '../../../common/theme/theme.js';
import { formatDistance } from '../../../common/units/format.js';
import { Button } from '../../../components/Button.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { Text } from '../../../components/Text.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { DecisionPanel } from './DecisionPanel.js';

export function InterruptedPanel({ session }) {
  const { passIndex } = useSelector(selectWeld);
  const lengthText = formatDistance(session.getAttempt().passRun.getLengthIn(), useUnits()).text;
  return (
    <DecisionPanel icon="pause-circle-outline" tone="warning" title="Weld interrupted">
      <Text tone="textMuted" style={styles.message}>
        {`The arc stopped after ${lengthText}. Pick up in the crater, or run the pass again.`}
      </Text>
      <ButtonRow canWrap>
        <Button label="Discard pass" onPress={() => session.beginPass(passIndex)} />
        <Button variant="primary" label="Continue pass" onPress={session.continuePass} />
      </ButtonRow>
    </DecisionPanel>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
