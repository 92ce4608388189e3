/**
 * Returns the argument in [`min`, `max`] at which the increasing function `computeValue` reaches `target`,
 * or the nearer bound if it never does. Bisection's last interval is interpolated, so the result is continuous.
 */
export function invertFunction(computeValue, target, { min, max, iterationCount }) {
  let low = min;
  let high = max;
  let lowValue = null;
  let highValue = null;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const middle = (low + high) / 2;
    const value = computeValue(middle);
    if (value < target) {
      low = middle;
      lowValue = value;
    } else {
      high = middle;
      highValue = value;
    }
  }
  lowValue ??= computeValue(low);
  highValue ??= computeValue(high);
  if (target <= lowValue) return low;
  if (target >= highValue) return high;
  return low + ((high - low) * (target - lowValue)) / (highValue - lowValue);
}
