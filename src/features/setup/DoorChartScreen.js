import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { updateSetup, updateWorkpiece } from '../../common/store/setupSlice.js';
import { getDoorChartMachine, getDoorChartRows } from '../../common/welding/doorChart.js';
import { POSITIONS } from '../../common/welding/options.js';
import { Screen } from '../../components/Screen.js';
import { createOptions, SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';
import { DoorChartTable } from './DoorChartTable.js';
import { JointPicker } from './JointPicker.js';

/** The wire's trade size in each unit system. */
const WIRE_SIZES = { in: '0.030 in', mm: '0.8 mm' };

export function DoorChartScreen({ navigation }) {
  const dispatch = useDispatch();
  const units = useUnits();
  const setup = useSelector((state) => state.setup);
  const [joint, setJoint] = useState(setup.joint);
  const [position, setPosition] = useState(setup.position);
  const isSetupTable = joint === setup.joint && position === setup.position;

  function applyRow(thicknessIn) {
    const workpiece = { joint, position, thicknessIn };
    dispatch(updateWorkpiece(workpiece));
    dispatch(updateSetup({ machine: getDoorChartMachine(workpiece) }));
    navigation.goBack();
  }

  return (
    <Screen title="Door chart">
      <Text variant="caption" tone="textMuted">
        Mild steel, {WIRE_SIZES[units]} ER70S-6 wire and 75/25 gas.{'\n'}Tap a row to use it.
      </Text>
      <JointPicker value={joint} onChange={setJoint} />
      <SegmentedControl
        label="Position"
        options={createOptions(POSITIONS)}
        value={position}
        onChange={setPosition}
      />
      <DoorChartTable
        chartRows={getDoorChartRows({ joint, position })}
        selectedThicknessIn={isSetupTable ? setup.thicknessIn : null}
        onSelect={applyRow}
      />
      <Text variant="caption" tone="textMuted">
        These values are calculated for this app. On a real machine, start from the chart inside its door.
      </Text>
    </Screen>
  );
}
