import { COUPON_LENGTH_MM } from '../../../../common/welding/beadGeometry.js';
import { COMMON_GLSL, SURFACE_GLSL } from '../../../../components/coupon-scene/shaders/commonGlsl.js';
import { WELD_UNIFORMS_GLSL } from './weldLighting.js';

/** A fixture table with 16 mm holes on a 50 mm grid. It can fill the screen, so its lighting is minimal. */
export const TABLE_SHADERS = {
  vertexShader: /* glsl */ `
    varying vec2 tablePoint;
    varying vec3 viewPosition;

    void main() {
      tablePoint = vec2(position.x, position.y * normal.z - position.z * normal.y);
      viewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
      gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${COMMON_GLSL}
    ${SURFACE_GLSL}
    ${WELD_UNIFORMS_GLSL}
    uniform vec2 footprintMm; // The coupon's extent across the table
    uniform vec3 backgroundColor;
    varying vec2 tablePoint;
    varying vec3 viewPosition;

    void main() {
      float pixelMm = getPixelSizeMm(vec3(tablePoint, 0.0));
      vec2 beyondMm = max(vec2(0.0, footprintMm.x) - tablePoint,
        tablePoint - vec2(float(${COUPON_LENGTH_MM}), footprintMm.y));
      float fromCouponMm = length(max(beyondMm, 0.0));
      float fromHoleMm = length(mod(tablePoint + vec2(0.0, 25.0), 50.0) - 25.0) - 8.0;

      float brightness = 0.8 + 0.3 * sampleFractalNoise(tablePoint * vec2(0.03, 0.08)).x
        + 0.08 * sampleNoise(tablePoint * vec2(0.05, 2.0)).y;
      brightness *= mix(0.25, 1.0, smoothstep(0.0, pixelMm, fromHoleMm))
        * (1.0 + 0.45 * fadeOut(0.7, 0.7 + pixelMm, fromHoleMm));
      brightness *= 1.0 - 0.75 * exp(-fromCouponMm / 5.0);

      vec3 toArc = viewPosition - arcBase;
      vec3 arcLit = LENS_GREEN * 0.11 * sqrt(arcLevel * lensExposure) / (1.0 + dot(toArc, toArc) / 1500.0);
      vec3 color = mix(vec3(0.135, 0.15, 0.172), arcLit, lensLevel) * brightness;
      gl_FragColor = vec4(mix(color, backgroundColor, smoothstep(50.0, 190.0, length(toArc))), 1.0);
    }
  `,
};
