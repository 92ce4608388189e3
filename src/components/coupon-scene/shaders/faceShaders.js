import { BEAD_DATA_GLSL } from './beadDataGlsl.js';
import { COMMON_GLSL, SURFACE_GLSL } from './commonGlsl.js';
import { PLATE_GLSL } from './plateGlsl.js';
import { WELD_METAL_GLSL } from './weldMetalGlsl.js';

// What changes slowly is computed for each vertex, since the face can fill the screen.
const VARYINGS_GLSL = /* glsl */ `
  varying vec3 modelPosition;
  varying vec3 weldStain; // Distance from the weld and the tint's reach, in millimetres, and shielding loss
  varying float plateOcclusion;
  varying float beadProximity; // 0 where no pass can affect the surface
`;

const VERTEX_GLSL = /* glsl */ `
  vec3 measureWeldStain(vec2 point) {
    HeatSource source = sampleHeatSource(point.x);
    float radiusMm = source.halfWidthMm * plateMmPerAcrossMm;
    float alongMm = source.beyondEndMm + 0.6 * radiusMm * (1.0 - exp(-source.beyondEndMm));
    float fromWeldMm = length(vec2(alongMm, (point.y - source.centerMm) * plateMmPerAcrossMm)) - radiusMm;
    return vec3(fromWeldMm, source.tintReachMm, source.shieldingLoss);
  }

  // Less light reaches the bottom of a corner or a groove.
  float computePlateOcclusion(int columnIndex) {
    int reach = min(12, min(columnIndex, LAST_COLUMN_INDEX - columnIndex));
    float sidesMm = fetchBaseHeightMm(columnIndex - reach) + fetchBaseHeightMm(columnIndex + reach);
    return 1.0 / (1.0 + 0.035 * max(sidesMm - 2.0 * fetchBaseHeightMm(columnIndex), 0.0) / columnSpacingMm);
  }

  void main() {
    ivec2 cell = ivec2(position.xy);
    int sectionIndex = clamp(cell.x, 0, LAST_SECTION_INDEX);
    vec2 point = vec2(float(sectionIndex) * SECTION_SPACING_MM,
      (position.y - ROOT_COLUMN_INDEX) * columnSpacingMm);
    float heightMm = cell.x == sectionIndex ? fetchHeightMm(cell) + getLiftMm(point)
      : fetchBaseHeightMm(cell.y);
    modelPosition = vec3(point, heightMm);
    weldStain = measureWeldStain(point);
    plateOcclusion = computePlateOcclusion(cell.y);
    Bead neighbor;
    Bead bead = findBead(point, neighbor);
    beadProximity = step(-3.0, max(bead.insideMm, neighbor.insideMm));
    gl_Position = projectionMatrix * modelViewMatrix * vec4(modelPosition, 1.0);
  }
`;

const FRAGMENT_GLSL = /* glsl */ `
  // A groove's bevels are steeper than this, and no other plate side on the face is.
  const float MIN_BEVEL_SLOPE = 1.2;

  Surface createFacePlate(float pixelMm) {
    float slope = getBaseSlope(modelPosition.y);
    vec3 normal = getSlopeNormal(vec2(0.0, slope));
    vec2 point = getPlatePoint(modelPosition, normal);
    Surface surface;
    if (abs(slope) > MIN_BEVEL_SLOPE) surface = createSawnSteel(point, normal, pixelMm);
    else surface = createMillScale(point, normal, pixelMm);

    applyHeatTint(surface, point, weldStain.x / weldStain.y);
    applySoot(surface, point, weldStain.x / weldStain.y, weldStain.z);
    surface.occlusion = plateOcclusion;
    return surface;
  }

  void main() {
    float pixelMm = getPixelSizeMm(modelPosition);
    vec2 point = modelPosition.xy;
    float holeDistanceMm = FAR_MM;
    Bead bead = NO_BEAD;
    Bead neighbor = NO_BEAD;
    if (beadProximity > 0.0) {
      holeDistanceMm = getHoleDistanceMm(modelPosition);
      bead = findBead(point, neighbor);
    }
    if (point.x > cutDistanceMm || holeDistanceMm < 0.0) discard;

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
    vertexShader: [COMMON_GLSL, BEAD_DATA_GLSL, lighting.faceVertexGlsl, VARYINGS_GLSL, VERTEX_GLSL].join(''),
    fragmentShader: [
      COMMON_GLSL,
      SURFACE_GLSL,
      BEAD_DATA_GLSL,
      PLATE_GLSL,
      WELD_METAL_GLSL,
      lighting.surfaceGlsl,
      lighting.faceFragmentGlsl,
      VARYINGS_GLSL,
      FRAGMENT_GLSL,
    ].join(''),
  };
}
