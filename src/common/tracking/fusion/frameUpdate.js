// The pose filter's measurement step. Up to 80 constraints are first reduced to at most 13 equivalent
// measurements, the rows of the Cholesky factor of their normal equations.

import { Vector3 } from 'three';
import { CONSTRAINT_STATE_COUNT, MEASURED_STATE_COUNT, STATE_COUNT, STATE_INDEX } from './errorState.js';

const RESIDUAL_COLUMN = CONSTRAINT_STATE_COUNT;
const COLUMN_COUNT = CONSTRAINT_STATE_COUNT + 1;
/** A smaller pivot is rounding error in a direction that the frame does not measure. */
const MIN_PIVOT = 1e-4;

/** A template's own noise repeats in every frame, so a frame counts as part of an independent measurement. */
const INDEPENDENT_FRACTION = 0.25;

const normalRows = Array.from({ length: CONSTRAINT_STATE_COUNT }, () => new Float64Array(COLUMN_COUNT));
const equation = new Float64Array(COLUMN_COUNT);
const jacobian = new Float64Array(MEASURED_STATE_COUNT);
const correction = new Float64Array(STATE_COUNT);
const [byDisplacement, byRotation, bySurfaceRotation, byKeyframeRotation] = [0, 1, 2, 3].map(
  () => new Vector3(),
);

/** Adds `weight` times the outer product of `vector` to the upper triangle, from `firstRow` on. */
function addOuterProduct(vector, weight, firstRow) {
  for (let rowIndex = firstRow; rowIndex < RESIDUAL_COLUMN; rowIndex++) {
    const row = normalRows[rowIndex];
    const factor = weight * vector[rowIndex];
    for (let column = rowIndex; column < COLUMN_COUNT; column++) row[column] += factor * vector[column];
  }
}

function accumulateNormalEquations(constraints) {
  for (const row of normalRows) row.fill(0);
  for (const constraint of constraints) {
    if (constraint.weight === 0) continue;
    constraint.byDisplacement.toArray(equation, STATE_INDEX.displacement);
    constraint.byRotation.toArray(equation, STATE_INDEX.rotation);
    constraint.bySurfaceRotation.toArray(equation, STATE_INDEX.surfaceRotation);
    equation[STATE_INDEX.focalLength] = constraint.byFocalLength;
    equation[STATE_INDEX.distortion] = constraint.byDistortion;
    equation[STATE_INDEX.readoutX] = constraint.byReadoutX;
    equation[STATE_INDEX.readoutY] = constraint.byReadoutY;
    equation[RESIDUAL_COLUMN] = constraint.residualPx;
    addOuterProduct(equation, INDEPENDENT_FRACTION * constraint.weight, 0);
  }
}

/** One step of the Cholesky factorization: leaves row `rowIndex` of the factor in `equation`. */
function eliminateRow(rowIndex) {
  const row = normalRows[rowIndex];
  const scale = 1 / Math.sqrt(row[rowIndex]);
  for (let column = 0; column < COLUMN_COUNT; column++) equation[column] = row[column] * scale;
  addOuterProduct(equation, -1, rowIndex + 1);
}

function completeJacobian({ displacement, velocity, angularVelocity }) {
  jacobian.set(equation);
  byDisplacement.fromArray(equation, STATE_INDEX.displacement);
  byRotation.fromArray(equation, STATE_INDEX.rotation);
  bySurfaceRotation.fromArray(equation, STATE_INDEX.surfaceRotation);
  // Rotating both cameras, their displacement and the surface together changes no pixel.
  byKeyframeRotation.crossVectors(byDisplacement, displacement).sub(byRotation).sub(bySurfaceRotation);
  byKeyframeRotation.toArray(jacobian, STATE_INDEX.keyframeRotation);
  jacobian[STATE_INDEX.timeOffset] = byDisplacement.dot(velocity) + byRotation.dot(angularVelocity);
}

/** Updates `covariance` and returns the estimated error state, which is valid until the next call. */
export function computeCorrection(covariance, constraints, pose) {
  accumulateNormalEquations(constraints);
  correction.fill(0);
  for (let rowIndex = 0; rowIndex < CONSTRAINT_STATE_COUNT; rowIndex++) {
    if (normalRows[rowIndex][rowIndex] < MIN_PIVOT) continue;
    eliminateRow(rowIndex);
    completeJacobian(pose);
    covariance.applyMeasurement(jacobian, equation[RESIDUAL_COLUMN], correction);
  }
  return correction;
}
