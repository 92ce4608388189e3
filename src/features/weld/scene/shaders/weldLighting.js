import { STUDIO_GLSL } from '../../../../components/coupon-scene/shaders/studioLighting.js';
import { GUIDES_GLSL } from './guidesGlsl.js';
import { HOT_METAL_GLSL } from './hotMetalGlsl.js';
import { PUDDLE_GLSL, PUDDLE_LIFT_GLSL } from './puddleGlsl.js';

export const WELD_UNIFORMS_GLSL = /* glsl */ `
  uniform float timeS;
  uniform float lensLevel; // 0 with the hood up, 1 with the lens dark
  uniform float lensExposure;
  uniform float arcLevel;
  uniform vec3 arcBase; // Where the arc meets the metal, in view space
  uniform vec3 arcTop; // The wire's end, in view space
  uniform vec2 puddleCenter;
  uniform float puddleFrontMm;
  uniform float puddleTailMm;
  uniform float puddleHalfWidthMm;
  uniform float spotRadiusMm; // Of the metal that the arc melts directly
  uniform float spotAcrossMm;
  uniform float puddleSag;
  uniform float puddleShieldingLoss;
  uniform float spatterRate;

  const vec3 LENS_GREEN = vec3(0.26, 1.0, 0.46);
`;

/** Room light with the hood up, and arc light through a green filter with it down. */
export const WELD_SURFACE_GLSL = /* glsl */ `
  ${WELD_UNIFORMS_GLSL}
  ${STUDIO_GLSL}

  vec3 computeArcRadiance(Surface surface, vec3 normal, vec3 viewPosition) {
    // The light sits above the wire's end, where the lit fume is, so that it does not only graze the plate.
    vec3 toLight = arcTop + vec3(0.0, 0.0, 4.0) - viewPosition;
    float reachMm = 7.0 + 1.2 * puddleHalfWidthMm;
    float irradiance = arcLevel * 3.6 * pow(1.0 + dot(toLight, toLight) / (reachMm * reachMm), -1.5);
    toLight = normalize(toLight);
    float diffuse = 0.14 + 0.86 * max(dot(normal, toLight), 0.0);
    float shininess = 1.5 / (surface.roughness * surface.roughness);
    float highlight = pow(max(dot(normal, normalize(toLight - normalize(viewPosition))), 0.0), shininess);
    return surface.albedo * surface.occlusion * irradiance * diffuse
      * (1.0 + 0.2 * shininess * surface.metalness * highlight);
  }

  vec3 computeWeldRadiance(Surface surface, vec3 position) {
    vec3 viewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
    vec3 normal = normalize(normalMatrix * surface.normal);
    vec3 room = computeStudioRadiance(surface, normal, -normalize(viewPosition));
    vec3 filtered = (computeArcRadiance(surface, normal, viewPosition) + 0.025 * room) * LENS_GREEN
      * lensExposure;
    return mix(filtered, room, (1.0 - lensLevel) * (1.0 - lensLevel));
  }

  vec3 shadeSurface(Surface surface, vec3 position) {
    return convertToDisplayColor(computeWeldRadiance(surface, position));
  }
`;

const SHADE_FACE_GLSL = /* glsl */ `
  vec3 shadeFace(Surface surface, vec3 position, float pixelMm) {
    Bead bead = locateOnLayer(layerCount - 1, position.xy);
    vec3 radiance = addCoolingGlow(computeWeldRadiance(surface, position), surface, bead, position.xy);
    float liquid = getLiquidCoverage(bead, position.xy, pixelMm);
    if (liquid > 0.0) radiance = mix(radiance, computePuddleRadiance(bead, position), liquid);
    bool isWelded = liquid > 0.0 || bead.insideMm > 0.0;
    return drawGuides(convertToDisplayColor(radiance), position, isWelded, pixelMm);
  }
`;

/** @returns {import('../../../../components/coupon-scene/shaders/studioLighting.js').Lighting} */
export function createWeldLighting(uniforms) {
  return {
    uniforms,
    surfaceGlsl: WELD_SURFACE_GLSL,
    faceFragmentGlsl: [PUDDLE_GLSL, HOT_METAL_GLSL, GUIDES_GLSL, SHADE_FACE_GLSL].join(''),
    faceVertexGlsl: [WELD_UNIFORMS_GLSL, PUDDLE_GLSL, PUDDLE_LIFT_GLSL].join(''),
  };
}
