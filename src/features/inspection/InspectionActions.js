import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Row.js';
import { useRepeatSetup } from '../../hooks/useRepeatSetup.js';
import { useInterstitial } from './useInterstitial.js';

function DraftActions({ coupon: { id, completedPassCount } }) {
  const navigation = useNavigation();

  function openPass(nextPassIndex) {
    const isWeldOpen = navigation.getState().routes.some(({ name }) => name === 'Weld');
    if (isWeldOpen) navigation.popTo('Weld', { nextPassIndex }, { merge: true });
    else navigation.replace('Weld', { couponId: id, nextPassIndex });
  }

  return (
    <Row>
      <Button label="Redo pass" onPress={() => openPass(completedPassCount - 1)} style={styles.button} />
      <Button
        variant="primary"
        label="Next pass"
        onPress={() => openPass(completedPassCount)}
        style={styles.button}
      />
    </Row>
  );
}

/** A weld is stored when it is judged, so Save only has to store it if that failed. */
export function InspectionActions({ coupon, isNewWeld, ensureSaved }) {
  const navigation = useNavigation();
  const setup = useRepeatSetup(coupon);
  const showInterstitial = useInterstitial(isNewWeld && !coupon.isDraft);

  async function saveAndLeave() {
    if (!(await ensureSaved())) return;
    navigation.popTo('Home');
    showInterstitial();
  }

  function repeatWeld() {
    navigation.replace('Weld', { setup });
  }

  if (coupon.isDraft) return <DraftActions coupon={coupon} />;
  if (!isNewWeld) {
    const label = coupon.received ? 'Try this weld' : 'Run it again';
    return <Button variant="primary" icon="restart" label={label} onPress={repeatWeld} />;
  }
  return (
    <Row>
      <Button label="Run it again" onPress={repeatWeld} style={styles.button} />
      <Button variant="primary" label="Save" onPress={saveAndLeave} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
