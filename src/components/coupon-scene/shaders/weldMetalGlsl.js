/** Frozen weld metal: ripples, oxide, silicon islands, the crater, and the flaws at its toes. */
export const WELD_METAL_GLSL = /* glsl */ `
  // An unfused toe shows fully once it is this fraction of the bead's half width.
  const float FULL_ROLLOVER_RATIO = 0.04;

  // A ripple is the outline of the puddle's tail at one instant: round when slow, pointed when fast.
  // Returns the distance at which the table describes the ripple through a point.
  float getRippleOriginMm(Bead bead, float distanceMm, float lateral, float pointedness) {
    float roundShape = sqrt(max(1.0 - 0.9 * lateral * lateral, 0.0));
    float pointedShape = 1.1 - sqrt(lateral * lateral + 0.015);
    float shape = mix(roundShape, pointedShape, pointedness) - 0.6;
    return distanceMm + bead.halfWidthMm * mix(1.05, 2.3, pointedness) * shape;
  }

  // Returns the relief's height, how deep in a trough the point lies, and a random value for each ripple.
  vec3 sampleRipples(Bead bead, float distanceMm, float lateral, float pointedness) {
    float originMm = getRippleOriginMm(bead, distanceMm, lateral, pointedness);
    vec4 ripples = sampleLayerRow(bead.layerIndex, RIPPLES_ROW, originMm);
    vec4 variation = sampleNoise(vec2(0.8 * ripples.x, 0.9 * lateral + 7.0 * float(bead.layerIndex)));
    float angle = TAU * (ripples.x + 0.5 * variation.x);
    float profile = sin(angle + 0.55 * sin(angle)) * (0.5 + variation.y);
    float fineProfile = 0.12 * sin(3.0 * angle + 9.0 * variation.w);

    // A weave leaves a ridge on the side where the arc dwelt, and those ridges replace most of the ripples.
    float weaving = smoothstep(0.5, 1.2, bead.weaveAmplitudeMm);
    float ridge = 1.6 * ripples.z / max(bead.weaveAmplitudeMm, 1.2)
      * sin(1.57 * clamp(2.2 * lateral, -1.0, 1.0));
    profile *= 1.0 - 0.75 * weaving;
    return vec3(0.05 * (profile + fineProfile) + 0.2 * ridge, smoothstep(0.2, 1.2, -profile - ridge),
      variation.z);
  }

  // Returns the undercut depth and the unfused width at the toe nearer to the point.
  vec2 sampleToeFlaws(Bead bead, float distanceMm) {
    vec4 flaws = sampleLayerRow(bead.layerIndex, TOES_ROW, distanceMm);
    return bead.lateral < 0.0 ? flaws.xz : flaws.yw;
  }

  // Glassy brown deposits from the wire's deoxidizers, which collect along the toes.
  void applySiliconIslands(inout Surface surface, vec3 smoothNormal, Bead bead, vec2 point) {
    float noise = sampleNoise(mat2(0.4, 0.35, -0.5, 0.7) * point + 11.0 * float(bead.layerIndex)).w;
    float island = smoothstep(0.88, 0.91, noise * computeGaussian(2.5 * (abs(bead.lateral) - 0.72)));
    surface.albedo = mix(surface.albedo, vec3(0.3, 0.19, 0.08), island);
    surface.normal = normalize(mix(surface.normal, smoothNormal, island));
    surface.roughness = mix(surface.roughness, 0.22, island);
  }

  // Without gas the metal freezes dull, brown and spongy.
  void applyOxidation(inout Surface surface, vec2 point, float shieldingLoss) {
    float loss = smoothstep(0.15, 0.9, shieldingLoss);
    if (loss == 0.0) return;
    vec4 crust = sampleFractalNoise(point * 0.9);
    vec3 oxide = mix(vec3(0.12, 0.085, 0.055), vec3(0.25, 0.225, 0.19), smoothstep(0.3, 0.65, crust.z));
    surface.albedo = mix(surface.albedo, oxide, 0.9 * loss);
    surface.normal = tiltNormal(surface.normal, 1.7 * loss * (crust.xy - 0.5));
    surface.roughness = mix(surface.roughness, 0.7, loss);
    surface.metalness = mix(surface.metalness, 0.4, loss);
  }

  // An unfilled crater is a ringed dish with a dark shrinkage pipe at its deepest point.
  void applyCrater(inout Surface surface, vec3 smoothNormal, Bead bead, vec2 point) {
    vec4 crater = sampleLayerRow(bead.layerIndex, CRATER_ROW, point.x);
    if (crater.x < 0.01) return;
    float radiusMm = max(0.75 * crater.w / crater.x, 0.01);
    float strength = crater.x * smoothstep(0.01, 0.08, crater.z / crater.x / radiusMm);
    vec2 offset = vec2(0.75 * (point.x - crater.y / crater.x), bead.lateral * bead.halfWidthMm) / radiusMm;
    float radius = length(offset);
    float dish = strength * fadeOut(0.85, 1.05, radius);
    vec3 dishNormal = tiltNormal(smoothNormal, offset * (0.3 + 0.15 * sin(22.0 * radius)));
    surface.normal = normalize(mix(surface.normal, dishNormal, dish));
    surface.albedo = mix(surface.albedo, vec3(0.27, 0.29, 0.35), dish);
    float pipe = fadeOut(0.16, 0.26, radius * (0.6 + 0.8 * sampleNoise(2.5 * point).x));
    surface.occlusion = mix(surface.occlusion, (0.3 + 0.7 * radius * radius) * (1.0 - pipe), dish);
  }

  // An unfused toe rolls over in lobes instead of blending into the plate.
  void applyRollover(inout Surface surface, Bead bead, vec2 point) {
    float severity = smoothstep(0.0, FULL_ROLLOVER_RATIO * bead.halfWidthMm, sampleToeFlaws(bead, point.x).y);
    if (severity == 0.0) return;
    float side = sign(bead.lateral);
    float lobeAngle = 0.42 * point.x + 3.0 * sampleNoise(vec2(0.1 * point.x, 5.0 * side)).x;
    float fromEdge = 1.0 - abs(bead.lateral) - 0.3 * severity * (1.0 - abs(sin(lobeAngle)));
    float roll = severity * fadeOut(-0.2, 0.7, fromEdge);
    surface.normal = tiltNormal(surface.normal, roll * vec2(0.7 * sin(2.0 * lobeAngle), -0.7 * side));
    surface.occlusion *= 1.0 - 0.97 * severity * fadeOut(-0.02, 0.06, fromEdge);
  }

  Surface createWeldMetal(Bead bead, vec2 point, vec3 smoothNormal, float pixelMm) {
    const float STEP_MM = 0.04;
    vec4 ripples = sampleLayerRow(bead.layerIndex, RIPPLES_ROW, point.x);
    vec3 ripple = sampleRipples(bead, point.x, bead.lateral, ripples.y);
    vec2 steppedHeightsMm = vec2(
      sampleRipples(bead, point.x + STEP_MM, bead.lateral, ripples.y).x,
      sampleRipples(bead, point.x, bead.lateral + STEP_MM / bead.halfWidthMm, ripples.y).x);
    float visibility = getDetailVisibility(0.9, pixelMm) * smoothstep(0.0, 0.5, bead.insideMm);
    vec2 slope = clamp((steppedHeightsMm - ripple.x) / STEP_MM, -0.8, 0.8) * visibility;
    // Surface tension rounds the face toward its toes more finely than the grid records.
    slope.y -= 0.24 * bead.lateral * (1.0 + bead.lateral * bead.lateral);
    slope += 0.16 * (sampleNoise(point * 0.45).zw - 0.5);
    slope += 0.1 * (sampleNoise(point * 7.0).xy - 0.5) * getDetailVisibility(0.2, pixelMm);

    vec4 mottle = sampleNoise(point * vec2(0.12, 0.4));
    vec3 albedo = mix(vec3(0.42, 0.43, 0.46), vec3(0.43, 0.34, 0.22),
      smoothstep(0.35, 1.1, 0.6 * mottle.x + 0.5 * ripple.z));
    albedo = mix(albedo, vec3(0.17, 0.2, 0.29),
      smoothstep(0.55, 1.0, abs(bead.lateral)) * (0.3 + 0.5 * mottle.y));
    float occlusion = 1.0 - 0.5 * visibility * ripple.y;
    Surface surface = Surface(albedo, tiltNormal(smoothNormal, slope), 0.3, 0.92, occlusion);

    surface.occlusion *= mix(0.4, 1.0, smoothstep(0.0, 0.15 + pixelMm, bead.insideMm));

    applySiliconIslands(surface, smoothNormal, bead, point);
    applyRollover(surface, bead, point);
    applyCrater(surface, smoothNormal, bead, point);
    applyOxidation(surface, point, ripples.w);
    return surface;
  }

  // What a pass does to the surface beside it: a contact shadow, an undercut groove, an overlap's shadow.
  void applyToe(inout Surface surface, Bead neighbor, vec2 point, float pixelMm) {
    float outsideMm = -neighbor.insideMm;
    if (outsideMm > 3.0) return;
    vec2 flaws = sampleToeFlaws(neighbor, point.x);
    float side = sign(neighbor.lateral);
    vec4 raggedness = sampleFractalNoise(vec2(0.45 * point.x, 9.0 * side));

    float grooveWidthMm = (1.2 * columnSpacingMm + 0.9 * min(flaws.x, 1.2)) * (0.65 + 0.7 * raggedness.x);
    float groove = smoothstep(0.0, min(0.25, 0.1 * thicknessMm), flaws.x)
      * fadeOut(grooveWidthMm, grooveWidthMm + pixelMm, outsideMm);
    float fraction = min(outsideMm / grooveWidthMm, 1.0);
    surface.normal = tiltNormal(surface.normal, vec2(0.0, side * groove * (2.0 * fraction - 1.2)));
    surface.albedo = mix(surface.albedo, mix(vec3(0.016), vec3(0.32), smoothstep(0.7, 1.0, fraction)), groove);

    float overhang = smoothstep(0.0, FULL_ROLLOVER_RATIO * neighbor.halfWidthMm, flaws.y);
    float shadowWidthMm = 0.35 + pixelMm + overhang * neighbor.halfWidthMm * (0.12 + 0.15 * raggedness.y);
    surface.occlusion *= 1.0 - mix(0.35, 0.97, overhang) * fadeOut(0.0, shadowWidthMm, outsideMm);
  }
`;
