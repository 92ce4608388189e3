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

/** The gun's parts lie along +y from the contact tip's end. */
export const GUN_SHADERS = {
  vertexShader: VERTEX_GLSL,
  fragmentShader: /* glsl */ `
    ${COMMON_GLSL}
    ${SURFACE_GLSL}
    ${WELD_SURFACE_GLSL}
    uniform vec3 partColor;
    uniform vec3 partFinish; // Roughness, metalness, and 0 for the wire or 1 for any other part
    varying vec3 modelPosition;
    varying vec3 modelNormal;

    void main() {
      vec4 wear = sampleFractalNoise(vec2(0.6 * modelPosition.x + 0.45 * modelPosition.z, 0.3 * modelPosition.y));
      float turningMarks = sampleNoise(vec2(0.0, 5.0 * modelPosition.y)).x;
      float soot = partFinish.z * smoothstep(1.0, 2.0, modelPosition.y) * fadeOut(1.0, 5.0 + 14.0 * wear.x, modelPosition.y);
      vec3 albedo = mix(partColor * (0.62 + 0.25 * wear.y + 0.1 * turningMarks), vec3(0.03, 0.022, 0.02), 0.92 * soot);
      // The wire stands against the arc's glare, so it reads as a silhouette.
      albedo *= 1.0 - 0.9 * lensLevel * (1.0 - partFinish.z);
      Surface surface = Surface(albedo, modelNormal, partFinish.x + 0.3 * soot, partFinish.y, 1.0);

      vec3 viewPosition = (modelViewMatrix * vec4(modelPosition, 1.0)).xyz;
      vec3 normal = normalize(normalMatrix * modelNormal);
      // Light that the plates throw back keeps the gun's outline readable through the lens.
      vec3 bounce = computeStudioRadiance(surface, normal, -normalize(viewPosition)) * vec3(0.8, 0.85, 0.7);
      bounce += (0.1 + albedo) * vec3(0.7, 1.3, 0.9) * pow(clamp(1.0 - normal.z, 0.0, 1.0), 2.5);
      float bounceLevel = 0.7 * arcLevel * lensExposure * exp(-distance(viewPosition, arcBase) / 26.0);

      // The nozzle's own mouth shades its outside from the arc.
      surface.occlusion = 1.0 - 0.75 * lensLevel * smoothstep(1.5, 3.0, modelPosition.y);

      // Whatever the hand does, a part that comes between the eye and the puddle turns to glass.
      float fromArcMm = distance(viewPosition.xy * arcBase.z / viewPosition.z, arcBase.xy);
      float clearRadiusMm = max(puddleSize.z, 3.0);
      float opacity = 1.0 - 0.85 * partFinish.z * fadeOut(0.8 * clearRadiusMm, 1.3 * clearRadiusMm, fromArcMm);
      vec3 wireGlow = vec3(1.6, 0.5, 0.1) * (1.0 - partFinish.z) * arcLevel * exp(-distance(viewPosition, arcTop) / 1.6);
      gl_FragColor = vec4(convertToDisplayColor(computeWeldRadiance(surface, modelPosition) + bounceLevel * bounce + wireGlow), opacity);
    }
  `,
};
