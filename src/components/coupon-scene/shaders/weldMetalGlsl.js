/** Frozen weld metal: ripples, oxide, silicon islands, the crater, and the flaws at its toes. */
export const WELD_METAL_GLSL = /* glsl */ `
  // A ripple is the outline of the puddle's tail at one instant: round when slow, pointed when fast.
  // Returns the distance at which the ripple through a point meets the toes.
  float getRippleOriginMm(float distanceMm, float lateral, float halfWidthMm, float speedMmPerS) {
    float pointedness = smoothstep(7.0, 14.0, speedMmPerS);
    float roundShape = sqrt(max(1.0 - 0.9 * lateral * lateral, 0.0));
    float pointedShape = 1.1 - sqrt(lateral * lateral + 0.015);
    return distanceMm + halfWidthMm * mix(1.05, 2.3, pointedness) * (mix(roundShape, pointedShape, pointedness) - 0.6);
  }

  // Returns the relief's height, the ripple's profile from -1 to 1, and a random value for each ripple.
  vec3 sampleRipples(Bead bead, float distanceMm, float lateral, float speedMmPerS) {
    float originMm = getRippleOriginMm(distanceMm, lateral, bead.halfWidthMm, speedMmPerS);
    vec4 motion = sampleLayerRow(bead.layerIndex, MOTION_ROW, originMm);
    vec4 variation = sampleNoise(vec2(0.8 * motion.x, 0.9 * lateral + 7.0 * float(bead.layerIndex)));
    float angle = TAU * (motion.x + 0.5 * variation.x);
    float profile = sin(angle + 0.55 * sin(angle));
    float amplitudeMm = 0.016 * clamp(0.26 * speedMmPerS, 0.9, 3.0) * (1.0 + 2.0 * variation.y);
    // A weave leaves a ridge on the side where the arc dwelt.
    float weaveMm = 0.2 * clamp(motion.z, -1.2, 1.2) * clamp(2.0 * lateral, -1.0, 1.0);
    return vec3(amplitudeMm * profile + weaveMm, profile, variation.z);
  }

  // Returns the undercut depth and the unfused width at the toe nearer to the point.
  vec2 sampleToeFlaws(Bead bead, float distanceMm) {
    vec4 flaws = sampleLayerRow(bead.layerIndex, TOES_ROW, distanceMm);
    return bead.lateral < 0.0 ? flaws.xz : flaws.yw;
  }

  // Glassy brown deposits from the wire's deoxidizers, which collect along the toes.
  void applySiliconIslands(inout Surface surface, vec3 smoothNormal, Bead bead, vec2 point) {
    float noise = sampleFractalNoise(point * vec2(0.3, 0.75) + 11.0 * float(bead.layerIndex)).w;
    float island = smoothstep(0.83, 0.85, noise + 0.11 * computeGaussian((abs(bead.lateral) - 0.75) * 5.0));
    surface.albedo = mix(surface.albedo, vec3(0.2, 0.095, 0.025), island);
    surface.normal = normalize(mix(surface.normal, smoothNormal, island));
    surface.roughness = mix(surface.roughness, 0.15, island);
  }

  // Without gas the metal freezes dull, brown and spongy.
  void applyOxidation(inout Surface surface, vec2 point, float shieldingLoss) {
    float loss = smoothstep(0.0, 0.8, shieldingLoss);
    if (loss == 0.0) return;
    vec4 crust = sampleFractalNoise(point * 0.9);
    vec3 oxide = mix(vec3(0.13, 0.085, 0.05), vec3(0.34, 0.31, 0.27), smoothstep(0.3, 0.65, crust.z));
    surface.albedo = mix(surface.albedo, oxide, 0.9 * loss);
    surface.normal = tiltNormal(surface.normal, 1.7 * loss * (crust.xy - 0.5));
    surface.roughness = mix(surface.roughness, 0.7, loss);
    surface.metalness = mix(surface.metalness, 0.4, loss);
  }

  // An unfilled crater is a smooth dish with a dark shrinkage pipe at its deepest point.
  void applyCrater(inout Surface surface, vec3 smoothNormal, Bead bead) {
    float depthMm = bead.craterDepthMm * (1.0 - bead.lateral * bead.lateral);
    float dish = smoothstep(0.05, 0.3, depthMm);
    surface.normal = normalize(mix(surface.normal, smoothNormal, 0.85 * dish));
    surface.albedo = mix(surface.albedo, vec3(0.2, 0.21, 0.26), 0.7 * dish);
    surface.occlusion *= 1.0 - 0.55 * smoothstep(0.2, 1.4, depthMm);
  }

  Surface createWeldMetal(Bead bead, vec2 point, vec3 smoothNormal, float pixelMm) {
    const float STEP_MM = 0.04;
    vec4 motion = sampleLayerRow(bead.layerIndex, MOTION_ROW, point.x);
    vec3 ripple = sampleRipples(bead, point.x, bead.lateral, motion.y);
    vec2 steppedHeightsMm = vec2(
      sampleRipples(bead, point.x + STEP_MM, bead.lateral, motion.y).x,
      sampleRipples(bead, point.x, bead.lateral + STEP_MM / bead.halfWidthMm, motion.y).x);
    float visibility = getDetailVisibility(0.6, pixelMm) * smoothstep(0.0, 0.5, bead.insideMm);
    vec2 slope = clamp((steppedHeightsMm - ripple.x) / STEP_MM, -0.8, 0.8) * visibility;
    slope += 0.1 * (sampleNoise(point * 7.0).xy - 0.5) * getDetailVisibility(0.2, pixelMm);

    vec4 mottle = sampleNoise(point * vec2(0.12, 0.4));
    vec3 albedo = mix(vec3(0.5, 0.51, 0.54), vec3(0.52, 0.43, 0.3), smoothstep(0.35, 1.1, 0.6 * mottle.x + 0.5 * ripple.z));
    albedo = mix(albedo, vec3(0.24, 0.28, 0.38), smoothstep(0.55, 1.0, abs(bead.lateral)) * (0.3 + 0.5 * mottle.y));
    float occlusion = 1.0 - 0.34 * visibility * smoothstep(0.3, 1.0, -ripple.y);
    Surface surface = Surface(albedo, tiltNormal(smoothNormal, slope), 0.3, 0.92, occlusion);

    // An unfused toe rolls over instead of blending into the plate.
    float rollover = smoothstep(0.0, 0.4, sampleToeFlaws(bead, point.x).y) * fadeOut(0.0, 1.2, bead.insideMm);
    surface.normal = tiltNormal(surface.normal, vec2(0.0, -1.8 * sign(bead.lateral) * rollover));
    surface.occlusion *= (1.0 - 0.6 * rollover) * mix(0.4, 1.0, smoothstep(0.0, 0.15 + pixelMm, bead.insideMm));

    applySiliconIslands(surface, smoothNormal, bead, point);
    applyCrater(surface, smoothNormal, bead);
    applyOxidation(surface, point, motion.w);
    return surface;
  }

  // What a pass does to the surface beside it: a contact shadow, an undercut groove, an overlap's shadow.
  void applyToe(inout Surface surface, Bead neighbor, vec2 point, float pixelMm) {
    float outsideMm = -neighbor.insideMm;
    if (outsideMm > 3.0) return;
    vec2 flaws = sampleToeFlaws(neighbor, point.x);
    float side = sign(neighbor.lateral);
    vec4 raggedness = sampleFractalNoise(vec2(0.45 * point.x, 9.0 * side));

    float grooveWidthMm = (0.55 + 0.9 * min(flaws.x, 1.2)) * (0.55 + 0.9 * raggedness.x);
    float groove = smoothstep(0.0, min(0.25, 0.1 * thicknessMm), flaws.x)
      * fadeOut(grooveWidthMm, grooveWidthMm + pixelMm, outsideMm);
    float fraction = min(outsideMm / grooveWidthMm, 1.0);
    surface.normal = tiltNormal(surface.normal, vec2(0.0, side * groove * (2.0 * fraction - 1.2)));
    surface.albedo = mix(surface.albedo, mix(vec3(0.012), vec3(0.42), smoothstep(0.7, 1.0, fraction)), groove);

    float overhang = smoothstep(0.0, 0.4, flaws.y);
    float shadowWidthMm = 0.35 + pixelMm + overhang * (0.6 + 1.2 * raggedness.y);
    surface.occlusion *= 1.0 - mix(0.35, 0.97, overhang) * fadeOut(0.4 * overhang * shadowWidthMm, shadowWidthMm, outsideMm);
  }
`;
