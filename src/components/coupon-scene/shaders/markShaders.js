// Shaders for spatter and pores (model/surfaceMarks.js). Each is a quad, shaded as a ball or as a pit.

import { BEAD_DATA_GLSL } from './beadDataGlsl.js';
import { COMMON_GLSL, SURFACE_GLSL } from './commonGlsl.js';

const VARYINGS_GLSL = /* glsl */ `
  // The quad is this many radii wide, which leaves room for a shadow or a rim.
  const float QUAD_SCALE = 1.5;
  varying vec2 markPoint;
  varying vec3 modelPosition;
  varying vec3 markAxisX;
  varying vec3 markAxisY;
  varying vec3 markNormal;
`;

const PLACEMENT_GLSL = /* glsl */ `
  attribute vec4 mark;

  int findCoveringLayerIndex() {
    Bead neighbor;
    return findBead(mark.xy, neighbor).layerIndex;
  }

  void placeQuad(vec3 center, bool isExposed) {
    markPoint = position.xy * QUAD_SCALE;
    modelPosition = center + 0.5 * mark.z * (markPoint.x * markAxisX + markPoint.y * markAxisY);
    vec3 viewPosition = (modelViewMatrix * vec4(modelPosition, 1.0)).xyz;
    // Moved toward the camera, so that the curved surface around the mark does not clip it.
    viewPosition -= normalize(viewPosition) * (0.2 + 0.4 * mark.z);
    bool isOnMetal = mark.x > 0.0 && mark.x < min(cutDistanceMm,
      float(LAST_SECTION_INDEX) * SECTION_SPACING_MM) - 0.5 * mark.z
      && abs(mark.y) < ROOT_COLUMN_INDEX * columnSpacingMm && getHoleDistanceMm(center) > 0.0;
    bool isFacingCamera = dot(normalMatrix * getSlopeNormal(sampleHeightField(mark.xy).xy), viewPosition) < 0.0;
    gl_Position = isExposed && isOnMetal && isFacingCamera ? projectionMatrix * vec4(viewPosition, 1.0)
      : vec4(2.0, 2.0, 2.0, 1.0);
  }
`;

const SPATTER_VERTEX_GLSL = /* glsl */ `
  void main() {
    mat3 viewToModel = transpose(normalMatrix);
    markAxisX = viewToModel[0];
    markAxisY = viewToModel[1];
    markNormal = viewToModel[2];
    vec3 field = sampleHeightField(mark.xy);
    placeQuad(vec3(mark.xy, field.z) + 0.3 * mark.z * getSlopeNormal(field.xy),
      findCoveringLayerIndex() < int(mark.w));
  }
`;

const SPATTER_FRAGMENT_GLSL = /* glsl */ `
  void main() {
    float radius = length(markPoint);
    float ball = fadeOut(1.0 - fwidth(radius), 1.001, radius);
    vec3 normal = markPoint.x * markAxisX + markPoint.y * markAxisY
      + sqrt(max(1.0 - radius * radius, 0.0)) * markNormal;
    vec3 color = shadeSurface(Surface(vec3(0.46, 0.43, 0.4), normal, 0.36, 0.7, 1.0), modelPosition);
    float shadow = 0.65 * fadeOut(0.7, 1.25, length(markPoint - vec2(0.15, -0.25)));
    gl_FragColor = vec4(color * ball, max(ball, shadow));
  }
`;

const PORE_VERTEX_GLSL = /* glsl */ `
  void main() {
    vec3 field = sampleHeightField(mark.xy);
    markNormal = getSlopeNormal(field.xy);
    markAxisX = normalize(vec3(1.0, 0.0, field.x));
    markAxisY = cross(markNormal, markAxisX);
    placeQuad(vec3(mark.xy, field.z), findCoveringLayerIndex() == int(mark.w));
  }
`;

const PORE_FRAGMENT_GLSL = /* glsl */ `
  void main() {
    float radius = length(markPoint) * (0.9 + 0.25 * sampleNoise(modelPosition.xy * 2.0).x);
    // The wall slopes in toward the pit, and the raised rim slopes away from it.
    float outwardTilt = mix(-1.0, 0.45, smoothstep(0.95, 1.2, radius));
    vec3 normal = markNormal + outwardTilt * (markPoint.x * markAxisX + markPoint.y * markAxisY);
    Surface surface = Surface(vec3(0.36, 0.33, 0.3), normal, 0.45, 0.7, 0.01 + smoothstep(0.7, 1.1, radius));
    gl_FragColor = vec4(shadeSurface(surface, modelPosition), fadeOut(0.8, 1.3, radius));
  }
`;

function createMarkShaders(lighting, vertexGlsl, fragmentGlsl) {
  return {
    vertexShader: [COMMON_GLSL, BEAD_DATA_GLSL, VARYINGS_GLSL, PLACEMENT_GLSL, vertexGlsl].join(''),
    fragmentShader: [COMMON_GLSL, SURFACE_GLSL, VARYINGS_GLSL, lighting.surfaceGlsl, fragmentGlsl].join(''),
  };
}

export function createSpatterShaders(lighting) {
  return createMarkShaders(lighting, SPATTER_VERTEX_GLSL, SPATTER_FRAGMENT_GLSL);
}

export function createPoreShaders(lighting) {
  return createMarkShaders(lighting, PORE_VERTEX_GLSL, PORE_FRAGMENT_GLSL);
}
