import { Vector3 } from 'three';
import { createChartSetup } from '../../../../dev/scripted-welder/scriptedWeld.js';
import { computeGunPose } from '../../../../dev/simulated-phone/gunPose.js';
import { getCueTexts } from './cueTexts.js';

const TARGET_GUN = { distanceMm: 0, aimOffsetMm: 0, stickoutMm: 11, travelDeg: 5, workDeg: 45 };
const FAULTY_GUNS = {
  travel_angle_low: { travelDeg: -5 },
  travel_angle_high: { travelDeg: 15 },
  work_angle_low: { workDeg: 35 },
  work_angle_high: { workDeg: 55 },
  aim_low: { aimOffsetMm: -5 },
  aim_high: { aimOffsetMm: 5 },
};
const DEVICE_DIRECTIONS = {
  left: [-1, 0, 0],
  right: [1, 0, 0],
  top: [0, 1, 0],
  higher: [0, 1, 0],
  lower: [0, -1, 0],
};

describe.each([
  ['flat', 'right'],
  ['flat', 'left'],
  ['vertical_up', 'right'],
  ['vertical_up', 'left'],
])('%s, %s hand', (position, hand) => {
  const setup = createChartSetup({ position, hand });
  const getPose = (changes) => computeGunPose({ setup, targets: TARGET_GUN }, { ...TARGET_GUN, ...changes });

  /** Returns the phone's motion from the faulty pose to the target pose, in device axes. */
  function getCorrection(cueName) {
    const faultyPose = getPose(FAULTY_GUNS[cueName]);
    const targetPose = getPose({});
    const worldToDevice = faultyPose.orientation.invert();
    return {
      translation: targetPose.position.sub(faultyPose.position).applyQuaternion(worldToDevice),
      rotation: worldToDevice.clone().multiply(targetPose.orientation),
    };
  }

  test.each(['travel_angle_low', 'travel_angle_high', 'work_angle_low', 'work_angle_high'])(
    '%s names the edge motion that corrects it',
    (cueName) => {
      const { detail } = getCueTexts(setup)[cueName];
      const edge = new Vector3(...DEVICE_DIRECTIONS[detail.match(/the (\w+) edge/)[1]]);
      const towardUserSign = /Lift|Raise|toward you/.test(detail) ? 1 : -1;
      expect(towardUserSign * edge.applyQuaternion(getCorrection(cueName).rotation).z).toBeGreaterThan(0.1);
    },
  );

  test.each(['aim_low', 'aim_high'])('%s names the direction that corrects it', (cueName) => {
    const [, directionName] = getCueTexts(setup)[cueName].title.split(' ');
    const direction = new Vector3(...DEVICE_DIRECTIONS[directionName]);
    expect(getCorrection(cueName).translation.dot(direction)).toBeGreaterThan(4);
  });
});
