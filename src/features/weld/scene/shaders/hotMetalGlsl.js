/** The light of the liquid puddle and of the cooling bead behind it. */
export const HOT_METAL_GLSL = /* glsl */ `
  uniform highp sampler2D ageMap; // Seconds since each section was last molten

  float sampleAgeS(float distanceMm) {
    float gridDistance = clamp(distanceMm / SECTION_SPACING_MM, 0.0, float(LAST_SECTION_INDEX) - 0.001);
    ivec2 cell = ivec2(gridDistance, 0);
    return max(mix(texelFetch(ageMap, cell, 0).r, texelFetch(ageMap, cell + ivec2(1, 0), 0).r,
      fract(gridDistance)), 0.0);
  }

  // Dull red near heat 0.2, orange near 0.6, yellow at 1 (freezing) and white above.
  vec3 getIncandescence(float heat) {
    float squared = heat * heat;
    vec3 radiance = squared * vec3(0.5 + 2.3 * heat, 1.25 * squared * heat, 0.35 * squared * squared * squared);
    return radiance * mix(1.0, lensExposure, lensLevel);
  }

  vec3 addCoolingGlow(vec3 radiance, Surface surface, Bead bead, vec2 point) {
    if (bead.insideMm < -3.0) return radiance;
    float coolingTimeS = 0.5 + 0.5 * bead.halfWidthMm;
    float lateral = min(abs(bead.lateral), 1.0);
    float heat = exp(-sampleAgeS(point.x) / coolingTimeS) * (1.0 - 0.36 * lateral * lateral);
    if (bead.insideMm < 0.0) return radiance + 0.12 * getIncandescence(0.8 * heat) * exp(1.6 * bead.insideMm);
    heat *= 0.62 + 0.38 * surface.occlusion + 0.16 * surface.normal.x;
    return radiance * fadeOut(0.0, 0.6, heat) + getIncandescence(heat);
  }

  float getLiquidCoverage(Bead bead, vec2 point, float pixelMm) {
    if (distance(point, puddleCenter) > puddleFrontMm + puddleTailMm + 2.0 * puddleHalfWidthMm) return 0.0;
    // After the arc stops, the puddle freezes inward from its edge.
    float extent = max(min(arcLevel * 1.1, 1.0), fadeOut(0.0, 0.5, sampleAgeS(puddleCenter.x)));
    return smoothstep(0.0, 0.02 + pixelMm / puddleHalfWidthMm, extent - getPuddleRadius(point, bead.lateral));
  }

  float getPuddleReliefMm(Bead bead, vec2 point, vec2 stepMm) {
    float radius = getPuddleRadius(point + stepMm, bead.lateral + stepMm.y / bead.halfWidthMm);
    float meniscusMm = -puddleHalfWidthMm * (0.1 * radius * radius + 0.055 * pow(radius, 8.0));
    return getPuddleSwellMm(point + stepMm) * (1.0 - radius * radius) + getPuddleWavesMm(point + stepMm)
      + meniscusMm;
  }

  vec3 computePuddleRadiance(Bead bead, vec3 position) {
    const vec2 STEP_MM = vec2(0.05, 0.0);
    vec2 point = position.xy;
    float radius = getPuddleRadius(point, bead.lateral);
    vec2 steppedReliefMm = vec2(getPuddleReliefMm(bead, point, STEP_MM),
      getPuddleReliefMm(bead, point, STEP_MM.yx));
    vec2 reliefSlope = (steppedReliefMm - getPuddleReliefMm(bead, point, vec2(0.0))) / STEP_MM.x;
    // The liquid's own dome hides the joint under it, and gives way to the bead's shape toward the tail.
    float solidShare = 0.5 * smoothstep(0.2, 0.9, (puddleCenter.x - point.x) / puddleTailMm);
    vec3 normal = normalize(normalMatrix
      * getSlopeNormal(solidShare * sampleHeightField(point).xy + reliefSlope));
    vec3 viewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
    vec3 reflection = reflect(normalize(viewPosition), normal);

    // Liquid steel radiates less than the oxidized solid behind it, and mirrors the arc and the lit fume.
    float heat = mix(0.92, 0.7, smoothstep(0.0, 0.95, radius)) * (0.68 + 0.32 * reflection.z)
      + 0.12 * reflection.y;
    float arcImage = smoothstep(0.9, 0.96, dot(reflection, normalize(arcTop - viewPosition)));
    float fumeImage = smoothstep(0.94, 0.965, dot(reflection, vec3(0.15, 0.72, 0.68)));
    vec3 mirrored = vec3(0.85, 1.0, 0.9) * (0.4 * arcImage * arcLevel + 1.5 * fumeImage);
    return getIncandescence(heat) + mirrored * mix(1.0, lensExposure, lensLevel);
  }
`;
