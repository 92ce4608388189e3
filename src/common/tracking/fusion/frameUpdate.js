// The pose filter's measurement step. Up to 80 constraints are first reduced to at most 13 equivalent
// measurements, the rows of the Cholesky factor of their normal equations.

import { Vector3 } from 'three';
import {
  CONSTRAINT_STATE_COUNT,
  DISPLACEMENT,
  DISTORTION,
  FOCAL_LENGTH,
  KEYFRAME_ROTATION,
  MEASURED_STATE_COUNT,
  READOUT_X,
  READOUT_Y,
  ROTATION,
  STATE_COUNT,
  SURFACE_ROTATION,
  TIME_OFFSET,
} from './errorState.js';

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
    constraint.byDisplacement.toArray(equation, DISPLACEMENT);
    constraint.byRotation.toArray(equation, ROTATION);
    constraint.bySurfaceRotation.toArray(equation, SURFACE_ROTATION);
    equation[FOCAL_LENGTH] = constraint.byFocalLength;
    equation[DISTORTION] = constraint.byDistortion;
    equation[READOUT_X] = constraint.byReadoutX;
    equation[READOUT_Y] = constraint.byReadoutY;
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
  byDisplacement.fromArray(equation, DISPLACEMENT);
  byRotation.fromArray(equation, ROTATION);
  bySurfaceRotation.fromArray(equation, SURFACE_ROTATION);
  // Rotating both cameras, their displacement and the surface together changes no pixel.
  byKeyframeRotation.crossVectors(byDisplacement, displacement).sub(byRotation).sub(bySurfaceRotation);
  byKeyframeRotation.toArray(jacobian, KEYFRAME_ROTATION);
  jacobian[TIME_OFFSET] = byDisplacement.dot(velocity) + byRotation.dot(angularVelocity);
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
