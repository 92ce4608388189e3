/** A measurement that would shrink a variance by a smaller fraction is skipped, to save time. */
const MIN_RELATIVE_INFORMATION = 2e-4;

/** The covariance of a Kalman filter's error state, changed by one elementary operation at a time. */
export function createCovariance(size) {
  const rows = Array.from({ length: size }, () => new Float64Array(size));
  const crossCovariance = new Float64Array(size);

  /** Makes state `index` independent of the others, with the standard deviation `deviation`. */
  function resetState(index, deviation) {
    rows[index].fill(0);
    for (const row of rows) row[index] = 0;
    rows[index][index] = deviation * deviation;
  }

  function addVariance(index, variance) {
    rows[index][index] += variance;
  }

  /** Applies the transition `state[targetIndex] += factor * state[sourceIndex]`. */
  function addScaledState(targetIndex, sourceIndex, factor) {
    const target = rows[targetIndex];
    const source = rows[sourceIndex];
    for (let index = 0; index < size; index++) {
      const value = target[index] + factor * source[index];
      target[index] = value;
      if (index !== sourceIndex) rows[index][targetIndex] = value;
    }
    source[targetIndex] = target[sourceIndex];
    target[targetIndex] += factor * target[sourceIndex];
  }

  /**
   * Kalman update with one measurement of unit variance. `jacobian` covers the leading states, and the
   * rest are taken as zero. Adds to `correction`, the error state estimated so far.
   */
  function applyMeasurement(jacobian, residual, correction) {
    const columnCount = jacobian.length;
    const firstColumn = jacobian.findIndex((value) => value !== 0);
    for (let rowIndex = 0; rowIndex < size; rowIndex++) {
      const row = rows[rowIndex];
      let sum = 0;
      for (let index = firstColumn; index < columnCount; index++) sum += row[index] * jacobian[index];
      crossCovariance[rowIndex] = sum;
    }
    let innovation = residual;
    let innovationVariance = 1;
    for (let index = firstColumn; index < columnCount; index++) {
      innovation -= jacobian[index] * correction[index];
      innovationVariance += jacobian[index] * crossCovariance[index];
    }
    if (innovationVariance < 1 + MIN_RELATIVE_INFORMATION) return;
    for (let rowIndex = 0; rowIndex < size; rowIndex++) {
      const row = rows[rowIndex];
      const gain = crossCovariance[rowIndex] / innovationVariance;
      correction[rowIndex] += gain * innovation;
      for (let index = 0; index <= rowIndex; index++) {
        const value = row[index] - gain * crossCovariance[index];
        row[index] = value;
        rows[index][rowIndex] = value;
      }
    }
  }

  return {
    getVariance: (index) => rows[index][index],
    resetState,
    addVariance,
    addScaledState,
    applyMeasurement,
  };
}
