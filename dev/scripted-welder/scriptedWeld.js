// Welds and grades a whole coupon with the scripted welder, through the modules that the Weld screen uses.

import { createGradedWeld } from '../../src/common/grading/gradedWeld.js';
import { getDoorChartMachine, getDoorChartRow } from '../../src/common/welding/doorChart.js';
import { createSetupGeometry, planPass } from '../../src/common/welding/passPlan.js';
import { createPassRun } from '../../src/common/welding/run/passRun.js';
import { createScriptedWelder } from './scriptedWelder.js';

const DEFAULT_SAMPLE_RATE_HZ = 30;
const DEFAULT_ID = '00000000-0000-4000-8000-000000000001';
const DEFAULT_CREATED_AT = '2026-01-15T16:12:00.000Z';

/** Returns a WeldSetup with the door chart's values for whatever is not given. `machine` may be partial. */
export function createChartSetup({
  joint = 't_joint',
  position = 'flat',
  thicknessIn = 0.25,
  passCount,
  judge = 'aws',
  hand = 'right',
  machine = {},
} = {}) {
  const work = { joint, position, thicknessIn };
  const chartMachine = getDoorChartMachine(work);
  const fromDoorChart = Object.entries(machine).every(([name, value]) => value === chartMachine[name]);
  return {
    ...work,
    passCount: passCount ?? getDoorChartRow(work).passCount,
    judge,
    difficulty: 'normal',
    hand,
    torch: { neckBendDeg: 40, neckLengthIn: 4 },
    machine: { ...chartMachine, ...machine, fromDoorChart },
  };
}

export function planFirstPass(setup) {
  return planPass({ setup, machine: setup.machine, geometry: createSetupGeometry(setup) });
}

export function createFirstPassRun(setup, seed = 1) {
  return createPassRun({ setup, machine: setup.machine, geometry: createSetupGeometry(setup), seed });
}

/** Feeds `passRun` one whole arc and its release. `onSample` is called after each sample with the arc on. */
export function runScriptedArc(passRun, { setup, technique = {}, seed, onSample }) {
  const { durationS, getSample } = createScriptedWelder({ setup, targets: passRun.targets, technique, seed });
  const intervalCount = Math.ceil(durationS * (technique.sampleRateHz ?? DEFAULT_SAMPLE_RATE_HZ));
  const intervalS = durationS / intervalCount;
  for (let index = 0; index <= intervalCount; index++) {
    passRun.addSample(getSample(index * intervalS), true);
    onSample?.();
  }
  passRun.addSample(getSample(durationS + intervalS), false);
}

/**
 * Returns a graded Weld. It takes the options of `createChartSetup`. `technique` is one for every pass,
 * or a function of the pass's index. A `completedPassCount` below the pass count gives a draft.
 */
export function createScriptedWeld({
  technique,
  seed = 1,
  id = DEFAULT_ID,
  createdAt = DEFAULT_CREATED_AT,
  completedPassCount,
  ...setupOptions
} = {}) {
  const setup = createChartSetup(setupOptions);
  const passes = [];
  let geometry = createSetupGeometry(setup);
  for (let index = 0; index < (completedPassCount ?? setup.passCount); index++) {
    const passRun = createPassRun({ setup, machine: setup.machine, geometry, seed });
    const passTechnique = typeof technique === 'function' ? technique(index) : technique;
    runScriptedArc(passRun, { setup, technique: passTechnique, seed: seed + index });
    const result = passRun.getResult();
    passes.push(result.pass);
    geometry = result.geometry;
  }
  const isDraft = passes.length < setup.passCount;
  return createGradedWeld({ id, createdAt, setup, seed, passes, geometry, isDraft });
}
