/** The puddle's outline and the relief of its surface, for vertex and fragment shaders. */
export const PUDDLE_GLSL = /* glsl */ `
  // 0 under the arc and 1 on the outline. The sides are the simulated toes, at a lateral of
  // -1 and 1, so the liquid wets exactly as far as the bead will reach. The tail closes between them.
  float getPoolRadius(float aheadMm, float lateral) {
    float side = min(abs(lateral), 4.0) + 1e-4;
    if (aheadMm > 0.0) return length(vec2(aheadMm / puddleFrontMm, side));
    // A long tail is pointed. A sagging one is blunt, because the metal collects there.
    float behind = 1e-4 - aheadMm / puddleTailMm;
    float pointedness = smoothstep(1.5, 5.0, puddleTailMm / puddleHalfWidthMm) * (1.0 - puddleSag);
    return sqrt(pow(behind, 3.5) + pow(side, 2.0 - 0.85 * pointedness * min(behind, 1.0)));
  }

  // Blends the pool with the round spot that the arc melts, which gives the puddle its blunt front.
  float getPuddleRadius(vec2 point, float lateral) {
    vec2 offsetMm = point - puddleCenter;
    float spotLengthMm = offsetMm.x > 0.0 ? max(spotRadiusMm, puddleFrontMm + SECTION_SPACING_MM)
      : 1.8 * spotRadiusMm;
    vec2 spotOffset = vec2(offsetMm.x, point.y - spotAcrossMm) / vec2(spotLengthMm, spotRadiusMm);
    vec2 radii = vec2(getPoolRadius(offsetMm.x, lateral), length(spotOffset));
    float overlap = max(0.25 - abs(radii.x - radii.y), 0.0);
    return max(min(radii.x, radii.y) - overlap * overlap, 1e-4);
  }

  // The dent under the arc, the swell behind it, and the bulge that gravity pulls toward the tail.
  float getPuddleSwellMm(vec2 point) {
    vec2 offset = (point - puddleCenter) / puddleHalfWidthMm;
    float dent = computeGaussian(1.9 * length(offset));
    float bulge = computeGaussian(2.6 * (offset.x * puddleHalfWidthMm / puddleTailMm + 0.6));
    return arcLevel * puddleHalfWidthMm * ((0.05 + 0.45 * puddleSag) * bulge - 0.1 * dent);
  }

  // Each cell of a grid that drifts toward the tail holds one bubble, which swells and bursts.
  float getBubbleHeight(vec2 offset) {
    vec2 gridPoint = mat2(1.5, 0.8, -0.8, 1.5) * (offset + vec2(0.8 * timeS, 0.0));
    vec4 bubble = sampleNoise(floor(gridPoint));
    float radius = 0.15 + 0.27 * fract(2.3 * timeS + bubble.z);
    return radius * fadeOut(0.0, radius, distance(fract(gridPoint), 0.42 + 0.16 * bubble.xy));
  }

  // Waves that spread from the arc, and bubbles where shielding is lost.
  float getPuddleWavesMm(vec2 point) {
    vec2 offset = (point - puddleCenter) / puddleHalfWidthMm;
    float fromArc = length(offset) + 0.3 * offset.x;
    float wobble = sampleNoise(1.1 * offset + vec2(2.3, 1.1) * timeS).x;
    float waves = 0.022 * sin(14.0 * fromArc - 15.0 * timeS + 3.0 * wobble) * smoothstep(0.15, 0.5, fromArc)
      * exp(-0.45 * fromArc);
    float bubbles = puddleShieldingLoss > 0.0 ? getBubbleHeight(offset) : 0.0;
    return arcLevel * puddleHalfWidthMm * (waves * (1.0 + 0.5 * spatterRate)
      + 0.45 * puddleShieldingLoss * bubbles);
  }
`;

export const PUDDLE_LIFT_GLSL = /* glsl */ `
  float getLiftMm(vec2 point) {
    if (arcLevel == 0.0 || abs(point.x - puddleCenter.x) > puddleTailMm) return 0.0;
    float radius = getPuddleRadius(point, locateOnLayer(layerCount - 1, point).lateral);
    return getPuddleSwellMm(point) * max(1.0 - radius * radius, 0.0);
  }
`;
