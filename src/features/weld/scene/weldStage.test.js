import { Vector3 } from 'three';
import { createLivePass } from '../../../../dev/scene-gallery/livePass.js';
import { createWeldStage } from './weldStage.js';
import { computeGunDirection, createViewMatrix } from './weldView.js';

const SIZE = { width: 390, height: 844 };
const INSETS = { top: 200, bottom: 244 };

function openStage(weldOptions, stageOptions) {
  const pass = createLivePass(weldOptions);
  const { setup, passRun, frame } = pass;
  const stage = createWeldStage(setup, passRun);
  const tip = { placement: null, modes: [] };
  stage.setSize(SIZE);
  stage.setOptions({
    frame,
    shade: setup.machine.shade,
    insets: INSETS,
    isCoachingOn: true,
    onTipPlacement: (placement) => (tip.placement = placement),
    onTipModeChange: (mode) => tip.modes.push(mode),
    ...stageOptions,
  });

  const renderFrame = () => stage.renderFrame({ render: () => {} }, 1 / 30);
  function moveTorch(changes) {
    frame.torch = { ...frame.torch, timeS: frame.torch.timeS + 1 / 30, ...changes };
    return renderFrame();
  }
  renderFrame();
  return { ...pass, uniforms: stage.uniforms, tip, renderFrame, moveTorch };
}

test('a held clock draws nothing', () => {
  expect(openStage().renderFrame()).toBe(false);
});

test('a new sample draws a frame', () => {
  expect(openStage().moveTorch({})).toBe(true);
});

test.each([
  ['flat', 'right', [-1, 0]],
  ['flat', 'left', [1, 0]],
  ['vertical_up', 'right', [0, -1]],
  ['vertical_up', 'left', [0, -1]],
])('%s travel with the %s hand moves the tip along %j on the screen', (position, hand, expectedDirection) => {
  const { frame, tip, moveTorch } = openStage({ position, hand });
  const start = tip.placement;

  moveTorch({ distanceMm: frame.torch.distanceMm + 2 });

  const { x, y } = new Vector3(tip.placement.xPx - start.xPx, tip.placement.yPx - start.yPx).normalize();
  expect([x, y]).toEqual(expectedDirection.map((value) => expect.closeTo(value, 1)));
});

test.each([
  ['flat', 'right', 1],
  ['flat', 'left', -1],
  ['vertical_up', 'right', 1],
  ['vertical_up', 'left', -1],
])('on a %s weld the gun comes from the %s', (position, hand, expectedSign) => {
  const { setup, passRun } = createLivePass({ position, hand });

  const direction = computeGunDirection(setup, passRun.targets, new Vector3());

  expect(Math.sign(direction.applyMatrix4(createViewMatrix(setup)).x)).toBe(expectedSign);
});

test('the tip starts in the middle of the uncovered view', () => {
  expect(openStage().tip.placement).toMatchObject({
    xPx: expect.closeTo(195, 0),
    yPx: expect.closeTo(400, 0),
  });
});

test('a tip behind the trigger is marked above it, pointing down', () => {
  const { tip, moveTorch } = openStage({ joint: 'bead_on_plate' });

  moveTorch({ aimOffsetMm: 70 });

  expect(tip.modes.at(-1)).toBe('out_of_view');
  expect(tip.placement.yPx).toBeLessThan(SIZE.height - INSETS.bottom);
  expect(tip.placement.angleRad).toBeCloseTo(Math.PI / 2);
});

test('a tip far off a fillet is still marked on its own side', () => {
  const { tip, moveTorch } = openStage();

  for (let index = 0; index < 30; index++) moveTorch({ aimOffsetMm: 2000 });

  expect(tip.placement.yPx).toBeGreaterThan(500);
});

test('the tip marker holds still from the moment that the gun rests with the arc on', () => {
  const { frame, passRun, tip, weldUntil, renderFrame, moveTorch } = openStage({ joint: 'bead_on_plate' });
  weldUntil(0.1, renderFrame);
  const initialPlacement = tip.placement;

  for (let index = 0; index < 60; index++) {
    moveTorch({});
    passRun.addSample(frame.torch, true);
  }

  expect(tip.placement).toEqual(initialPlacement);
});

test('welding changes the tip mode once, not on every frame', () => {
  const { tip, weldUntil, renderFrame } = openStage();

  weldUntil(0.1, renderFrame);

  expect(tip.modes).toEqual(['aiming', 'hidden']);
});

test('the arc goes out even when no further sample arrives', () => {
  const { frame, uniforms, weldUntil, renderFrame } = openStage();
  weldUntil(0.05, renderFrame);

  frame.isArcOn = false;
  renderFrame();

  expect(uniforms.arcLevel.value).toBe(0);
});

test('with reduced motion the arc does not flicker', () => {
  const { uniforms, weldUntil, renderFrame } = openStage({}, { isMotionReduced: true });

  weldUntil(0.05, renderFrame);

  expect(uniforms.arcLevel.value).toBe(1);
});

test.each([
  [true, 1],
  [false, 0],
])('with coaching %s the pace marker has opacity %s', (isCoachingOn, expectedOpacity) => {
  const { frame, uniforms, moveTorch } = openStage({}, { isCoachingOn });
  frame.paceDistanceMm = 12;

  moveTorch({});

  expect(uniforms.paceMarker.value.toArray()).toEqual([expect.closeTo(12), expectedOpacity]);
});
