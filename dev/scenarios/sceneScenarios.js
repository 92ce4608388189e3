import { JOINTS, POSITIONS } from '../../src/common/welding/options.js';
import { renderBead, renderCoupon, renderPuddle, showGallery } from '../scene-gallery/SceneGallery.js';
import { WELDER_PROFILES } from '../scripted-welder/welderProfiles.js';

const { ideal, too_fast, too_slow, long_stickout, bad_angle } = WELDER_PROFILES;

const JOINT_CASES = Object.keys(JOINTS).flatMap((joint) =>
  Object.keys(POSITIONS).map((position) => ({
    label: `${JOINTS[joint].shortLabel} · ${POSITIONS[position].label}`,
    joint,
    position,
  })),
);

const TECHNIQUE_CASES = [
  ideal,
  too_fast,
  too_slow,
  { label: 'No gas', machine: { gasCfh: 10 } },
  long_stickout,
  bad_angle,
];

const EXTREME_CASES = [
  { label: '24 ga lap', joint: 'lap', thicknessIn: 0.0239 },
  { label: '1/2 in groove', joint: 'v_groove', thicknessIn: 0.5 },
  { label: '1/2 in T-joint', thicknessIn: 0.5 },
  {
    label: 'Burn-through',
    joint: 'bead_on_plate',
    thicknessIn: 0.0598,
    technique: { excursion: { startIn: 2.2, endIn: 3.2, speedRatio: 0.4 } },
  },
  { label: 'Low volts, crater', machine: { volts: 17 }, technique: { fillsCrater: false } },
  {
    label: 'Vertical, too hot',
    position: 'vertical_up',
    machine: { volts: 24, wireSpeedIpm: 500, shade: 12 },
  },
];

const SHADE_CASES = [9, 11, 12, 13].map((shade) => ({ label: `Shade ${shade}`, machine: { shade } }));

/** Each case has a label and options of `createScriptedWeld`. */
function createGalleryScenario(renderScene, cases, columnCount) {
  return {
    async run(preview) {
      const tiles = cases.map(({ label, ...weldOptions }) => ({
        label,
        scene: renderScene({ technique: ideal.technique, ...weldOptions }),
      }));
      showGallery(preview.services, tiles, columnCount);
      await preview.findText(tiles[0].label);
    },
  };
}

export const SCENE_SCENARIOS = {
  'scene-plate-and-lap-finished': createGalleryScenario(renderCoupon, JOINT_CASES.slice(0, 4), 1),
  'scene-tee-and-groove-finished': createGalleryScenario(renderCoupon, JOINT_CASES.slice(4), 1),
  'scene-joints-welding': createGalleryScenario(renderPuddle, JOINT_CASES, 2),
  'scene-faults-finished': createGalleryScenario(renderBead, TECHNIQUE_CASES, 1),
  'scene-faults-welding': createGalleryScenario(renderPuddle, TECHNIQUE_CASES, 2),
  'scene-extremes-finished': createGalleryScenario(renderBead, EXTREME_CASES, 1),
  'scene-extremes-welding': createGalleryScenario(renderPuddle, EXTREME_CASES, 2),
  'scene-shades': createGalleryScenario(renderPuddle, SHADE_CASES, 1),
};
