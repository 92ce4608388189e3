import { Vector3 } from 'three';
import {
  createTorchRig,
  FILLET_GRIP,
  LEVEL_GRIP,
  turnDirection,
  UPRIGHT_GRIP,
} from '../../../../dev/testing/torchRig.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { START_STICKOUT_MM } from './grip.js';

const DIAGONAL = Math.SQRT1_2;

function expectReadings(sample, expectedReadings) {
  const matchers = Object.entries(expectedReadings).map(([field, value]) => [
    field,
    expect.closeTo(value, 1),
  ]);
  expect(sample).toMatchObject(Object.fromEntries(matchers));
}

describe.each(['bead_on_plate', 'v_groove'])('flat %s, phone level', (joint) => {
  const holdPose = (changes, hand = 'right') => createTorchRig({ setup: { joint, hand } }).holdPose(changes);

  test('the gun starts square, on the aim line, at 7/16 in stickout', () => {
    expectReadings(holdPose(), {
      distanceMm: 0,
      aimOffsetMm: 0,
      stickoutMm: 11.11,
      travelDeg: 0,
      workDeg: 90,
    });
  });

  test.each([
    ['right', 30],
    ['left', -30],
  ])('for the %s hand, moving 30 mm left is a distance of %d', (hand, distanceMm) => {
    expectReadings(holdPose({ offsetMm: { left: 30 } }, hand), { distanceMm, aimOffsetMm: 0 });
  });

  test.each([
    ['right', 10],
    ['left', -10],
  ])('for the %s hand, aiming the camera 10° left is a push of %d°', (hand, travelDeg) => {
    const grip = { ...LEVEL_GRIP, camera: turnDirection('down', 10, 'left') };
    expectReadings(holdPose({ grip }, hand), { travelDeg, workDeg: 90 });
  });

  test('lifting the phone lengthens the stickout', () => {
    expectReadings(holdPose({ offsetMm: { up: 5 } }), { stickoutMm: START_STICKOUT_MM + 5, aimOffsetMm: 0 });
  });

  test.each(['right', 'left'])('for the %s hand, moving toward the welder is positive aim', (hand) => {
    expectReadings(holdPose({ offsetMm: { back: 3 } }, hand), { aimOffsetMm: 3 });
  });

  test('raising the top edge 8° gives a work angle of 82°', () => {
    const grip = { camera: turnDirection('down', 8, 'forward'), topEdge: turnDirection('forward', 8, 'up') };
    expectReadings(holdPose({ grip }), { workDeg: 82, travelDeg: 0 });
  });
});

describe.each(['t_joint', 'lap'])('flat %s, top edge raised 45°', (joint) => {
  const createRig = (grip = FILLET_GRIP) => createTorchRig({ setup: { joint }, grip });

  test('moving left with a 10° push changes only the distance', () => {
    const { down, left } = turnDirection('down', 10, 'left');
    const rig = createRig({
      ...FILLET_GRIP,
      camera: { down: DIAGONAL * down, forward: DIAGONAL * down, left },
    });
    expectReadings(rig.holdPose({ offsetMm: { left: 130 } }), {
      distanceMm: 130,
      aimOffsetMm: 0,
      stickoutMm: START_STICKOUT_MM,
      travelDeg: 10,
      workDeg: 45,
    });
  });

  test('lowering the top edge to 30° stands the gun 60° from the bottom plate', () => {
    const grip = {
      camera: turnDirection('down', 30, 'forward'),
      topEdge: turnDirection('forward', 30, 'up'),
    };
    expectReadings(createRig().holdPose({ grip }), { workDeg: 60 });
  });

  test('pulling back along the wire changes only the stickout', () => {
    const sample = createRig().holdPose({ offsetMm: { up: 6 * DIAGONAL, back: 6 * DIAGONAL } });
    expectReadings(sample, { stickoutMm: START_STICKOUT_MM + 6, aimOffsetMm: 0, distanceMm: 0 });
  });

  test('moving down and toward the welder aims at the bottom plate', () => {
    const sample = createRig().holdPose({ offsetMm: { down: 3 * DIAGONAL, back: 3 * DIAGONAL } });
    expectReadings(sample, { aimOffsetMm: 3, stickoutMm: START_STICKOUT_MM });
  });
});

describe.each([
  ['bead_on_plate', 90],
  ['v_groove', 90],
  ['t_joint', 45],
  ['lap', 45],
])('vertical %s, phone upright', (joint, workDeg) => {
  const createRig = (hand = 'right') =>
    createTorchRig({
      setup: { joint, hand, position: 'vertical_up' },
      targets: { workDeg },
      grip: UPRIGHT_GRIP,
    });

  test.each(['right', 'left'])('for the %s hand, rising is travel', (hand) => {
    expectReadings(createRig(hand).holdPose({ offsetMm: { up: 30 } }), { distanceMm: 30, aimOffsetMm: 0 });
  });

  test('aiming the camera 5° up is a push of 5°', () => {
    const grip = { camera: turnDirection('forward', 5, 'up'), topEdge: turnDirection('up', 5, 'back') };
    expectReadings(createRig().holdPose({ grip }), { travelDeg: 5, workDeg });
  });

  test('moving away from the wall lengthens the stickout', () => {
    expectReadings(createRig().holdPose({ offsetMm: { back: 4 } }), { stickoutMm: START_STICKOUT_MM + 4 });
  });

  test.each(['right', 'left'])('for the %s hand, moving to that side is positive aim', (hand) => {
    expectReadings(createRig(hand).holdPose({ offsetMm: { [hand]: 3 } }), { aimOffsetMm: 3 });
  });

  test.each(['right', 'left'])('for the %s hand, aiming to that side raises the work angle', (hand) => {
    const grip = { ...UPRIGHT_GRIP, camera: turnDirection('forward', 12, hand) };
    expectReadings(createRig(hand).holdPose({ grip }), { workDeg: workDeg + 12 });
  });
});

describe('the start', () => {
  const VERTICAL_T_JOINT = { joint: 't_joint', position: 'vertical_up' };

  test('the joint is square to the phone, whichever way the welder faces', () => {
    const rig = createTorchRig({ grip: { ...LEVEL_GRIP, topEdge: { right: 1 } } });
    expectReadings(rig.holdPose({ offsetMm: { forward: 30 } }), { distanceMm: 30, aimOffsetMm: 0 });
  });

  test('setStart puts the tip back on the aim line at the given distance', () => {
    const rig = createTorchRig();
    rig.holdPose({ offsetMm: { left: 80, back: 20, up: 15 } });
    rig.sampler.setStart(rig.state, 55);
    expectReadings(rig.holdPose(), { distanceMm: 55, aimOffsetMm: 0, stickoutMm: START_STICKOUT_MM });
  });

  test.each(['right', 'left'])('a vertical pass starts at its target work angle for the %s hand', (hand) => {
    const rig = createTorchRig({
      setup: { ...VERTICAL_T_JOINT, hand },
      targets: { workDeg: 60 },
      grip: UPRIGHT_GRIP,
    });
    expectReadings(rig.holdPose(), { workDeg: 60 });
  });

  test('the strike keeps a vertical work angle that the welder has changed', () => {
    const rig = createTorchRig({ setup: VERTICAL_T_JOINT, targets: { workDeg: 45 }, grip: UPRIGHT_GRIP });
    rig.holdPose({ grip: { ...UPRIGHT_GRIP, camera: turnDirection('forward', 20, 'right') } });
    rig.sampler.setStartAtStrike(rig.state);
    expectReadings(rig.holdPose(), { workDeg: 65, aimOffsetMm: 0 });
  });
});

test.each([
  [30, 3, 2.87],
  [30, 4, 3.7],
  [30, 5, 4.53],
  [40, 3, 2.74],
  [40, 4, 3.52],
  [40, 5, 4.3],
])(
  'with a %d° neck of %d in, a 2° wrist roll swings the tip %d mm',
  (neckBendDeg, neckLengthIn, distanceMm) => {
    const rig = createTorchRig({ setup: { torch: { neckBendDeg, neckLengthIn } } });
    expectReadings(rig.holdPose({ grip: { ...LEVEL_GRIP, camera: turnDirection('down', 2, 'left') } }), {
      distanceMm,
    });
  },
);

test.each([
  [
    'top edge',
    [3, 0],
    { camera: turnDirection('down', 3, 'forward'), topEdge: turnDirection('forward', 3, 'up') },
  ],
  ['left edge', [0, 3], { ...LEVEL_GRIP, camera: turnDirection('down', 3, 'left') }],
])('a grip offset makes a phone with its %s raised 3° read square', (_edge, gripOffsetDeg, grip) => {
  expectReadings(createTorchRig({ gripOffsetDeg, grip }).holdPose(), { travelDeg: 0, workDeg: 90 });
});

test('following a sloping bench keeps the stickout', () => {
  const surfaceNormal = new Vector3(3, 0, 100).normalize();
  const sample = createTorchRig().holdPose({ surfaceNormal, offsetMm: { left: 100, up: 3 } });
  expectReadings(sample, { stickoutMm: START_STICKOUT_MM });
});

test('pushing the gun into the plate leaves the least stickout, 1/16 in', () => {
  expect(createTorchRig().holdPose({ offsetMm: { down: 80 } }).stickoutMm).toBe(MM_PER_INCH / 16);
});
