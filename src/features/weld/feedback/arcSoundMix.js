import { computeRamp, interpolateLinear, roundToStep } from '../../../common/math/scalar.js';
import { MM_PER_INCH } from '../../../common/units/conversions.js';
import { computeLongArc, computeStubbing } from '../../../common/welding/electrical.js';
import { STICKOUT_BAND_IN } from '../../../common/welding/run/bands.js';

export const SILENT_VOLUMES = { crackle: 0, pops: 0, stubbing: 0, hiss: 0 };

/** With 75/25 gas, short-circuit transfer gives way to globular transfer over this range. */
const GLOBULAR_VOLTS = [21.5, 25];
/** A long wire melts off in irregular drops. */
const SPUTTERING_STICKOUTS_IN = [STICKOUT_BAND_IN.max, 1];
/** The crackle loop has 100 pulses a second, so these rates give 80 to 120 Hz. */
const PLAYBACK_RATES = [0.8, 1.2];
const LOUDNESS_LEVELS = [0.6, 1];
const AUDIBLE_RANGE_AMPS = [80, 200];
/** Coarse steps keep hand tremor from causing a native call on every frame. */
const MIX_STEP = 0.05;

/**
 * Returns each loop's volume, from 0 to 1, and their common playback rate.
 * The loops are uncorrelated, so their powers add: a loop's volume is the root of its share.
 */
export function computeArcSoundMix({ volts, amps, voltageRatio }, stickoutMm) {
  const stubbing = computeStubbing(voltageRatio, amps);
  const hiss = computeLongArc(voltageRatio);
  const stableShare = 1 - stubbing - hiss;
  const popFraction = Math.max(
    computeRamp(volts, ...GLOBULAR_VOLTS),
    computeRamp(stickoutMm / MM_PER_INCH, ...SPUTTERING_STICKOUTS_IN),
  );
  const currentFraction = computeRamp(amps, ...AUDIBLE_RANGE_AMPS);
  const loudness = interpolateLinear(...LOUDNESS_LEVELS, currentFraction);
  const getVolume = (share) => roundToStep(loudness * Math.sqrt(share), MIX_STEP);
  return {
    volumes: {
      crackle: getVolume(stableShare * (1 - popFraction)),
      pops: getVolume(stableShare * popFraction),
      stubbing: getVolume(stubbing),
      hiss: getVolume(hiss),
    },
    rate: roundToStep(interpolateLinear(...PLAYBACK_RATES, currentFraction), MIX_STEP),
  };
}
