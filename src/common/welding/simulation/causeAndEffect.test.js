import { readSection, simulateBead } from '../../../../dev/testing/simulatedBead.js';
import { MM_PER_INCH } from '../../units/conversions.js';

const PLATE = { joint: 'bead_on_plate', thicknessIn: 0.25 };
const SHEET = { joint: 'bead_on_plate', thicknessIn: 0.0598 };
const FILLET = { joint: 't_joint', thicknessIn: 0.25 };
const VERTICAL_FILLET = { joint: 't_joint', position: 'vertical_up', thicknessIn: 0.1875 };
/** Far enough to finish the middle section. */
const LENGTH_RATIO = 0.65;

const READINGS = {
  area: ({ section }) => section.depositedAreaMm2,
  width: ({ section }) => section.widthMm,
  height: ({ section }) => section.heightMm,
  penetration: ({ section }) => section.penetrationMm,
  convexity: ({ section }) => section.convexityMm,
  bottomLeg: ({ section }) => section.leg1Mm,
  upperLeg: ({ section }) => section.leg2Mm,
  undercut: ({ section }) => section.undercutMinMm,
  overlap: ({ section }) => section.overlapMaxMm,
  coldLap: ({ section }) => section.coldLapMaxMm,
  hole: ({ section }) => section.holeWidthMm,
  soot: ({ section }) => section.shieldingLoss,
  rippleSpeed: ({ section }) => section.travelSpeedMmPerS,
  poreCount: ({ layer }) => layer.pores.length,
  spatterCount: ({ layer }) => layer.spatter.length,
  spatterSize: ({ layer }) => Math.max(0, ...layer.spatter.map((droplet) => droplet.diameterMm)),
  wireWander: ({ section }) => section.wireWander,
  puddleWidth: ({ puddle }) => puddle.widthMm,
  puddleAmps: ({ puddle }) => puddle.amps,
  puddleSag: ({ puddle }) => puddle.sag,
  puddleSpatter: ({ puddle }) => puddle.spatterRate,
  puddleShieldingLoss: ({ puddle }) => puddle.shieldingLoss,
};

function weldBead(work, { machine, technique } = {}) {
  // A straight run needs few samples; a weave needs more.
  const sampleRateHz = work === VERTICAL_FILLET ? 10 : 2;
  return simulateBead({
    ...work,
    machine,
    technique: { lengthRatio: LENGTH_RATIO, sampleRateHz, ...technique },
  });
}

const varyMachine = (name, values) => values.map((value) => ({ machine: { [name]: value } }));
const varyTechnique = (name, values) => values.map((value) => ({ technique: { [name]: value } }));

// Columns: the cause, the work, three runs in order of severity, what must rise and what must fall.
// prettier-ignore
const CAUSES = [
  ['more wire speed', PLATE, varyMachine('wireSpeedIpm', [300, 500, 700]), ['puddleAmps', 'area', 'penetration'], []],
  ['more voltage', PLATE, varyMachine('volts', [22, 24, 26]), ['width', 'puddleWidth'], ['height']],
  ['far too much voltage', PLATE, varyMachine('volts', [27, 29, 30]), ['undercut', 'puddleSpatter', 'spatterCount'], []],
  ['too little voltage', PLATE, varyMachine('volts', [22, 19, 17]), ['height', 'coldLap', 'puddleSpatter'], []],
  ['fast travel', PLATE, varyTechnique('speedRatio', [1, 1.5, 2]), ['undercut', 'rippleSpeed'], ['width', 'height', 'penetration', 'puddleWidth']],
  ['slow travel', PLATE, varyTechnique('speedRatio', [1, 0.6, 0.4]), ['width', 'height', 'overlap', 'puddleWidth'], []],
  ['slow travel on sheet', SHEET, varyTechnique('speedRatio', [1, 0.6, 0.45]), ['hole'], []],
  ['long stickout', PLATE, varyTechnique('stickoutIn', [0.44, 0.9, 1.2]), ['poreCount', 'spatterCount', 'spatterSize', 'wireWander'], ['puddleAmps', 'penetration']],
  ['too little gas', PLATE, varyMachine('gasCfh', [25, 13, 10]), ['poreCount', 'soot', 'puddleShieldingLoss'], []],
  ['more push', PLATE, varyTechnique('travelDeg', [-20, 0, 20]), ['width'], ['penetration']],
  ['a high work angle', FILLET, varyTechnique('workOffsetDeg', [0, 15, 30]), ['bottomLeg', 'undercut'], ['upperLeg']],
  ['aiming low', FILLET, varyTechnique('aimOffsetIn', [0, 0.14, 0.2]), ['bottomLeg', 'undercut'], ['upperLeg', 'penetration']],
  ['too much heat going up', VERTICAL_FILLET, [{}, { machine: { volts: 20, wireSpeedIpm: 330 } }, { machine: { volts: 21, wireSpeedIpm: 400 } }], ['puddleSag', 'convexity', 'undercut'], []],
];

describe.each(CAUSES)('%s', (_, work, runs, risingNames, fallingNames) => {
  let beads;
  beforeAll(() => {
    beads = runs.map((run) => weldBead(work, run));
  });

  test.each([
    ...risingNames.map((name) => ['raises', name, 1]),
    ...fallingNames.map((name) => ['lowers', name, -1]),
  ])('%s %s', (_verb, name, expectedSign) => {
    const [mild, moderate, severe] = beads.map(READINGS[name]);
    expect([Math.sign(moderate - mild), Math.sign(severe - moderate)]).toEqual([expectedSign, expectedSign]);
  });
});

test('long stickout deposits the same metal', () => {
  const [normal, long] = varyTechnique('stickoutIn', [0.44, 1]).map((run) => weldBead(PLATE, run).section);
  expect(long.depositedAreaMm2 / normal.depositedAreaMm2).toBeCloseTo(1, 2);
});

test('undercut starts at 130% of the target speed and reaches 1/32 in at 160%', () => {
  const depthsMm = varyTechnique('speedRatio', [1.29, 1.6]).map(
    (run) => weldBead(FILLET, run).section.undercutMinMm,
  );
  expect(depthsMm).toEqual([0, expect.closeTo(MM_PER_INCH / 32, 1)]);
});

test('penetration stops rising below 70% of the target speed', () => {
  const [slow, slower] = varyTechnique('speedRatio', [0.65, 0.45]).map((run) => weldBead(PLATE, run).section);
  expect(slower.penetrationMm).toBeCloseTo(slow.penetrationMm, 1);
});

test('slow travel that melts through a sheet lap leaves no cold lap', () => {
  const { section } = weldBead({ ...SHEET, joint: 'lap' }, { technique: { speedRatio: 0.5 } });
  expect(section.penetrationMm).toBeGreaterThan(SHEET.thicknessIn * MM_PER_INCH);
  expect(section.coldLapMaxMm).toBe(0);
});

test('a weave undercuts only when it does not pause at the toes', () => {
  const [paused, unpaused] = varyTechnique('pausesAtToes', [true, false]).map(
    (run) => weldBead(VERTICAL_FILLET, run).section,
  );
  expect(paused.undercutMinMm).toBe(0);
  expect(unpaused.undercutMinMm).toBeGreaterThan(0.5);
});

test.each([
  ['fast travel', { speedRatio: 2 }, 'undercutMinMm'],
  ['slow travel', { speedRatio: 0.45 }, 'overlapMaxMm'],
  ['long stickout', { stickoutIn: 1 }, 'shieldingLoss'],
  ['bad aim', { aimOffsetIn: 0.2 }, 'undercutMinMm'],
])('%s in the middle shows in the puddle, and in the bead there only', (_, fault, channel) => {
  const { geometry, puddle } = simulateBead({
    ...FILLET,
    technique: { excursion: { startIn: 2.2, endIn: 3.6, ...fault } },
  });
  const isMarkedAt = (distanceIn) => readSection(geometry, distanceIn * MM_PER_INCH)[channel] > 0;
  expect(puddle.isFormingDefect).toBe(true);
  expect([1.7, 3, 4.1].map(isMarkedAt)).toEqual([false, true, false]);
});

test('an ideal puddle is forming no defect', () => {
  expect(weldBead(FILLET).puddle).toMatchObject({ isArcOn: true, isFormingDefect: false, sag: 0 });
});

test('the puddle reports burn-through while it happens', () => {
  expect(weldBead(SHEET, { technique: { speedRatio: 0.45 } }).puddle.isBurningThrough).toBe(true);
});
