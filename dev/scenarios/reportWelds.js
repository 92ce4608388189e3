// The welds behind the Inspection, Cut View and Run Log scenarios.

import { createGradedWeld } from '../../src/common/grading/gradedWeld.js';
import { createChartSetup, createFirstPassRun, runScriptedArc } from '../scripted-welder/scriptedWeld.js';

function createTechnique(faults) {
  return { tremorGain: 1, ...faults };
}

/** Options for `createScriptedWeld`. The default joint is a flat 1/4 in T-joint. */
export const REPORT_WELDS = {
  clean: { technique: createTechnique() },
  rushedStretch: { technique: createTechnique({ excursion: { startIn: 3.3, endIn: 4.5, speedRatio: 1.7 } }) },
  minorDefects: {
    technique: createTechnique({ excursion: { startIn: 1.6, endIn: 2.6, stickoutIn: 0.95 } }),
  },
  failed: { machine: { gasCfh: 12 }, technique: createTechnique({ speedRatio: 2, fillsCrater: false }) },
  slowPlate: { joint: 'bead_on_plate', technique: createTechnique({ speedRatio: 0.4 }) },
  coldLap: { machine: { volts: 17 }, technique: createTechnique() },
  plate: { joint: 'bead_on_plate', thicknessIn: 0.1875, technique: createTechnique() },
  lap: { joint: 'lap', thicknessIn: 0.1875, technique: createTechnique() },
  sheetLap: { joint: 'lap', thicknessIn: 0.0239, technique: createTechnique() },
  burnThrough: {
    joint: 'bead_on_plate',
    thicknessIn: 0.0598,
    technique: createTechnique({ speedRatio: 0.4 }),
  },
  missedRoot: { technique: createTechnique({ aimOffsetIn: 0.22 }) },
  threePassFillet: { thicknessIn: 0.375, technique: createTechnique() },
  eightPassGroove: { joint: 'v_groove', thicknessIn: 0.5, passCount: 8, technique: createTechnique() },
  grooveDraft: { joint: 'v_groove', thicknessIn: 0.375, completedPassCount: 2, technique: createTechnique() },
  verticalWeave: {
    position: 'vertical_up',
    technique: createTechnique({ tremorGain: 2.5, speedRatio: 0.8 }),
  },
  shortBead: { technique: createTechnique({ lengthRatio: 0.5 }) },
  gyroStretch: {
    technique: createTechnique({ excursion: { startIn: 2, endIn: 3.2, trackingSource: 'gyro' } }),
  },
  gyroOnly: { technique: createTechnique({ trackingSource: 'gyro', travelDeg: 18 }) },
};

const BACK_STEP = { timeS: 20, durationS: 2.5, lengthMm: 28 };

/** A T-joint on which the welder goes back over part of the bead, then hurries on. */
export function createBackStepWeld() {
  const seed = 1;
  const setup = createChartSetup();
  const passRun = createFirstPassRun(setup, seed);
  function addSample(sample, isArcOn) {
    const retreatMm =
      BACK_STEP.lengthMm * Math.exp(-(((sample.timeS - BACK_STEP.timeS) / BACK_STEP.durationS) ** 2));
    passRun.addSample({ ...sample, distanceMm: sample.distanceMm - retreatMm }, isArcOn);
  }
  runScriptedArc({ ...passRun, addSample }, { setup, technique: createTechnique(), seed });
  const { pass, geometry } = passRun.getResult();
  const createdAt = new Date().toISOString();
  return createGradedWeld({
    id: 'back-step',
    createdAt,
    setup,
    seed,
    passes: [pass],
    geometry,
    isDraft: false,
  });
}
