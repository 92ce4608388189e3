import {
  COLUMN_COUNT,
  ROOT_COLUMN_INDEX,
  SECTION_COUNT,
  SECTION_SPACING_MM,
} from '../../../common/welding/beadGeometry.js';
import { LAYER_ROW_COUNT, LAYER_ROWS } from '../model/layerRows.js';
import { HEAT_SPREAD_MM, WELD_ROW_COUNT, WELD_ROWS } from '../model/weldRows.js';

/**
 * Reads the height field and the section table. A point is `(distanceMm, acrossMm)`.
 * Quadratic B-splines interpolate both, so that neither outlines nor normals show the grid.
 */
export const BEAD_DATA_GLSL = /* glsl */ `
  const float SECTION_SPACING_MM = float(${SECTION_SPACING_MM});
  const int LAST_SECTION_INDEX = ${SECTION_COUNT - 1};
  const int LAST_COLUMN_INDEX = ${COLUMN_COUNT - 1};
  const float ROOT_COLUMN_INDEX = float(${ROOT_COLUMN_INDEX});
  const float FAR_MM = 1000.0;

  uniform highp sampler2D baseMap;
  uniform highp sampler2D surfaceMap;
  uniform highp sampler2D sectionMap;
  uniform int layerCount;
  uniform float columnSpacingMm;
  uniform float thicknessMm;
  uniform float plateMmPerAcrossMm;
  uniform float cutDistanceMm;

  vec3 getSplineWeights(float offset) {
    return vec3(0.5 * (0.5 - offset) * (0.5 - offset), 0.75 - offset * offset,
      0.5 * (0.5 + offset) * (0.5 + offset));
  }

  vec3 getSplineSlopeWeights(float offset) {
    return vec3(offset - 0.5, -2.0 * offset, offset + 0.5);
  }

  float fetchBaseHeightMm(int columnIndex) {
    return texelFetch(baseMap, ivec2(clamp(columnIndex, 0, LAST_COLUMN_INDEX), 0), 0).r;
  }

  float getBaseSlope(float acrossMm) {
    int columnIndex = clamp(int(acrossMm / columnSpacingMm + ROOT_COLUMN_INDEX), 0, LAST_COLUMN_INDEX - 1);
    return (fetchBaseHeightMm(columnIndex + 1) - fetchBaseHeightMm(columnIndex)) / columnSpacingMm;
  }

  // cell is (sectionIndex, columnIndex).
  float fetchHeightMm(ivec2 cell) {
    return texelFetch(surfaceMap, clamp(cell.yx, ivec2(0), textureSize(surfaceMap, 0) - 1), 0).r;
  }

  vec3 fetchColumnHeightsMm(ivec2 cell) {
    return vec3(fetchHeightMm(cell - ivec2(1, 0)), fetchHeightMm(cell), fetchHeightMm(cell + ivec2(1, 0)));
  }

  // Returns the slope along the joint, the slope across it, and the height.
  vec3 sampleHeightField(vec2 point) {
    vec2 gridPoint = point / vec2(SECTION_SPACING_MM, columnSpacingMm) + vec2(0.0, ROOT_COLUMN_INDEX);
    ivec2 cell = ivec2(floor(gridPoint + 0.5));
    vec2 offset = gridPoint - vec2(cell);
    mat3 heights = mat3(
      fetchColumnHeightsMm(cell - ivec2(0, 1)), fetchColumnHeightsMm(cell),
        fetchColumnHeightsMm(cell + ivec2(0, 1)));
    vec3 columnHeights = getSplineWeights(offset.x) * heights;
    vec3 columnWeights = getSplineWeights(offset.y);
    return vec3(
      dot(getSplineSlopeWeights(offset.x) * heights, columnWeights) / SECTION_SPACING_MM,
      dot(columnHeights, getSplineSlopeWeights(offset.y)) / columnSpacingMm,
      dot(columnHeights, columnWeights));
  }

  vec4 fetchSection(int rowIndex, int sectionIndex) {
    return texelFetch(sectionMap, ivec2(clamp(sectionIndex, 0, LAST_SECTION_INDEX), rowIndex), 0);
  }

  vec4 sampleRow(int rowIndex, float distanceMm) {
    float gridDistance = distanceMm / SECTION_SPACING_MM;
    int index = int(floor(gridDistance + 0.5));
    vec3 weights = getSplineWeights(gridDistance - float(index));
    return weights.x * fetchSection(rowIndex, index - 1) + weights.y * fetchSection(rowIndex, index)
      + weights.z * fetchSection(rowIndex, index + 1);
  }

  const int OUTLINE_ROW = ${LAYER_ROWS.outline};
  const int TOES_ROW = ${LAYER_ROWS.toes};
  const int RIPPLES_ROW = ${LAYER_ROWS.ripples};
  const int CRATER_ROW = ${LAYER_ROWS.crater};

  vec4 sampleLayerRow(int layerIndex, int rowOffset, float distanceMm) {
    return sampleRow(${WELD_ROW_COUNT} + layerIndex * ${LAYER_ROW_COUNT} + rowOffset, distanceMm);
  }

  // Where a point lies relative to one pass.
  struct Bead {
    int layerIndex; // -1 for no pass
    highp float lateral; // -1 at the min toe, 1 at the max toe
    highp float insideMm; // Distance from the nearer toe, negative outside
    highp float halfWidthMm;
    highp float weaveAmplitudeMm;
  };

  const Bead NO_BEAD = Bead(-1, FAR_MM, -FAR_MM, 1.0, 0.0);

  Bead locateOnLayer(int layerIndex, vec2 point) {
    vec4 outline = sampleLayerRow(layerIndex, OUTLINE_ROW, point.x);
    if (outline.x < 0.3) return NO_BEAD;
    float offsetMm = point.y - outline.y / outline.x;
    float halfWidthMm = max(sqrt(outline.z * smoothstep(0.3, 1.0, outline.x)), 0.001);
    return Bead(layerIndex, offsetMm / halfWidthMm, halfWidthMm - abs(offsetMm), halfWidthMm, outline.w);
  }

  // Returns the last pass that covers point. neighbor is the nearest of the passes laid after it.
  Bead findBead(vec2 point, out Bead neighbor) {
    neighbor = NO_BEAD;
    for (int layerIndex = layerCount - 1; layerIndex >= 0; layerIndex--) {
      Bead bead = locateOnLayer(layerIndex, point);
      if (bead.insideMm > 0.0) return bead;
      if (bead.insideMm > neighbor.insideMm) neighbor = bead;
    }
    return NO_BEAD;
  }

  // All passes together, as the source of heat tint and soot.
  struct HeatSource {
    highp float beyondEndMm;
    highp float centerMm;
    highp float halfWidthMm;
    highp float tintReachMm;
    highp float shieldingLoss;
    highp float meltThrough;
  };

  HeatSource sampleHeatSource(float distanceMm) {
    vec4 heat = sampleRow(${WELD_ROWS.heat}, distanceMm);
    vec4 stain = sampleRow(${WELD_ROWS.stain}, distanceMm);
    float weight = max(heat.x, 1e-12);
    // The weight decays exponentially beyond the bead's ends, so its logarithm is a distance.
    float beyondEndMm = -float(${HEAT_SPREAD_MM}) * log(weight);
    // An isotherm's distance from a line source grows with the root of heat input, and more in thin plate.
    float tintReachMm = clamp(0.25 * sqrt(heat.w / weight * (1.0 + 2.0 / thicknessMm)), 2.0, 13.0);
    return HeatSource(beyondEndMm, heat.y / weight, heat.z / weight, tintReachMm, stain.x / weight, stain.y);
  }

  // Returns the distance outside the rim of a burn-through hole: negative in it, FAR_MM away from any.
  float getHoleDistanceMm(vec3 position) {
    vec2 raggedPoint = position.xy + 0.9 * (sampleNoise(position.xy * 0.7).xy - 0.5);
    vec4 hole = sampleRow(${WELD_ROWS.hole}, raggedPoint.x);
    if (hole.x < 1e-4) return FAR_MM;
    return abs(raggedPoint.y - hole.y / hole.x) - sqrt(hole.x) + 0.15;
  }
`;
