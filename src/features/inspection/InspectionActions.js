import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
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
    <ButtonRow>
      <Button label="Redo pass" onPress={() => openPass(completedPassCount - 1)} />
      <Button variant="primary" label="Next pass" onPress={() => openPass(completedPassCount)} />
    </ButtonRow>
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
    <ButtonRow>
      <Button label="Run it again" onPress={repeatWeld} />
      <Button variant="primary" label="Save" onPress={saveAndLeave} />
    </ButtonRow>
  );
}
