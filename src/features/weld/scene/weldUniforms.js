// The values that the weld scene's shaders share. Each is described where shaders/ declares it.

import { Color, RedFormat, Vector2, Vector3 } from 'three';
import { clampValue } from '../../../common/math/scalar.js';
import { colors } from '../../../common/theme/theme.js';
import { getSectionIndex, SECTION_COUNT } from '../../../common/welding/beadGeometry.js';
import { createFloatTexture } from '../../../components/coupon-scene/model/meshes.js';

/** Any bead has stopped glowing by this age. It stands in for the infinite age of unwelded sections. */
const COLD_AGE_S = 30;

/** The metal that the arc melts directly, as a fraction of the puddle's half width. */
const ARC_SPOT_FRACTION = 0.85;

/** The shaders divide by the puddle's dimensions. */
const MIN_PUDDLE_SIZE_MM = 0.5;

const ARC_LENGTH_RANGE_MM = { min: 0.6, max: 6 };

function createDisplayColor(hexColor) {
  return new Color(hexColor).convertLinearToSRGB();
}

/** The arc lengthens with voltage, and is drawn shorter at low current to suit the smaller puddle. */
export function getArcLengthMm({ voltageRatio, amps }) {
  const lengthMm = (1.2 + amps / 85) * (1 + 2.5 * (voltageRatio - 1));
  return clampValue(lengthMm, ARC_LENGTH_RANGE_MM.min, ARC_LENGTH_RANGE_MM.max);
}

export function createWeldUniforms(targets) {
  const agesS = new Float32Array(SECTION_COUNT).fill(COLD_AGE_S);

  return {
    timeS: { value: 0 },
    lensLevel: { value: 0 },
    lensExposure: { value: 1 },
    arcLevel: { value: 0 },
    arcBase: { value: new Vector3() },
    arcTop: { value: new Vector3() },
    puddleCenter: { value: new Vector2() },
    puddleFrontMm: { value: MIN_PUDDLE_SIZE_MM },
    puddleTailMm: { value: MIN_PUDDLE_SIZE_MM },
    puddleHalfWidthMm: { value: MIN_PUDDLE_SIZE_MM },
    spotRadiusMm: { value: MIN_PUDDLE_SIZE_MM },
    spotAcrossMm: { value: 0 },
    puddleSag: { value: 0 },
    puddleShieldingLoss: { value: 0 },
    spatterRate: { value: 0 },
    ageMap: { value: createFloatTexture(agesS, SECTION_COUNT, 1, RedFormat) },
    startDistanceMm: { value: targets.startDistanceMm },
    endDistanceMm: { value: targets.endDistanceMm },
    aimAcrossMm: { value: targets.aimAcrossMm },
    weaveHalfWidthMm: { value: targets.weaveHalfWidthMm },
    aimHeightMm: { value: targets.aimHeightMm },
    aimOpacity: { value: 1 },
    pointMm: { value: 1 },
    paceMarker: { value: new Vector2() },
    aimColor: { value: createDisplayColor(colors.text) },
    paceColor: { value: createDisplayColor(colors.info) },
    backgroundColor: { value: createDisplayColor(colors.background) },
  };
}

/** Returns how far the arc stands from the middle of the bead just behind it. */
function measureArcOffsetMm({ puddle, geometry }) {
  const { toeMinMm, toeMaxMm } = geometry.layers.at(-1).sections;
  const index = getSectionIndex(puddle.distanceMm - puddle.widthMm / 4);
  return toeMaxMm[index] > toeMinMm[index] ? puddle.acrossMm - (toeMinMm[index] + toeMaxMm[index]) / 2 : 0;
}

/** Copies the simulation's puddle, and each section's time since it froze, as of sample time `timeS`. */
export function updatePuddleUniforms(uniforms, simulation, timeS) {
  const { puddle, lastMoltenTimeS } = simulation;
  uniforms.puddleCenter.value.set(puddle.distanceMm, puddle.acrossMm);
  const halfWidthMm = Math.max(puddle.widthMm / 2, MIN_PUDDLE_SIZE_MM);
  // In a weave the puddle's front leans toward the arc, and narrows so that it stays between the toes.
  const spotOffsetMm = measureArcOffsetMm(simulation) / 2;
  uniforms.spotRadiusMm.value =
    ARC_SPOT_FRACTION * Math.max(halfWidthMm - Math.abs(spotOffsetMm) / 2, halfWidthMm / 2);
  uniforms.spotAcrossMm.value = puddle.acrossMm - spotOffsetMm;
  uniforms.puddleFrontMm.value = Math.max(puddle.frontLengthMm, MIN_PUDDLE_SIZE_MM);
  uniforms.puddleTailMm.value = Math.max(puddle.tailLengthMm, MIN_PUDDLE_SIZE_MM);
  uniforms.puddleHalfWidthMm.value = halfWidthMm;
  uniforms.puddleSag.value = puddle.sag;
  uniforms.puddleShieldingLoss.value = puddle.shieldingLoss;
  uniforms.spatterRate.value = puddle.spatterRate;

  const ageMap = uniforms.ageMap.value;
  const agesS = ageMap.image.data;
  for (let index = 0; index < SECTION_COUNT; index++) {
    const ageS = timeS - lastMoltenTimeS[index];
    agesS[index] = ageS < COLD_AGE_S ? ageS : COLD_AGE_S;
  }
  ageMap.needsUpdate = true;
}
