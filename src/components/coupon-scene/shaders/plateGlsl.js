/** Hot-rolled plate: mill scale, sawn edges, temper colours and soot. */
export const PLATE_GLSL = /* glsl */ `
  const vec3 HOLE_WALL_COLOR = vec3(0.07, 0.06, 0.06);

  // Unrolls a plate side into (along the joint, across the plate).
  vec2 getPlatePoint(vec3 position, vec3 normal) {
    return abs(normal.x) > 0.9 ? position.yz : vec2(position.x, position.y * normal.z - position.z * normal.y);
  }

  Surface createMillScale(vec2 point, vec3 normal, float pixelMm) {
    vec4 patches = sampleFractalNoise(point * vec2(0.045, 0.11));
    vec4 flakes = sampleFractalNoise(point * vec2(0.5, 0.8));
    vec4 streaks = sampleNoise(point * vec2(0.03, 2.2) + patches.zw);
    vec4 grain = (sampleNoise(point * 5.0) - 0.5) * getDetailVisibility(0.35, pixelMm);

    vec3 albedo = mix(vec3(0.085, 0.097, 0.118), vec3(0.15, 0.162, 0.182), smoothstep(0.25, 0.75, patches.x));
    albedo *= 0.84 + 0.14 * streaks.x + 0.18 * flakes.y + 0.22 * grain.z;
    float bareSteel = smoothstep(0.64, 0.72, 0.55 * patches.y + 0.45 * flakes.x + 0.08 * grain.w);
    float scratchNoise = sampleNoise(vec2(0.04 * point.x, 4.0 * point.y + 0.6 * point.x)).y;
    float scratch = smoothstep(0.93, 0.99, scratchNoise) * flakes.z * getDetailVisibility(0.4, pixelMm);
    albedo = mix(albedo, vec3(0.25, 0.255, 0.265), max(0.3 * bareSteel, 0.7 * scratch));

    vec2 slope = 0.1 * grain.xy + 0.05 * (flakes.zw - 0.5);
    return Surface(albedo, tiltNormal(normal, slope), 0.5 + 0.16 * patches.z, 0.62, 1.0);
  }

  Surface createSawnSteel(vec2 point, vec3 normal, float pixelMm) {
    vec4 marks = (sampleNoise(vec2(2.6 * point.x + 0.9 * point.y, 0.15 * point.y)) - 0.5)
      * getDetailVisibility(0.6, pixelMm);
    vec3 albedo = vec3(0.33, 0.345, 0.37) * (0.85 + 0.3 * marks.x + 0.3 * sampleNoise(point * 0.12).x);
    return Surface(albedo, tiltNormal(normal, vec2(0.16 * marks.y, 0.0)), 0.5, 0.55, 1.0);
  }

  // Steel's temper colours, from straw at heat 0 through bronze, purple and blue to grey oxide at 1.
  vec3 getTemperColor(float heat) {
    vec3 color = mix(vec3(0.29, 0.245, 0.16), vec3(0.22, 0.135, 0.07), smoothstep(0.25, 0.48, heat));
    color = mix(color, vec3(0.1, 0.07, 0.11), smoothstep(0.45, 0.57, heat));
    color = mix(color, vec3(0.06, 0.095, 0.19), smoothstep(0.54, 0.66, heat));
    color = mix(color, vec3(0.14, 0.19, 0.245), smoothstep(0.64, 0.82, heat));
    return mix(color, vec3(0.085, 0.09, 0.1), smoothstep(0.8, 1.0, heat));
  }

  // fromWeld is the distance from the weld, as a fraction of the tint's reach.
  void applyHeatTint(inout Surface surface, vec2 point, float fromWeld) {
    if (fromWeld > 1.4) return;
    vec4 mottle = sampleFractalNoise(point * vec2(0.22, 0.3));
    float heat = 1.0 - fromWeld * (0.75 + 0.5 * mottle.x);
    float opacity = smoothstep(-0.05, 0.35, heat) * (0.45 + 0.6 * mottle.y);
    float scaleBrightness = 0.4 + 5.0 * surface.albedo.g;
    surface.albedo = mix(surface.albedo, getTemperColor(heat) * min(scaleBrightness, 1.3), opacity);
  }

  // Brown fume beside every bead, and black soot where shielding was lost.
  void applySoot(inout Surface surface, vec2 point, float fromWeld, float shieldingLoss) {
    float reach = 1.4 + 0.7 * shieldingLoss;
    if (fromWeld > 1.4 * reach) return;
    vec4 plumes = sampleFractalNoise(point * vec2(0.24, 0.09));
    float spread = fromWeld / reach * (0.7 + 0.6 * plumes.x);
    float loss = smoothstep(0.0, 1.0, shieldingLoss);
    float fume = fadeOut(0.55, 1.0, spread) * mix(0.3 * smoothstep(0.4, 0.7, spread), 0.9, loss);
    float soot = fadeOut(0.15, 0.75, spread) * loss * (0.8 + 0.2 * plumes.y);
    surface.albedo = mix(mix(surface.albedo, vec3(0.125, 0.08, 0.045), fume), vec3(0.014, 0.012, 0.01), soot);
    surface.metalness *= 1.0 - max(fume, soot);
    surface.roughness = mix(surface.roughness, 0.95, max(fume, soot));
  }

  void applyHoleRim(inout Surface surface, float holeDistanceMm) {
    surface.albedo = mix(surface.albedo, vec3(0.035, 0.03, 0.03), fadeOut(0.2, 1.1, holeDistanceMm));
    surface.albedo += 0.2 * fadeOut(0.04, 0.2, holeDistanceMm);
  }
`;
