import { Vector3 } from 'three';
import { clampValue } from '../../../common/math/scalar.js';
import { createStage } from '../../../components/coupon-scene/stages/stage.js';
import { computeTipPlacement } from './tipPlacement.js';
import { createWeldCamera } from './weldCamera.js';
import { createWeldModel } from './weldModel.js';
import { createWeldMotion } from './weldMotion.js';

/**
 * @typedef {object} WeldStageOptions
 * @property {import('../session/passAttempt.js').WeldFrame} frame
 * @property {number} shade
 * @property {{ top: number, bottom: number }} insets
 * @property {boolean} isCoachingOn
 * @property {boolean} isReviewing Shows the whole bead, without the gun or the guides.
 * @property {boolean} isMotionReduced
 * @property {(placement: import('./tipPlacement.js').TipPlacement) => void} onTipPlacement Called on each draw.
 * @property {(mode: 'aiming' | 'hidden' | 'out_of_view') => void} onTipModeChange
 */

/** The pace marker waits this far inside the view's edge rather than leave it. */
const PACE_MARGIN_PX = 28;

function getTipMode(placement, { frame, isReviewing }) {
  if (isReviewing) return 'hidden';
  if (!placement.isVisible) return 'out_of_view';
  return frame.hasStruck ? 'hidden' : 'aiming';
}

/** The weld scene of one pass. It stays empty until `setOptions` has been called. */
export function createWeldStage(setup, passRun) {
  const model = createWeldModel(setup, passRun);
  const weldCamera = createWeldCamera(setup);
  const { state: motion, addSample } = createWeldMotion(setup, passRun.targets, passRun.simulation.geometry);
  const stage = createStage({ cameraDistanceMm: 300, depthMm: 220, onFrame: pollFrame, onDraw: prepareDraw });
  const projectedTip = new Vector3();
  let options = null;
  let lastRead = { timeS: null, isArcOn: false };
  let tipMode = null;

  function pollFrame(elapsedS) {
    if (!options) return;
    const { torch, isArcOn, hasStruck } = options.frame;
    if (weldCamera.advanceZoom({ ...options, hasStruck }, elapsedS)) stage.requestDraw();
    if (!torch || (torch.timeS === lastRead.timeS && isArcOn === lastRead.isArcOn)) return;
    lastRead = { timeS: torch.timeS, isArcOn };
    // Off the coupon, a held trigger makes no arc.
    addSample(torch, isArcOn && passRun.simulation.puddle.isArcOn);
    model.readSimulation(torch.timeS);
    stage.requestDraw();
  }

  function updateGuides({ mmPerPx, centerDistanceMm }, { widthPx, heightPx }) {
    const { paceDistanceMm } = options.frame;
    const alongJointPx = setup.position === 'vertical_up' ? heightPx : widthPx;
    const maxOffsetMm = Math.max(0, alongJointPx / 2 - PACE_MARGIN_PX) * mmPerPx;
    const offsetMm = clampValue((paceDistanceMm ?? 0) - centerDistanceMm, -maxOffsetMm, maxOffsetMm);
    const { paceMarker, pointMm, aimOpacity } = model.uniforms;
    paceMarker.value.set(
      centerDistanceMm + offsetMm,
      Number(options.isCoachingOn && paceDistanceMm !== null),
    );
    pointMm.value = mmPerPx;
    aimOpacity.value = Number(!options.isReviewing);
  }

  function reportTip(size) {
    const { x, y } = projectedTip.copy(motion.tip).applyMatrix4(model.work.matrixWorld).project(stage.camera);
    const tipPx = { x: ((1 + x) * size.width) / 2, y: ((1 - y) * size.height) / 2 };
    const placement = computeTipPlacement(tipPx, size, options.insets);
    options.onTipPlacement(placement);
    const nextTipMode = getTipMode(placement, options);
    if (nextTipMode !== tipMode) options.onTipModeChange(nextTipMode);
    tipMode = nextTipMode;
  }

  function prepareDraw(size) {
    if (!options) return;
    const { insets } = options;
    const uncovered = {
      widthPx: size.width,
      heightPx: Math.max(1, size.height - insets.top - insets.bottom),
    };
    const framing = weldCamera.getFraming(uncovered, motion.followedDistanceMm);
    stage.setFraming(framing.mmPerPx, uncovered.widthPx / 2, insets.top + uncovered.heightPx / 2);
    model.centerOnDistance(framing.centerDistanceMm);
    model.updateGun(motion, stage.camera, !options.isReviewing);
    model.setLight(motion, options);
    updateGuides(framing, uncovered);
    reportTip(size);
  }

  return {
    ...stage,
    uniforms: model.uniforms,

    /** @param {WeldStageOptions} nextOptions */
    setOptions(nextOptions) {
      options = nextOptions;
      stage.scene.add(model.root);
      stage.scene.background = model.background;
      stage.requestDraw();
    },
  };
}
