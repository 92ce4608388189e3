import { BEAD_DATA_GLSL } from './beadDataGlsl.js';
import { COMMON_GLSL, SURFACE_GLSL } from './commonGlsl.js';
import { PLATE_GLSL } from './plateGlsl.js';
import { WELD_METAL_GLSL } from './weldMetalGlsl.js';

const VERTEX_GLSL = /* glsl */ `
  varying vec3 modelPosition;

  void main() {
    ivec2 cell = ivec2(position.xy);
    int sectionIndex = clamp(cell.x, 0, LAST_SECTION_INDEX);
    vec2 point = vec2(float(sectionIndex) * SECTION_SPACING_MM, (position.y - ROOT_COLUMN_INDEX) * columnSpacingMm);
    float heightMm = cell.x == sectionIndex ? fetchHeightMm(cell) + getLiftMm(point) : fetchBaseHeightMm(cell.y);
    modelPosition = vec3(point, heightMm);
    gl_Position = projectionMatrix * modelViewMatrix * vec4(modelPosition, 1.0);
  }
`;

const FRAGMENT_GLSL = /* glsl */ `
  // A groove's bevels are steeper than this, and no other plate side on the face is.
  const float MIN_BEVEL_SLOPE = 1.2;
  varying vec3 modelPosition;

  Surface createFacePlate(float pixelMm) {
    float slope = getBaseSlope(modelPosition.y);
    vec3 normal = getSlopeNormal(vec2(0.0, slope));
    vec2 point = getPlatePoint(modelPosition, normal);
    Surface surface;
    if (abs(slope) > MIN_BEVEL_SLOPE) surface = createSawnSteel(point, normal, pixelMm);
    else surface = createMillScale(point, normal, pixelMm);

    HeatSource source = sampleHeatSource(modelPosition.x);
    float radiusMm = source.halfWidthMm * plateMmPerAcrossMm;
    float alongMm = source.beyondEndMm + 0.6 * radiusMm * (1.0 - exp(-source.beyondEndMm));
    float fromWeldMm = length(vec2(alongMm, (modelPosition.y - source.centerMm) * plateMmPerAcrossMm)) - radiusMm;
    applyHeatTint(surface, point, source, fromWeldMm);
    applySoot(surface, point, source, fromWeldMm);

    // Less light reaches the bottom of a corner or a groove.
    int columnIndex = int(modelPosition.y / columnSpacingMm + ROOT_COLUMN_INDEX + 0.5);
    float hollowMm = fetchBaseHeightMm(columnIndex - 8) + fetchBaseHeightMm(columnIndex + 8) - 2.0 * fetchBaseHeightMm(columnIndex);
    if (abs(modelPosition.y) < 30.0 * columnSpacingMm) surface.occlusion /= 1.0 + 0.05 * max(hollowMm, 0.0) / columnSpacingMm;
    return surface;
  }

  void main() {
    float pixelMm = getPixelSizeMm(modelPosition);
    float holeDistanceMm = getHoleDistanceMm(modelPosition);
    if (modelPosition.x > cutDistanceMm || holeDistanceMm < 0.0) discard;

    vec2 point = modelPosition.xy;
    Bead neighbor;
    Bead bead = findBead(point, neighbor);
    Surface surface;
    if (bead.layerIndex < 0) surface = createFacePlate(pixelMm);
    else surface = createWeldMetal(bead, point, getSlopeNormal(sampleHeightField(point).xy), pixelMm);
    applyToe(surface, neighbor, point, pixelMm);
    applyHoleRim(surface, holeDistanceMm);
    gl_FragColor = vec4(gl_FrontFacing ? shadeFace(surface, modelPosition, pixelMm) : HOLE_WALL_COLOR, 1.0);
  }
`;

/** Shaders for the welded face (model/faceGeometry.js). */
export function createFaceShaders(lighting) {
  return {
    vertexShader: [COMMON_GLSL, BEAD_DATA_GLSL, lighting.faceVertexGlsl, VERTEX_GLSL].join(''),
    fragmentShader: [
      COMMON_GLSL,
      SURFACE_GLSL,
      BEAD_DATA_GLSL,
      PLATE_GLSL,
      WELD_METAL_GLSL,
      lighting.surfaceGlsl,
      lighting.faceFragmentGlsl,
      FRAGMENT_GLSL,
    ].join(''),
  };
}
