export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Returns 0 at `start`, 1 at `end`, linear between them and clamped outside. `start` may exceed `end`. */
export function computeRamp(value, start, end) {
  return clampValue((value - start) / (end - start), 0, 1);
}

/** `computeRamp` for a named `{ start, end }`. It is written out because the bead model's hot loops call it. */
export function evaluateRamp(value, { start, end }) {
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

/** @param {{ min: number, max: number }} range Inclusive at both ends. */
export function isInRange(value, range) {
  return value >= range.min && value <= range.max;
}

export function createRange(center, tolerance) {
  return { min: center - tolerance, max: center + tolerance };
}

export function getRangeCenter({ min, max }) {
  return (min + max) / 2;
}

/** Rounds to the nearest multiple of `step`, without binary floating-point residue. */
export function roundToStep(value, step) {
  return Number((Math.round(value / step) * step).toPrecision(12));
}
