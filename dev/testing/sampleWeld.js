import { createScriptedWeld } from '../scripted-welder/scriptedWeld.js';

/** A finished weld that is quick to simulate, for tests that need any weld at all. */
export function createSampleWeld() {
  return createScriptedWeld({ joint: 'lap', position: 'flat', thicknessIn: 0.125 });
}
