import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getDoorChartMachine, getDoorChartRow, getDoorChartRows } from '../welding/doorChart.js';
import { setupSchema } from '../welding/setupSchema.js';
import { resetUserData } from './settingsSlice.js';

const DEFAULT_WORKPIECE = { joint: 'bead_on_plate', position: 'flat', thicknessIn: 0.1875 };

const DEFAULT_SETUP = {
  ...DEFAULT_WORKPIECE,
  passCount: 1,
  judge: 'aws',
  torch: { neckBendDeg: 40, neckLengthIn: 4 },
  machine: getDoorChartMachine(DEFAULT_WORKPIECE),
};

/** The difficulty and the hand are stored with the settings. */
export const storedSetupSchema = setupSchema
  .omit({ difficulty: true, hand: true })
  .refine((setup) => getDoorChartRow(setup) !== null)
  .catch(DEFAULT_SETUP);

export const setupSlice = createSlice({
  name: 'setup',
  initialState: DEFAULT_SETUP,
  reducers: {
    /** Changes the joint, position or thickness. Machine values follow the chart until they are edited. */
    updateWorkpiece(setup, { payload: changes }) {
      Object.assign(setup, changes);
      const chartRow = getDoorChartRow(setup) ?? getDoorChartRows(setup)[0];
      setup.thicknessIn = chartRow.thicknessIn;
      setup.passCount = chartRow.passCount;
      if (setup.machine.fromDoorChart) setup.machine = getDoorChartMachine(setup);
    },
    /** Changes the pass count, judge, torch or machine. */
    updateSetup(setup, { payload: changes }) {
      Object.assign(setup, changes);
    },
  },
  extraReducers: (builder) => builder.addCase(resetUserData, () => DEFAULT_SETUP),
});

export const { updateWorkpiece, updateSetup } = setupSlice.actions;

/** Returns the complete WeldSetup that the next weld would use. */
export const selectWeldSetup = createSelector(
  [(state) => state.setup, (state) => state.settings.difficulty, (state) => state.settings.hand],
  (setup, difficulty, hand) => setupSchema.parse({ ...setup, difficulty, hand }),
);
