import { COMMON_GLSL, SURFACE_GLSL } from './commonGlsl.js';

/** Shaders for the etched face (model/cutFace.js). */
export const CUT_FACE_SHADERS = {
  vertexShader: /* glsl */ `
    attribute vec3 etchColor;
    attribute vec3 grain;
    varying vec3 modelPosition;
    varying vec3 regionColor;
    varying vec3 regionGrain;

    void main() {
      modelPosition = position;
      regionColor = etchColor;
      regionGrain = grain;
      gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${COMMON_GLSL}
    ${SURFACE_GLSL}
    uniform float columnSpacingMm;
    varying vec3 modelPosition;
    varying vec3 regionColor;
    varying vec3 regionGrain;

    void main() {
      float grainSizeMm = 0.2 * columnSpacingMm;
      float visibility = getDetailVisibility(1.5 * grainSizeMm, getPixelSizeMm(modelPosition));
      vec2 point = modelPosition.yz / grainSizeMm;
      vec4 speckle = sampleFractalNoise(0.6 * point) - 0.5;

      // Weld metal freezes in columns that grow from the fusion line toward the crown.
      vec2 fromCrown = modelPosition.yz - regionGrain.xy - vec2(0.0, columnSpacingMm);
      float angle = atan(fromCrown.x, -fromCrown.y);
      float columns = sampleFractalNoise(vec2(24.0 * angle + speckle.y,
        0.04 * length(fromCrown) / grainSizeMm)).x - 0.5;

      float sheen = 0.55 + 0.4 * abs(normalMatrix[0].z) + 0.12 * (sampleNoise(0.012 * point).x - 0.5);
      vec3 color = regionColor * sheen * (1.0 + 0.5 * visibility * speckle.x
        + regionGrain.z * (0.9 * columns - 0.1));
      gl_FragColor = vec4(pow(max(color, 0.0), vec3(1.0 / 2.2)), 1.0);
    }
  `,
};
