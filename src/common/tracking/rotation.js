import { Quaternion } from 'three';

const increment = new Quaternion();

/** Sets `target` to the rotation about `vector` by its length times `factor`, in radians. */
export function setFromRotationVector(target, vector, factor = 1) {
  const length = vector.length();
  if (length === 0) return target.identity();
  const halfAngleRad = (length * factor) / 2;
  const scale = Math.sin(halfAngleRad) / length;
  return target.set(vector.x * scale, vector.y * scale, vector.z * scale, Math.cos(halfAngleRad));
}

/** Rotates `orientation` by `vector` times `factor`, with `vector` in the axes that it rotates into. */
export function applyWorldRotation(orientation, vector, factor = 1) {
  return orientation.premultiply(setFromRotationVector(increment, vector, factor)).normalize();
}

/** Rotates `orientation` by `vector` times `factor`, with `vector` in device axes. */
export function applyDeviceRotation(orientation, vector, factor = 1) {
  return orientation.multiply(setFromRotationVector(increment, vector, factor)).normalize();
}
