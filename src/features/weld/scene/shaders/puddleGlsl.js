/** The puddle's outline and the relief of its surface, for vertex and fragment shaders. */
export const PUDDLE_GLSL = /* glsl */ `
  // 0 under the arc and 1 on the outline: round in front, and tapering to the tail.
  float getPuddleRadius(vec2 point) {
    vec2 offsetMm = point - puddleCenter;
    float along = offsetMm.x / (offsetMm.x > 0.0 ? puddleSize.x : puddleSize.y);
    // A long tail is pointed. A sagging one is blunt, because the metal collects there.
    float taper = 0.45 * smoothstep(1.0, 3.5, puddleSize.y / puddleSize.z) - 0.35 * puddleState.x;
    return length(vec2(along, offsetMm.y / (puddleSize.z * (1.0 + taper * clamp(along, -1.0, 0.0)))));
  }

  // The dent under the arc, the swell behind it, and the bulge that gravity pulls toward the tail.
  float getPuddleSwellMm(vec2 point) {
    vec2 offset = (point - puddleCenter) / puddleSize.z;
    float dent = computeGaussian(1.9 * length(offset));
    float bulge = computeGaussian(1.4 * length(offset + vec2(0.6 * puddleSize.y / puddleSize.z, 0.0)));
    return arcLevel * puddleSize.z * ((0.06 + 0.4 * puddleState.x) * bulge - 0.12 * dent);
  }

  // Waves that spread from the arc, and bubbles where shielding is lost.
  float getPuddleWavesMm(vec2 point) {
    float radius = getPuddleRadius(point);
    vec2 scaledPoint = (point - puddleCenter) / puddleSize.z;
    float wobble = sampleNoise(1.3 * scaledPoint + vec2(2.3, 1.1) * timeS).x;
    float waves = 0.016 * sin(19.0 * radius - 15.0 * timeS + 3.5 * wobble) * smoothstep(0.1, 0.3, radius) * fadeOut(0.5, 1.1, radius);
    float bubbles = smoothstep(0.4, 0.9, sampleFractalNoise(2.6 * scaledPoint + vec2(3.1, -2.2) * timeS).y);
    return arcLevel * puddleSize.z * (waves * (1.0 + puddleState.z) + 0.3 * puddleState.y * bubbles);
  }
`;

export const PUDDLE_LIFT_GLSL = /* glsl */ `
  float getLiftMm(vec2 point) {
    return getPuddleSwellMm(point) * fadeOut(0.6, 1.0, getPuddleRadius(point));
  }
`;
