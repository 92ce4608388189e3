// The gyro predicts rotation well, so patches on the surface differ from their prediction by one common
// translation. Those that disagree with it are on something else, such as a hand.

import { Matrix3, Vector3 } from 'three';

/** The prediction's share of the tolerance shrinks with each iteration, as the fit nears the consensus. */
const TOLERANCE_FACTORS = [1, 0.3, 0.1];
/** Tukey's biweight constant, in standard deviations. */
const OUTLIER_DEVIATIONS = 4.685;

const covariance = new Matrix3();
const weightedResidual = new Vector3();
const [columnX, columnY, columnZ] = [0, 1, 2].map(() => new Vector3());

function assignWeights(constraints, translation, extraTolerancePx) {
  for (const constraint of constraints) {
    const errorPx = constraint.residualPx - constraint.byDisplacement.dot(translation);
    const tolerancePx2 = OUTLIER_DEVIATIONS ** 2 * constraint.variancePx2 + extraTolerancePx ** 2;
    const agreement = 1 - (errorPx * errorPx) / tolerancePx2;
    constraint.weight = agreement > 0 ? (agreement * agreement) / constraint.variancePx2 : 0;
  }
}

function solveWeightedLeastSquares(constraints, translation) {
  [columnX, columnY, columnZ, weightedResidual].forEach((vector) => vector.set(0, 0, 0));
  for (const { byDisplacement, weight, residualPx } of constraints) {
    columnX.addScaledVector(byDisplacement, weight * byDisplacement.x);
    columnY.addScaledVector(byDisplacement, weight * byDisplacement.y);
    columnZ.addScaledVector(byDisplacement, weight * byDisplacement.z);
    weightedResidual.addScaledVector(byDisplacement, weight * residualPx);
  }
  covariance.fromArray([...columnX, ...columnY, ...columnZ]).invert();
  translation.copy(weightedResidual).applyMatrix3(covariance);
}

/**
 * Sets `translation` (world mm) and each constraint's `weight`, by iteratively reweighted least squares.
 * Returns the translation's standard deviation in mm, which is Infinity when a direction is unconstrained.
 */
export function fitTranslation(constraints, tolerancePx, translation) {
  translation.set(0, 0, 0);
  for (const factor of TOLERANCE_FACTORS) {
    assignWeights(constraints, translation, factor * tolerancePx);
    solveWeightedLeastSquares(constraints, translation);
  }
  // The covariance's trace. three's `invert` gives a zero matrix for a singular one.
  const varianceMm2 = covariance.elements[0] + covariance.elements[4] + covariance.elements[8];
  return varianceMm2 > 0 ? Math.sqrt(varianceMm2) : Infinity;
}
