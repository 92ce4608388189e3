import { createScriptedWeld } from '../../dev/scripted-welder/scriptedWeld.js';
import { WELDER_PROFILES } from '../../dev/scripted-welder/welderProfiles.js';

let largestWeld = null;

/** Eight slow, shaky, porous weaves: the most samples and the least regular surface. Simulated once. */
export function getLargestWeld() {
  largestWeld ??= createScriptedWeld({
    joint: 'v_groove',
    position: 'vertical_up',
    thicknessIn: 0.5,
    passCount: 8,
    machine: { gasCfh: 10 },
    technique: WELDER_PROFILES.novice.technique,
  });
  return largestWeld;
}
