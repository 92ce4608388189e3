export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function computeMean(values) {
  return computeSum(values) / values.length;
}

/** Nearest-rank quantile; `fraction` 0.5 gives the median. `values` must not be empty. */
export function computeQuantile(values, fraction) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}
