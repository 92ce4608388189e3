import { updateSetup, updateWorkpiece } from '../../src/common/store/setupSlice.js';
import { createScreenScenario } from './screenScenario.js';

const T_JOINT = { joint: 't_joint', position: 'flat', thicknessIn: 0.25 };
const THICK_GROOVE = { joint: 'v_groove', position: 'vertical_up', thicknessIn: 0.375 };

function createSetupScenario({ workpiece = T_JOINT, machine, passCount, ...steps }) {
  function prepareRoute({ store: { dispatch, getState } }) {
    dispatch(updateWorkpiece(workpiece));
    if (machine) {
      dispatch(updateSetup({ machine: { ...getState().setup.machine, ...machine, fromDoorChart: false } }));
    }
    if (passCount) dispatch(updateSetup({ passCount }));
  }
  return createScreenScenario('Setup', { ...steps, prepareRoute });
}

export const SETUP_SCENARIOS = {
  'setup-from-chart': createSetupScenario({}),
  'setup-options': createSetupScenario({ scrollText: 'Torch' }),
  'setup-edited-mm': createSetupScenario({
    machine: { volts: 22.5, wireSpeedIpm: 430 },
    settings: { units: 'mm' },
  }),
  'setup-warnings-low': createSetupScenario({
    machine: { volts: 16, wireSpeedIpm: 200, gasCfh: 10, shade: 9 },
    scrollText: 'Wire speed is low',
  }),
  'setup-warnings-high': createSetupScenario({
    workpiece: { joint: 'lap', thicknessIn: 0.0598 },
    machine: { volts: 28, wireSpeedIpm: 500, gasCfh: 50, shade: 13 },
    scrollText: 'Wire speed is high',
  }),
  'setup-warning-unusual': createSetupScenario({
    workpiece: { position: 'vertical_up', thicknessIn: 0.0239 },
  }),
  'setup-warning-underfill': createSetupScenario({
    workpiece: THICK_GROOVE,
    passCount: 1,
    scrollText: /won't fill/,
  }),
  'setup-warning-overfill': createSetupScenario({ passCount: 6, scrollText: /overfill/ }),
  'setup-disabled-choice': createSetupScenario({ workpiece: THICK_GROOVE }),
  'setup-judge': createSetupScenario({ control: /^Judge/ }),
  'setup-difficulty': createSetupScenario({ control: /^Difficulty/ }),
  'setup-torch': createSetupScenario({ control: /^Torch/ }),
  'setup-door-chart': createSetupScenario({ control: 'See the whole door chart' }),
  'setup-door-chart-mm': createSetupScenario({
    workpiece: THICK_GROOVE,
    settings: { units: 'mm' },
    control: 'See the whole door chart',
  }),
};
