import { useDispatch, useSelector } from 'react-redux';
import { selectWeldSetup, updateSetup, updateWorkpiece } from '../../common/store/setupSlice.js';
import { POSITIONS } from '../../common/welding/options.js';
import { Button } from '../../components/Button.js';
import { MachinePanel } from '../../components/machine-panel/MachinePanel.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { createOptions, SegmentedControl } from '../../components/SegmentedControl.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';
import { EstimatesCard } from './EstimatesCard.js';
import { JointPicker } from './JointPicker.js';
import { ThicknessPicker } from './ThicknessPicker.js';
import { WeldOptions } from './WeldOptions.js';
import { getSuitabilityWarning } from './workpieceWarnings.js';

export function SetupScreen({ navigation }) {
  const dispatch = useDispatch();
  const setup = useSelector(selectWeldSetup);
  const suitabilityWarning = getSuitabilityWarning(setup);
  const startButton = (
    <Button variant="primary" label="Start welding" onPress={() => navigation.navigate('Weld', { setup })} />
  );
  return (
    <Screen title="Set up your weld" footer={startButton}>
      <JointPicker value={setup.joint} onChange={(joint) => dispatch(updateWorkpiece({ joint }))} />
      <SegmentedControl
        label="Position"
        options={createOptions(POSITIONS)}
        value={setup.position}
        onChange={(position) => dispatch(updateWorkpiece({ position }))}
      />
      <ThicknessPicker setup={setup} onChange={(thicknessIn) => dispatch(updateWorkpiece({ thicknessIn }))} />
      {suitabilityWarning && <Notice tone="warning" {...suitabilityWarning} />}
      <MachinePanel
        setup={setup}
        machine={setup.machine}
        onChange={(machine) => dispatch(updateSetup({ machine }))}
      />
      <EstimatesCard setup={setup} />
      <WeldOptions setup={setup} />
      <Button label="See the whole door chart" onPress={() => navigation.navigate('DoorChart')} />
      <ShortDisclaimer />
    </Screen>
  );
}
