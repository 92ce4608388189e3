import { createChartSetup, createFirstPassRun } from '../scripted-welder/scriptedWeld.js';
import { createScriptedWelder } from '../scripted-welder/scriptedWelder.js';

const SAMPLE_INTERVAL_S = 1 / 30;

/** A first pass that the scripted welder advances on request. It takes the options of `createChartSetup`. */
export function createLivePass({ technique = {}, seed = 1, ...setupOptions } = {}) {
  const setup = createChartSetup(setupOptions);
  const passRun = createFirstPassRun(setup, seed);
  const { durationS, getSample } = createScriptedWelder({ setup, targets: passRun.targets, technique, seed });
  const frame = { torch: getSample(0), isArcOn: false, hasStruck: false, paceDistanceMm: null };

  /** Welds until `fraction` of the pass's duration, and calls `onSample` after each sample. */
  function weldUntil(fraction, onSample) {
    while (frame.torch.timeS < fraction * durationS) {
      const torch = getSample(frame.torch.timeS + SAMPLE_INTERVAL_S);
      Object.assign(frame, { torch, isArcOn: true, hasStruck: true });
      passRun.addSample(torch, true);
      onSample?.();
    }
  }

  return { setup, passRun, frame, weldUntil };
}
