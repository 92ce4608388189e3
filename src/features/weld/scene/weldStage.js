import { Color, Group, Vector3 } from 'three';
import { clampValue } from '../../../common/math/scalar.js';
import { colors } from '../../../common/theme/theme.js';
import { createCouponModel } from '../../../components/coupon-scene/model/couponModel.js';
import { createStage } from '../../../components/coupon-scene/stages/stage.js';
import { createGunModel } from './gunModel.js';
import { computeArcFlicker, computeLensExposure } from './lens.js';
import { createWeldLighting } from './shaders/weldLighting.js';
import { createArcMeshes, createTableMesh } from './surroundings.js';
import { computeTipPlacement } from './tipPlacement.js';
import { createWeldMotion } from './weldMotion.js';
import { createWeldUniforms, getArcLengthMm, updatePuddleUniforms } from './weldUniforms.js';
import { createViewMatrix, getViewSpanMm } from './weldView.js';

/** @typedef {{ torch: object | null, isArcOn: boolean, hasStruck: boolean, paceDistanceMm: number | null }} WeldFrame */

const CAMERA_DISTANCE_MM = 300;
const ROOM_COLOR = new Color(colors.background);

/** With reduced motion the view does not zoom at the strike; it stays at this closeness. */
const FIXED_CLOSENESS = 0.85;

/** The pace marker waits this far from the view's centre, as a share of its span, rather than leave it. */
const MAX_PACE_OFFSET_FRACTION = 0.42;

function createWeldObjects(setup, { targets, simulation }) {
  const coupon = createCouponModel(simulation.geometry, createWeldLighting(createWeldUniforms(targets)));
  const gun = createGunModel(setup.torch, coupon.uniforms);
  const arc = new Group().add(...createArcMeshes(coupon.uniforms));
  const work = new Group().add(
    coupon.object,
    createTableMesh(simulation.geometry, coupon.uniforms),
    gun.object,
    arc,
  );
  const root = new Group().add(work);
  root.applyMatrix4(createViewMatrix(setup));
  return { root, work, coupon, gun, arc };
}

/** The weld scene of one pass. Nothing is drawn until `setOptions` has been called. */
export function createWeldStage(setup, passRun) {
  const { targets, simulation } = passRun;
  const { root, work, coupon, gun, arc } = createWeldObjects(setup, passRun);
  const { uniforms } = coupon;
  const { state: motion, addFrame } = createWeldMotion(setup, targets, simulation.geometry);
  const projectedTip = new Vector3();
  let options = null;
  let frame = { torch: null, isArcOn: false, hasStruck: false, paceDistanceMm: null };
  let drawnTimeS = null;
  let tipMode = null;

  function pollFrame() {
    const nextFrame = options?.getFrame();
    if (!nextFrame?.torch || (nextFrame.torch.timeS === drawnTimeS && nextFrame.isArcOn === frame.isArcOn))
      return;
    frame = { ...nextFrame };
    drawnTimeS = frame.torch.timeS;
    addFrame(frame);
    const changedSections = simulation.takeChangedSections();
    if (changedSections) coupon.updateSections(changedSections);
    updatePuddleUniforms(uniforms, passRun, drawnTimeS);
    stage.requestDraw();
  }

  function updateFraming({ width, height }) {
    const { insets, isMotionReduced } = options;
    const spanMm = getViewSpanMm(setup, isMotionReduced ? FIXED_CLOSENESS : motion.closeness);
    const freeHeightPx = Math.max(1, height - insets.top - insets.bottom);
    stage.setFraming(spanMm / width, width / 2, insets.top + freeHeightPx / 2);
    uniforms.pointMm.value = spanMm / width;
    work.position.copy(motion.focus).negate();
    work.updateWorldMatrix(true, false);

    const maxOffsetMm = spanMm * MAX_PACE_OFFSET_FRACTION;
    const paceMm = clampValue(
      frame.paceDistanceMm ?? 0,
      motion.focus.x - maxOffsetMm,
      motion.focus.x + maxOffsetMm,
    );
    uniforms.paceMarker.value.set(paceMm, Number(options.isCoachingOn && frame.paceDistanceMm !== null));
  }

  function updateArc() {
    const { puddle } = simulation;
    const gapMm = Math.min(getArcLengthMm(puddle), motion.stickoutMm / 2) * motion.arcLevel;
    const flicker = options.isMotionReduced ? 1 : computeArcFlicker(motion.timeS);
    gun.setPose(motion, gapMm);
    arc.visible = motion.arcLevel > 0;
    arc.children[1].visible = !options.isMotionReduced;
    uniforms.timeS.value = options.isMotionReduced ? 0 : motion.timeS;
    uniforms.lensLevel.value = motion.lensLevel;
    uniforms.backgroundColor.value.copyLinearToSRGB(
      stage.scene.background.copy(ROOM_COLOR).multiplyScalar(1 - motion.lensLevel),
    );
    uniforms.arcLevel.value = motion.arcLevel * flicker;
    if (puddle.isArcOn) uniforms.lensExposure.value = computeLensExposure(options.shade, puddle.amps);
    uniforms.arcBase.value.copy(motion.tip);
    uniforms.arcTop.value.copy(motion.tip).addScaledVector(motion.gunDirection, gapMm + 0.01);
    for (const { value } of [uniforms.arcBase, uniforms.arcTop]) {
      value.applyMatrix4(work.matrixWorld).applyMatrix4(stage.camera.matrixWorldInverse);
    }
  }

  function reportTip(size) {
    const { x, y } = projectedTip.copy(motion.tip).applyMatrix4(work.matrixWorld).project(stage.camera);
    const tipPx = { x: ((1 + x) * size.width) / 2, y: ((1 - y) * size.height) / 2 };
    const placement = computeTipPlacement(tipPx, size, options.insets);
    options.onTipPlacement(placement);
    const visibleMode = frame.hasStruck ? 'welding' : 'aiming';
    const nextTipMode = placement.isVisible ? visibleMode : 'out_of_view';
    if (nextTipMode !== tipMode) options.onTipModeChange(nextTipMode);
    tipMode = nextTipMode;
  }

  const stage = createStage({
    cameraDistanceMm: CAMERA_DISTANCE_MM,
    depthMm: 220,
    onFrame: pollFrame,
    onDraw(size) {
      root.visible = options !== null;
      if (!options) return;
      updateFraming(size);
      updateArc();
      reportTip(size);
    },
  });
  stage.scene.add(root);
  stage.scene.background = ROOM_COLOR.clone();

  return {
    ...stage,

    setOptions(nextOptions) {
      options = nextOptions;
      stage.requestDraw();
    },
  };
}
