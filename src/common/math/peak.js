/**
 * Returns the offset from `middle`, in samples, of the maximum of the parabola through three values.
 * It is 0 if there is no maximum, or if `before` or `after` is undefined, as at the end of an array.
 */
export function interpolatePeak(before, middle, after) {
  const curvature = before - 2 * middle + after;
  return curvature < 0 ? (before - after) / (2 * curvature) : 0;
}
