export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function computeMean(values) {
  return computeSum(values) / values.length;
}

/** Nearest-rank quantile, with `fraction` from 0 to 1. `values` must not be empty. */
export function computeQuantile(values, fraction) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}

/** `values` must not be empty. Of an even count, it returns the upper middle value. */
export function computeMedian(values) {
  return computeQuantile(values, 0.5);
}
