/**
 * @typedef {object} Lighting The GLSL and uniforms that turn a coupon's surfaces into display colours.
 * @property {string} surfaceGlsl Defines `vec3 shadeSurface(Surface, vec3 position)`.
 * @property {string} faceFragmentGlsl Defines `vec3 shadeFace(Surface, vec3 position, float pixelMm)`.
 * @property {string} faceVertexGlsl Defines `float getLiftMm(vec2 point)`, added to the face's height.
 * @property {object} uniforms
 */

/** Three soft lights and a graded backdrop, fixed to the camera. */
export const STUDIO_GLSL = /* glsl */ `
  const vec3 KEY_DIRECTION = vec3(-0.5, 0.72, 0.48);
  const vec3 FILL_DIRECTION = vec3(0.6, 0.55, -0.58);
  const vec3 BOUNCE_DIRECTION = vec3(0.1, -0.88, 0.46);
  const mat3 LIGHT_DIRECTIONS = mat3(KEY_DIRECTION, FILL_DIRECTION, BOUNCE_DIRECTION);
  const mat3 LIGHT_COLORS = mat3(vec3(1.0, 0.97, 0.92), vec3(0.45, 0.52, 0.62), vec3(0.33, 0.35, 0.4));

  // A rougher surface spreads each light's reflection wider and dims it.
  vec3 sampleStudio(vec3 direction, float roughness) {
    float sharpness = 1.0 / (0.05 + 0.9 * roughness * roughness);
    vec3 lobes = 0.6 * pow(sharpness, 0.72) * exp(sharpness * (direction * LIGHT_DIRECTIONS - 1.0));
    vec3 backdrop = mix(vec3(0.12, 0.12, 0.13), vec3(0.26, 0.28, 0.32), smoothstep(-0.3, 0.9, direction.y));
    return backdrop + 0.2 * direction.x * direction.x + LIGHT_COLORS * lobes;
  }

  // normal and toCamera are unit vectors in view space.
  vec3 computeStudioRadiance(Surface surface, vec3 normal, vec3 toCamera) {
    vec3 diffuse = 0.3 + LIGHT_COLORS * max(normal * LIGHT_DIRECTIONS, 0.0);
    float fresnel = 0.35 * (1.0 - surface.roughness) * pow(clamp(1.0 - dot(normal, toCamera), 0.0, 1.0), 5.0);
    vec3 reflection = sampleStudio(reflect(-toCamera, normal), surface.roughness);
    return 0.75 * surface.occlusion * (surface.albedo * mix(diffuse, reflection, surface.metalness)
      + fresnel * reflection);
  }
`;

/** @type {Lighting} A cold coupon, lit as for a product photograph. */
export const STUDIO_LIGHTING = {
  uniforms: {},
  surfaceGlsl: /* glsl */ `
    ${STUDIO_GLSL}

    vec3 shadeSurface(Surface surface, vec3 position) {
      vec3 toCamera = -normalize((modelViewMatrix * vec4(position, 1.0)).xyz);
      return convertToDisplayColor(computeStudioRadiance(surface, normalize(normalMatrix * surface.normal),
        toCamera));
    }
  `,
  faceFragmentGlsl: /* glsl */ `
    vec3 shadeFace(Surface surface, vec3 position, float pixelMm) {
      return shadeSurface(surface, position);
    }
  `,
  faceVertexGlsl: /* glsl */ `
    float getLiftMm(vec2 point) {
      return 0.0;
    }
  `,
};
