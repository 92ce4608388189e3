import { COMMON_GLSL } from '../../../../components/coupon-scene/shaders/commonGlsl.js';
import { WELD_UNIFORMS_GLSL } from './weldLighting.js';

export const SPARK_COUNT = 64;

/** One quad that faces the camera: the arc's bell, the droplet on the wire, the halo and the fume. */
export const ARC_SHADERS = {
  vertexShader: /* glsl */ `
    ${WELD_UNIFORMS_GLSL}
    varying vec2 offsetMm;
    varying vec2 quadPoint;

    void main() {
      quadPoint = position.xy;
      offsetMm = position.xy * (16.0 + 3.0 * puddleHalfWidthMm) * sign(arcLevel);
      gl_Position = projectionMatrix * vec4(arcBase + vec3(offsetMm, 0.0), 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${COMMON_GLSL}
    ${WELD_UNIFORMS_GLSL}
    varying vec2 offsetMm;
    varying vec2 quadPoint;

    void main() {
      vec2 axisMm = (arcTop - arcBase).xy;
      float sizeMm = 0.45 * distance(arcTop, arcBase) + 0.1 * puddleHalfWidthMm;
      float along = clamp(dot(offsetMm, axisMm) / max(dot(axisMm, axisMm), 1e-4), 0.0, 1.0);
      float bellRadiusMm = mix(sizeMm, 0.35, pow(along, 1.5));
      float bell = computeGaussian(pow(distance(offsetMm, along * axisMm) / bellRadiusMm, 1.4));
      float droplet = fadeOut(0.4, 0.7, distance(offsetMm, axisMm));

      float radius = distance(offsetMm, 0.4 * axisMm) / (1.0 + sizeMm);
      float halo = 0.2 / (1.0 + 0.45 * radius * radius);
      float plume = computeGaussian(offsetMm.x / (4.0 + 0.5 * abs(offsetMm.y)))
        * smoothstep(0.0, 8.0, offsetMm.y);
      float fume = plume * smoothstep(0.35, 0.8,
        sampleFractalNoise(offsetMm * vec2(0.14, 0.08) - vec2(0.0, 1.6 * timeS)).x);

      vec3 haze = mix(LENS_GREEN, vec3(1.0), 0.35) * (halo + (0.1 + 0.25 * puddleShieldingLoss) * fume)
        * fadeOut(0.3, 1.0, length(quadPoint));
      // The core covers the puddle, so that it stays blue-white. The haze has no alpha, and only adds light.
      float core = min(1.25 * bell + droplet, 1.0) * min(lensExposure + 0.4, 1.0);
      vec3 coreColor = mix(vec3(0.45, 0.78, 1.0), vec3(1.0), bell * bell);
      gl_FragColor = arcLevel * vec4(core * coreColor + haze * lensExposure, core);
    }
  `,
};

/** Each spark's flight is a function of time and its index, so the CPU keeps no particles. */
export const SPARK_SHADERS = {
  vertexShader: /* glsl */ `
    ${COMMON_GLSL}
    ${WELD_UNIFORMS_GLSL}
    // Sparks fly at a fraction of their real speed, so that each lasts several frames.
    const vec3 GRAVITY_MM_PER_S2 = vec3(0.0, -260.0, 0.0);
    const float STREAK_DURATION_S = 0.04;
    varying vec2 streakPoint;
    varying float heat;

    vec3 getSparkPosition(vec3 velocity, float ageS) {
      return arcBase + normalize(velocity) * 0.7 * puddleHalfWidthMm
        + (velocity + 0.5 * GRAVITY_MM_PER_S2 * ageS) * ageS;
    }

    void main() {
      float index = float(gl_InstanceID);
      vec4 constants = sampleNoise(vec2(index, 0.0));
      float lifetimeS = 0.25 + 0.35 * constants.x;
      float cycle = timeS / lifetimeS + constants.y;
      vec4 launch = sampleNoise(vec2(index, floor(cycle) + 1.0));
      float ageS = fract(cycle) * lifetimeS;
      vec3 velocity = vec3(cos(TAU * launch.x), sin(TAU * launch.x) + 0.25, 0.6) * (35.0 + 95.0 * launch.y);

      vec3 head = getSparkPosition(velocity, ageS + 0.001);
      vec3 tail = getSparkPosition(velocity, max(ageS - STREAK_DURATION_S, 0.0));
      vec2 direction = normalize(head.xy - tail.xy);
      bool isFlying = arcLevel > 0.0 && index < float(${SPARK_COUNT}) * (0.22 + 0.78 * spatterRate);
      float halfWidthMm = isFlying ? 0.12 + (0.16 + 0.25 * spatterRate) * launch.z * launch.z : 0.0;
      vec3 viewPosition = mix(tail, head, 0.5 + 0.5 * position.x)
        + vec3(-direction.y, direction.x, 0.0) * halfWidthMm * position.y;

      streakPoint = position.xy;
      heat = 1.0 - fract(cycle) * fract(cycle);
      gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${WELD_UNIFORMS_GLSL}
    varying vec2 streakPoint;
    varying float heat;

    void main() {
      float coverage = (1.0 - abs(streakPoint.y)) * min(0.6 + 0.6 * streakPoint.x, 8.0 - 8.0 * streakPoint.x);
      vec3 color = mix(vec3(1.2, 0.35, 0.05), vec3(1.7, 1.3, 0.6), heat * heat);
      gl_FragColor = vec4(color * coverage * heat * arcLevel * min(sqrt(lensExposure), 1.3), 0.0);
    }
  `,
};
