import { COMMON_GLSL, SURFACE_GLSL } from '../../../../components/coupon-scene/shaders/commonGlsl.js';
import { WELD_SURFACE_GLSL } from './weldLighting.js';

const VERTEX_GLSL = /* glsl */ `
  varying vec3 modelPosition;
  varying vec3 modelNormal;

  void main() {
    modelPosition = position;
    modelNormal = normal;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    // The gun is drawn with an extra lean, which could bury it in a plate. This keeps it in front.
    gl_Position.z = mix(-gl_Position.w, gl_Position.z, 0.3);
  }
`;

const FRAGMENT_GLSL = /* glsl */ `
  uniform vec3 partColor;
  uniform float partRoughness;
  uniform float partMetalness;
  uniform float wireWeight; // 1 for the wire, 0 for every other part
  varying vec3 modelPosition;
  varying vec3 modelNormal;

  Surface createPartSurface() {
    float alongMm = modelPosition.y;
    vec4 wear = sampleFractalNoise(vec2(0.6 * modelPosition.x + 0.45 * modelPosition.z, 0.3 * alongMm));
    float turningMarks = sampleNoise(vec2(0.0, 5.0 * alongMm)).x;
    float soot = smoothstep(1.0, 2.0, alongMm) * fadeOut(1.0, 5.0 + 14.0 * wear.x, alongMm);
    vec3 albedo = partColor * (0.62 + 0.25 * wear.y + 0.1 * turningMarks);
    albedo = mix(albedo, vec3(0.03, 0.022, 0.02), 0.92 * soot);
    // The wire stands against the arc's glare, so it reads as a silhouette.
    albedo *= 1.0 - 0.9 * lensLevel * wireWeight;
    return Surface(albedo, modelNormal, partRoughness + 0.3 * soot, partMetalness, 1.0);
  }

  // Light that the plates throw back keeps the gun's outline readable through the lens.
  vec3 computeBounceRadiance(Surface surface, vec3 viewPosition) {
    vec3 normal = normalize(normalMatrix * modelNormal);
    vec3 body = computeStudioRadiance(surface, normal, -normalize(viewPosition)) * vec3(0.8, 0.85, 0.7);
    vec3 rim = (0.1 + surface.albedo) * vec3(0.7, 1.3, 0.9) * pow(clamp(1.0 - normal.z, 0.0, 1.0), 2.5);
    return (body + rim) * 0.7 * arcLevel * lensExposure * exp(-distance(viewPosition, arcBase) / 26.0);
  }

  // A part that comes between the eye and the arc turns transparent.
  float computeOpacity(vec3 viewPosition) {
    float fromArcMm = distance(viewPosition.xy * arcBase.z / viewPosition.z, arcBase.xy);
    return 1.0 - 0.85 * (1.0 - wireWeight) * fadeOut(0.8, 1.3, fromArcMm / max(puddleHalfWidthMm, 3.0));
  }

  void main() {
    vec3 viewPosition = (modelViewMatrix * vec4(modelPosition, 1.0)).xyz;
    Surface surface = createPartSurface();
    vec3 bounce = computeBounceRadiance(surface, viewPosition);
    vec3 wireGlow = vec3(1.6, 0.5, 0.1) * wireWeight * arcLevel * exp(-distance(viewPosition, arcTop) / 1.6);
    // The nozzle's own mouth shades its outside from the arc.
    surface.occlusion = 1.0 - 0.75 * lensLevel * smoothstep(1.5, 3.0, modelPosition.y);
    vec3 radiance = computeWeldRadiance(surface, modelPosition) + bounce + wireGlow;
    gl_FragColor = vec4(convertToDisplayColor(radiance), computeOpacity(viewPosition));
  }
`;

/** The gun's parts lie along +y from the contact tip's end. */
export const GUN_SHADERS = {
  vertexShader: VERTEX_GLSL,
  fragmentShader: [COMMON_GLSL, SURFACE_GLSL, WELD_SURFACE_GLSL, FRAGMENT_GLSL].join(''),
};
