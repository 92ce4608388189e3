/** The light of the liquid puddle and of the cooling bead behind it. */
export const HOT_METAL_GLSL = /* glsl */ `
  uniform highp sampler2D ageMap; // Seconds since each section was last molten

  float sampleAgeS(float distanceMm) {
    float gridDistance = clamp(distanceMm / SECTION_SPACING_MM, 0.0, float(LAST_SECTION_INDEX) - 0.001);
    ivec2 cell = ivec2(gridDistance, 0);
    return max(mix(texelFetch(ageMap, cell, 0).r, texelFetch(ageMap, cell + ivec2(1, 0), 0).r, fract(gridDistance)), 0.0);
  }

  // Dull red near heat 0.2, orange near 0.6, yellow at 1 (freezing) and white above.
  vec3 getIncandescence(float heat) {
    float squared = heat * heat;
    vec3 radiance = vec3(2.3 * squared, 0.85 * squared * squared, 0.16 * squared * squared * squared);
    return radiance * mix(1.0, lensExposure, lensLevel);
  }

  vec3 addCoolingGlow(vec3 radiance, Surface surface, Bead bead, vec2 point) {
    if (bead.insideMm < -3.0) return radiance;
    float coolingTimeS = 0.5 + 0.55 * bead.halfWidthMm;
    float lateral = min(abs(bead.lateral), 1.0);
    float heat = exp(-sampleAgeS(point.x) / coolingTimeS) * (0.92 - 0.36 * lateral * lateral);
    if (bead.insideMm < 0.0) return radiance + 0.12 * getIncandescence(0.8 * heat) * exp(1.6 * bead.insideMm);
    heat *= 0.62 + 0.38 * surface.occlusion + 0.16 * surface.normal.x;
    return radiance * fadeOut(0.0, 0.6, heat) + getIncandescence(heat);
  }

  float getLiquidCoverage(Bead bead, vec2 point, float pixelMm) {
    // After the arc stops, the puddle freezes inward from its edge.
    float extent = max(min(arcLevel * 1.1, 1.0), fadeOut(0.0, 0.5, sampleAgeS(puddleCenter.x)));
    return smoothstep(0.0, 0.02 + pixelMm / puddleSize.z, extent - getPuddleRadius(point));
  }

  float getPuddleReliefMm(vec2 point) {
    float radius = min(getPuddleRadius(point), 1.0);
    float meniscusMm = -0.13 * puddleSize.z * pow(radius, 7.0);
    return getPuddleSwellMm(point) + getPuddleWavesMm(point) + meniscusMm;
  }

  vec3 computePuddleRadiance(vec3 position) {
    const vec2 STEP_MM = vec2(0.05, 0.0);
    vec2 point = position.xy;
    float radius = getPuddleRadius(point);
    vec2 reliefSlope = (vec2(getPuddleReliefMm(point + STEP_MM), getPuddleReliefMm(point + STEP_MM.yx)) - getPuddleReliefMm(point)) / STEP_MM.x;
    vec3 normal = normalize(normalMatrix * getSlopeNormal(0.5 * sampleHeightField(point).xy + reliefSlope));
    vec3 viewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
    vec3 reflection = reflect(normalize(viewPosition), normal);

    float heat = mix(1.12, 0.68, smoothstep(0.05, 0.9, radius)) * (0.72 + 0.28 * reflection.z) + 0.08 * reflection.y;
    // Liquid steel is a mirror: it shows the arc, and the lit fume above it.
    float arcImage = smoothstep(0.8, 0.95, dot(reflection, normalize(arcTop - viewPosition)));
    float fumeImage = smoothstep(0.88, 0.96, dot(reflection, KEY_DIRECTION));
    vec3 mirrored = vec3(0.8, 1.0, 0.85) * (1.8 * arcImage * arcLevel + 1.1 * fumeImage);
    return getIncandescence(heat) + mirrored * mix(1.0, lensExposure, lensLevel);
  }
`;
