import { BEAD_DATA_GLSL } from './beadDataGlsl.js';
import { COMMON_GLSL, SURFACE_GLSL } from './commonGlsl.js';
import { PLATE_GLSL } from './plateGlsl.js';

const VERTEX_GLSL = /* glsl */ `
  attribute float sawn;
  varying vec3 modelPosition;
  varying vec3 modelNormal;
  varying float sawnFraction;

  void main() {
    modelPosition = position;
    modelNormal = normal;
    sawnFraction = sawn;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_GLSL = /* glsl */ `
  varying vec3 modelPosition;
  varying vec3 modelNormal;
  varying float sawnFraction;

  // Metal that melted through to the back sags there in a grey, lumpy ridge.
  void applyMeltThrough(inout Surface surface, vec2 point, HeatSource source, float offsetMm) {
    vec4 lumps = sampleFractalNoise(point * 0.7);
    float halfWidthMm = 0.8 * source.halfWidthMm * source.meltThrough * (0.7 + 0.6 * lumps.x) - 0.15;
    if (abs(offsetMm) >= halfWidthMm) return;
    vec2 slope = vec2(0.0, -1.1 * offsetMm / halfWidthMm) + 1.2 * (lumps.yz - 0.5);
    surface = Surface(vec3(0.33, 0.33, 0.35) * (0.6 + 0.8 * lumps.w), tiltNormal(modelNormal, slope), 0.42,
      0.85, 1.0);
  }

  void main() {
    float pixelMm = getPixelSizeMm(modelPosition);
    float holeDistanceMm = getHoleDistanceMm(modelPosition);
    if (modelPosition.x > cutDistanceMm || holeDistanceMm < 0.0) discard;

    vec2 point = getPlatePoint(modelPosition, modelNormal);
    Surface surface;
    if (sawnFraction > 0.5) surface = createSawnSteel(point, modelNormal, pixelMm);
    else surface = createMillScale(point, modelNormal, pixelMm);

    HeatSource source = sampleHeatSource(modelPosition.x);
    vec3 fromRoot = vec3(0.0, modelPosition.y - source.centerMm, modelPosition.z);
    float depthMm = dot(fromRoot, modelNormal);
    float offsetMm = getPlatePoint(fromRoot, modelNormal).y;
    // Heat that reaches the far side has nowhere to go, so depth counts for less than distance along a plate.
    float fromWeldMm = length(vec3(1.4 * source.beyondEndMm, offsetMm, 0.9 * depthMm))
      - 0.8 * source.halfWidthMm;
    bool isBehindWeld = depthMm > 0.01 && modelNormal.z < 0.0;
    if (isBehindWeld) {
      applyHeatTint(surface, point, fromWeldMm / source.tintReachMm);
      applyMeltThrough(surface, point, source, offsetMm);
    }
    // An underside level with the root lies in the shade of the backing bar, or of a lap's bottom plate.
    if (abs(dot(modelPosition, modelNormal)) < 0.01 && modelNormal.z < -0.5) surface.occlusion = mix(0.3, 0.9,
      smoothstep(8.0, 30.0, abs(offsetMm)));
    applyHoleRim(surface, holeDistanceMm);
    gl_FragColor = vec4(gl_FrontFacing ? shadeSurface(surface, modelPosition) : HOLE_WALL_COLOR, 1.0);
  }
`;

/** Shaders for the plates' backs, edges and ends (model/bodyGeometry.js). */
export function createBodyShaders(lighting) {
  return {
    vertexShader: VERTEX_GLSL,
    fragmentShader: [
      COMMON_GLSL,
      SURFACE_GLSL,
      BEAD_DATA_GLSL,
      PLATE_GLSL,
      lighting.surfaceGlsl,
      FRAGMENT_GLSL,
    ].join(''),
  };
}
