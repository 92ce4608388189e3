// The simulated phone's commands for scenarios and end-to-end tests. They run faster than real time.

import { MM_PER_INCH } from '../../src/common/units/conversions.js';
import { appDriver } from '../preview/appDriver.js';
import { WELDER_PROFILES } from '../scripted-welder/welderProfiles.js';
import { STRIKE_PHASES } from './scriptedPass.js';
import { TRIGGER_SELECTOR } from './simulatedThumb.js';

/** Several times the slowest pass, in simulated time. */
const COMMAND_TIMEOUT_S = 900;

function getTechnique(welder, overrides) {
  const profile = WELDER_PROFILES[welder];
  if (!profile) {
    throw new Error(`Unknown welder "${welder}"; expected one of ${Object.keys(WELDER_PROFILES).join(', ')}`);
  }
  return { ...profile.technique, ...overrides };
}

export function createWeldCommands({ clock, switches, simulation, getPhase, areSensorsReady }) {
  async function runUntil(isDone) {
    const deadlineS = simulation.getTimeS() + COMMAND_TIMEOUT_S;
    await clock.fastForwardUntil(() => isDone() || simulation.getTimeS() > deadlineS);
    if (!isDone()) {
      throw new Error(`Timed out after ${COMMAND_TIMEOUT_S} simulated seconds in phase "${getPhase()}"`);
    }
  }

  /** Advances by `durationS`. A held clock stays held afterwards. */
  async function advanceClock(durationS) {
    const endTimeS = simulation.getTimeS() + durationS;
    await clock.fastForwardUntil(() => simulation.getTimeS() >= endTimeS);
  }

  /** Takes the Weld screen through the grip guide and the touch-off, if it still shows them. */
  async function prepareWeld() {
    await appDriver.waitUntil(() => getPhase() !== 'closed' && areSensorsReady());
    switches.setValues({ isClockHeld: false });
    if (getPhase() === 'grip') {
      await runUntil(simulation.hasSettled);
      await appDriver.pressControl(/^Start (touch-off|welding)$/);
      await appDriver.waitUntil(() => getPhase() !== 'grip');
    }
    await runUntil(() => getPhase() !== 'touch_off');
  }

  /** Continues the pass to its end, or to `pauseAtIn`, where it leaves the arc on and the clock held. */
  async function resumePass({ pauseAtIn = Infinity } = {}) {
    await appDriver.waitUntil(() => document.querySelector(TRIGGER_SELECTOR) && areSensorsReady());
    const isAtPause = () => simulation.getScript()?.getJointDistanceMm() >= pauseAtIn * MM_PER_INCH;
    await runUntil(() => !simulation.getScript() || (isAtPause() && getPhase() === 'arc_on'));
    switches.setValues({ isClockHeld: isAtPause() });
  }

  /** Welds the current pass. `technique` overrides fields of the `welder` profile's technique. */
  async function weldPass({ welder = 'ideal', technique, pauseAtIn } = {}) {
    const passTechnique = getTechnique(welder, technique);
    await prepareWeld();
    if (!STRIKE_PHASES.includes(getPhase())) throw new Error(`Cannot strike in phase "${getPhase()}"`);
    if (getPhase() === 'ready' && !simulation.getScript()) await runUntil(simulation.hasSettled);
    simulation.startScript(passTechnique);
    await resumePass({ pauseAtIn });
  }

  return { advanceClock, prepareWeld, weldPass, resumePass };
}
