import { BufferGeometry, DoubleSide, Group, RedFormat, RGBAFormat } from 'three';
import { MM_PER_INCH } from '../../../common/units/conversions.js';
import {
  COLUMN_COUNT,
  COUPON_LENGTH_MM,
  getSectionIndex,
  getSectionSurfaceMm,
  SECTION_COUNT,
  SECTION_SPACING_MM,
} from '../../../common/welding/beadGeometry.js';
import { JOINTS } from '../../../common/welding/options.js';
import { createBodyShaders } from '../shaders/bodyShaders.js';
import { CUT_FACE_SHADERS } from '../shaders/cutFaceShaders.js';
import { createFaceShaders } from '../shaders/faceShaders.js';
import { createPoreShaders, createSpatterShaders } from '../shaders/markShaders.js';
import { createBodyGeometry } from './bodyGeometry.js';
import { createCutFaceGeometry } from './cutFace.js';
import { createFaceGeometry } from './faceGeometry.js';
import { createFloatTexture, createShaderMesh } from './meshes.js';
import { createNoiseTexture } from './noiseTexture.js';
import { createSectionTable } from './sectionTable.js';
import { createSurfaceMarks, isPoreOpen } from './surfaceMarks.js';

/** The `cutDistanceMm` that leaves the whole coupon. */
const UNCUT_DISTANCE_MM = COUPON_LENGTH_MM + 1;

function createCouponUniforms(geometry, sectionTable) {
  const baseMap = createFloatTexture(getSectionSurfaceMm(geometry, 0, 0), COLUMN_COUNT, 1, RedFormat);
  const surfaceMm = geometry.layers.at(-1)?.surfaceMm;
  return {
    baseMap: { value: baseMap },
    surfaceMap: {
      value: surfaceMm ? createFloatTexture(surfaceMm, COLUMN_COUNT, SECTION_COUNT, RedFormat) : baseMap,
    },
    sectionMap: {
      value: createFloatTexture(sectionTable.texels, SECTION_COUNT, sectionTable.rows.length, RGBAFormat),
    },
    noiseMap: { value: createNoiseTexture() },
    layerCount: { value: geometry.layers.length },
    columnSpacingMm: { value: geometry.columnSpacingMm },
    thicknessMm: { value: geometry.thicknessIn * MM_PER_INCH },
    plateMmPerAcrossMm: { value: JOINTS[geometry.joint].isFillet ? Math.SQRT2 : 1 },
    cutDistanceMm: { value: UNCUT_DISTANCE_MM },
  };
}

/**
 * The welded coupon in model space (couponShape.js).
 *
 * @param {import('../../../common/welding/beadGeometry.js').BeadGeometry} geometry
 * @param {import('../shaders/studioLighting.js').Lighting} lighting
 */
export function createCouponModel(geometry, lighting) {
  const sectionTable = createSectionTable(geometry);
  const uniforms = { ...createCouponUniforms(geometry, sectionTable), ...lighting.uniforms };
  const spatter = createSurfaceMarks(geometry, 'spatter');
  const pores = createSurfaceMarks(geometry, 'pores', isPoreOpen);
  // The inside of a plate is drawn too, as the wall of a burn-through hole.
  const plateParameters = { uniforms, side: DoubleSide };
  const decalParameters = { uniforms, side: DoubleSide, transparent: true, depthWrite: false };
  const cutFace = createShaderMesh(new BufferGeometry(), { ...decalParameters, ...CUT_FACE_SHADERS });
  cutFace.renderOrder = 1;
  cutFace.visible = false;

  const object = new Group().add(
    createShaderMesh(createFaceGeometry(), { ...plateParameters, ...createFaceShaders(lighting) }),
    createShaderMesh(createBodyGeometry(geometry), { ...plateParameters, ...createBodyShaders(lighting) }),
    createShaderMesh(pores.bufferGeometry, { ...decalParameters, ...createPoreShaders(lighting) }),
    createShaderMesh(spatter.bufferGeometry, { ...decalParameters, ...createSpatterShaders(lighting) }),
    cutFace,
  );

  return {
    object,
    uniforms,

    /** Removes the coupon beyond the section nearest to `distanceMm`; null restores it. */
    setCut(distanceMm) {
      const isCut = distanceMm !== null;
      const cutDistanceMm = isCut ? getSectionIndex(distanceMm) * SECTION_SPACING_MM : UNCUT_DISTANCE_MM;
      if (cutDistanceMm === uniforms.cutDistanceMm.value) return;
      uniforms.cutDistanceMm.value = cutDistanceMm;
      cutFace.visible = isCut;
      cutFace.geometry.dispose();
      if (isCut) cutFace.geometry = createCutFaceGeometry(geometry, cutDistanceMm);
    },

    /** Call it after the simulation changed `{ firstIndex, lastIndex }` of the last layer in place. */
    updateSections(sectionRange) {
      sectionTable.updateSections(sectionRange);
      uniforms.surfaceMap.value.needsUpdate = true;
      uniforms.sectionMap.value.needsUpdate = true;
      spatter.updateMarks();
      pores.updateMarks();
    },
  };
}
