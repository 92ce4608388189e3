/**
 * Second-order Butterworth low-pass filter in state-variable form with trapezoidal integration, which is
 * stable for any time step. Its pass band is flat, so it removes tremor without narrowing a weave.
 */
export function createLowPassFilter(cutoffHz, initialValue) {
  let output = initialValue;
  let previousInput = initialValue;
  // The output's rate of change, divided by the angular cutoff frequency.
  let slope = 0;

  function filterValue(input, stepS) {
    const gain = Math.PI * cutoffHz * stepS;
    const meanError = (input + previousInput) / 2 - output;
    const meanSlope = (slope + gain * meanError) / (1 + gain * (Math.SQRT2 + gain));
    output += 2 * gain * meanSlope;
    slope = 2 * meanSlope - slope;
    previousInput = input;
    return output;
  }

  return { filterValue };
}
