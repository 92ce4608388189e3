import { NOISE_SIZE } from '../model/noiseTexture.js';

/** Noise and small helpers, for vertex and fragment shaders. */
export const COMMON_GLSL = /* glsl */ `
  const float TAU = 6.2831853;
  const float NOISE_SIZE = float(${NOISE_SIZE});
  uniform sampler2D noiseMap;

  // Four independent smooth noises from 0 to 1, with one feature per unit of point.
  vec4 sampleNoise(vec2 point) {
    vec2 blend = smoothstep(0.0, 1.0, fract(point));
    return textureLod(noiseMap, (mod(floor(point), NOISE_SIZE) + blend + 0.5) / NOISE_SIZE, 0.0);
  }

  vec4 sampleFractalNoise(vec2 point) {
    const mat2 NEXT_OCTAVE = mat2(1.9, 1.3, -1.3, 1.9);
    vec2 finerPoint = NEXT_OCTAVE * point;
    return 0.52 * sampleNoise(point) + 0.3 * sampleNoise(finerPoint)
      + 0.18 * sampleNoise(NEXT_OCTAVE * finerPoint);
  }

  // 1 at start and 0 at end. GLSL leaves smoothstep undefined for reversed edges.
  float fadeOut(float start, float end, float value) {
    return 1.0 - smoothstep(start, end, value);
  }

  vec3 getSlopeNormal(vec2 slope) {
    return normalize(vec3(-slope, 1.0));
  }

  float computeGaussian(float value) {
    return exp(-value * value);
  }
`;

/** What a lighting model shades, for fragment shaders. Colours are linear; the normal is in model space. */
export const SURFACE_GLSL = /* glsl */ `
  uniform mat4 modelViewMatrix;
  uniform mat3 normalMatrix;

  // Every struct states its members' precision, because Adreno drivers lower it.
  struct Surface {
    highp vec3 albedo;
    highp vec3 normal;
    highp float roughness;
    highp float metalness;
    highp float occlusion;
  };

  // Tilts a normal by the slope of a bump, given along the joint and across it.
  vec3 tiltNormal(vec3 normal, vec2 slope) {
    return normalize(normal - vec3(slope.x, slope.y * normal.z, -slope.y * normal.y));
  }

  // The size of a pixel on the surface. Call it outside every branch: it takes derivatives.
  float getPixelSizeMm(vec3 position) {
    return max(length(dFdx(position)), length(dFdy(position)));
  }

  // Fades detail out before it is small enough to alias.
  float getDetailVisibility(float featureSizeMm, float pixelMm) {
    return smoothstep(0.7, 2.2, featureSizeMm / pixelMm);
  }

  // A film-like curve: a toe that deepens shadows, and a shoulder that rolls highlights off toward white.
  vec3 convertToDisplayColor(vec3 radiance) {
    vec3 color = pow(1.0 - exp(-1.6 * max(radiance, 0.0)), vec3(1.0 / 2.2));
    return mix(color, smoothstep(0.0, 1.0, color), 0.5);
  }
`;
