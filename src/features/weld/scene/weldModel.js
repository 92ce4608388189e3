import { Color, Group } from 'three';
import { colors } from '../../../common/theme/theme.js';
import { createCouponModel } from '../../../components/coupon-scene/model/couponModel.js';
import { createGunModel } from './gunModel.js';
import { computeArcFlicker, computeLensExposure } from './lens.js';
import { createWeldLighting } from './shaders/weldLighting.js';
import { createArcMeshes, createTableMesh } from './surroundings.js';
import { createWeldUniforms, getArcLengthMm, updatePuddleUniforms } from './weldUniforms.js';
import { createViewMatrix } from './weldView.js';

const ROOM_COLOR = new Color(colors.background);

/** Everything that the weld scene draws. `work` is in model space, and `root` turns it to the eye. */
export function createWeldModel(setup, { targets, simulation }) {
  const coupon = createCouponModel(simulation.geometry, createWeldLighting(createWeldUniforms(targets)));
  const { uniforms } = coupon;
  const gun = createGunModel(setup.torch, uniforms);
  const { arc, sparks } = createArcMeshes(uniforms);
  const work = new Group().add(
    coupon.object,
    createTableMesh(simulation.geometry, uniforms),
    gun.object,
    arc,
    sparks,
  );
  const root = new Group().add(work);
  root.applyMatrix4(createViewMatrix(setup));
  const background = ROOM_COLOR.clone();

  return {
    root,
    work,
    background,
    uniforms,

    /** Takes in what the simulation has done up to sample time `timeS`. */
    readSimulation(timeS) {
      const changedSections = simulation.takeChangedSections();
      if (changedSections) coupon.updateSections(changedSections);
      updatePuddleUniforms(uniforms, simulation, timeS);
    },

    /** Puts the point of the aim line at `distanceMm` at the scene's origin. */
    centerOnDistance(distanceMm) {
      work.position.set(distanceMm, targets.aimAcrossMm, targets.aimHeightMm).negate();
      work.updateWorldMatrix(true, false);
    },

    /** Call `centerOnDistance` first: the shaders take the arc's ends in view space. */
    updateGun(motion, camera, isVisible) {
      const gapMm = Math.min(getArcLengthMm(simulation.puddle), motion.stickoutMm / 2) * motion.arcLevel;
      gun.object.visible = isVisible;
      gun.setPose(motion, gapMm);
      uniforms.arcBase.value.copy(motion.tip);
      uniforms.arcTop.value.copy(motion.tip).addScaledVector(motion.gunDirection, gapMm);
      for (const { value } of [uniforms.arcBase, uniforms.arcTop]) {
        value.applyMatrix4(work.matrixWorld).applyMatrix4(camera.matrixWorldInverse);
      }
    },

    /** With reduced motion there is no flicker and there are no sparks, and the waves stand still. */
    setLight({ timeS, lensLevel, arcLevel }, { shade, isMotionReduced }) {
      sparks.visible = !isMotionReduced;
      uniforms.timeS.value = isMotionReduced ? 0 : timeS;
      uniforms.arcLevel.value = arcLevel * computeArcFlicker(uniforms.timeS.value);
      uniforms.lensLevel.value = lensLevel;
      uniforms.lensExposure.value = computeLensExposure(shade, simulation.puddle.amps);
      background.copy(ROOM_COLOR).multiplyScalar(1 - lensLevel);
      uniforms.backgroundColor.value.copyLinearToSRGB(background);
    },
  };
}
