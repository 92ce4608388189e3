/** WCAG allows three flashes a second, so a light that comes on stays on for over a third of one. */
const MIN_ON_DURATION_S = 0.35;

/** Flicker stays under 10% of luminance from trough to peak. */
const FLICKER_AMPLITUDE = 0.04;

/** The door chart's shade for this current gives an exposure of 1. */
const REFERENCE_AMPS = 200;
const REFERENCE_SHADE = 12;

/** A real filter passes 2.68 times as much per shade number. The eye adapts to part of that. */
const EXPOSURE_RATIO_PER_SHADE = 1.65;

export function computeLensExposure(shade, amps) {
  return (amps / REFERENCE_AMPS) * EXPOSURE_RATIO_PER_SHADE ** (REFERENCE_SHADE - shade);
}

/** Two incommensurate frequencies, so that the flicker never repeats. */
export function computeArcFlicker(timeS) {
  return 1 + (FLICKER_AMPLITUDE / 2) * (Math.sin(47 * timeS) + Math.sin(79.3 * timeS));
}

/** Follows an on/off input with a level from 0 to 1 that cannot flash, however fast the input toggles. */
export function createFader({ riseS, fallS }) {
  let level = 0;
  let remainingOnS = 0;
  let wasOn = false;

  return {
    updateLevel(isOn, elapsedS) {
      if (isOn && !wasOn) remainingOnS = MIN_ON_DURATION_S;
      wasOn = isOn;
      remainingOnS -= elapsedS;
      if (isOn || remainingOnS > 0) level = Math.min(1, level + elapsedS / riseS);
      else level = elapsedS >= fallS ? 0 : Math.max(0, level - elapsedS / fallS);
      return level;
    },
  };
}
