import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { createInspectionReport } from './inspectionReport.js';

const SHEET = { joint: 'bead_on_plate', thicknessIn: 0.0598 };
const GROOVE = { joint: 'v_groove', thicknessIn: 0.125 };
const WEAVE = { position: 'vertical_up', thicknessIn: 0.1875 };

/** The default weld is a flat 1/8 in T-joint, whose target speed is 16.8 in/min. */
function createReport(options, reportOptions) {
  return createInspectionReport(createScriptedWeld({ thicknessIn: 0.125, ...options }), reportOptions);
}

test.each([
  ['fast travel', { technique: { speedRatio: 2.2 } }, ['undercut', 'undersize'], 'Slow down'],
  [
    'slow travel',
    { technique: { speedRatio: 0.5 } },
    ['overlap', 'oversize', 'convexity'],
    'Keep the gun moving',
  ],
  [
    'slow travel on sheet',
    { ...SHEET, technique: { speedRatio: 0.55 } },
    ['burn_through'],
    'Keep the gun moving',
  ],
  [
    'slow travel in a groove',
    { ...GROOVE, technique: { speedRatio: 0.65 } },
    ['excess_reinforcement'],
    'Keep the gun moving',
  ],
  ['long stickout', { technique: { stickoutIn: 1 } }, ['porosity'], 'Shorten your stickout'],
  ['steep push', { technique: { travelDeg: 40 } }, ['porosity'], 'Use less push'],
  [
    'wrong work angle',
    { technique: { workOffsetDeg: 25 } },
    ['unequal_legs', 'undercut'],
    'Hold your work angle',
  ],
  ['aim off the root', { technique: { aimOffsetIn: 0.18 } }, ['incomplete_pen'], 'Stay on the line'],
  ['aim off the joint', { technique: { aimOffsetIn: -0.3 } }, ['missed_joint'], 'Stay on the line'],
  ['too little gas', { machine: { gasCfh: 10 } }, ['porosity'], 'Turn the gas up'],
  ['too little voltage', { machine: { volts: 14 } }, ['cold_lap'], 'Turn the voltage up'],
  ['far too much voltage', { machine: { volts: 28 } }, ['undercut'], 'Turn the voltage down'],
  [
    'flat settings uphill',
    { ...WEAVE, machine: { volts: 21, wireSpeedIpm: 400 } },
    ['undercut'],
    'Turn the wire speed down',
  ],
  [
    'a weave without pauses',
    { ...WEAVE, technique: { pausesAtToes: false } },
    ['undercut'],
    'Pause at the toes',
  ],
  ['a stop without a pause', { technique: { fillsCrater: false } }, ['crater'], 'Fill the crater'],
  ['running off the coupon', { technique: { lengthRatio: 1.2 } }, ['crater'], 'Stop short of the edge'],
  ['stopping early', { technique: { lengthRatio: 0.6 } }, ['incomplete_length'], 'Weld the whole joint'],
  ['too few passes', { ...GROOVE, thicknessIn: 0.375, passCount: 1 }, ['underfill'], 'Use more passes'],
])('%s gives its defects and its focus tip', (_, options, expectedTypes, expectedTitle) => {
  const { rows, focus } = createReport(options);
  expect(rows.map(({ type }) => type)).toEqual(expect.arrayContaining(expectedTypes));
  expect(focus.title).toBe(expectedTitle);
});

test('a row gives the location, size, limit, cause and correction of a local fault', () => {
  const { rows } = createReport({ technique: { excursion: { startIn: 3, endIn: 4.5, speedRatio: 1.5 } } });
  expect(rows).toEqual([
    expect.objectContaining({
      type: 'undercut',
      estimated: true,
      locations: [{ startIn: expect.closeTo(3.1, 0), endIn: expect.closeTo(4.4, 0) }],
      measuredText: expect.stringMatching(/^0\.0\d\d in deep$/),
      limitText: '1/32 in',
      causeText: expect.stringMatching(/^You ran fast: 25\.\d in\/min against a target of 14.3–19.3 in\/min/),
      correctionText: expect.stringContaining('Slow down to an inch every 3.5 seconds.'),
    }),
  ]);
});

test('each defect is traced to what happened at its own position', () => {
  const excursion = { startIn: 3.5, endIn: 5, speedRatio: 0.5 };
  const { rows } = createReport({ technique: { speedRatio: 1.7, excursion } });
  const getCauseText = (type) => rows.find((row) => row.type === type).causeText;
  expect(getCauseText('undercut')).toMatch(/^You ran fast/);
  expect(getCauseText('overlap')).toMatch(/^You ran slow/);
});

test('the mm setting leaves no inch, in/min or CFH value in any text', () => {
  const technique = { speedRatio: 2, aimOffsetIn: 0.3, lengthRatio: 0.7, fillsCrater: false };
  const report = createReport({ technique, machine: { gasCfh: 10 } }, { units: 'mm' });
  expect(report.rows.length).toBeGreaterThan(5);
  expect(JSON.stringify(report)).not.toMatch(/\d in\b|inch|CFH|NaN|undefined/);
});

test('another judge changes the verdict and not the defect', () => {
  const weld = createScriptedWeld({ ...SHEET, technique: { fillsCrater: false } });
  const [aws, shop] = ['aws', 'shop'].map((judge) => createInspectionReport(weld, { judge }));
  expect([aws.grade, shop.grade]).toEqual(['D', 'B']);
  expect(shop.rows[0].measuredText).toBe(aws.rows[0].measuredText);
});

test('the clear checks leave out a defect that was found', () => {
  const otherChecks = createReport(SHEET).clearChecks.filter((label) => label !== 'Porosity');
  expect(createReport({ ...SHEET, machine: { gasCfh: 10 } }).clearChecks).toEqual(otherChecks);
});

test('the clear checks are those that apply to the joint', () => {
  const { clearChecks } = createReport(SHEET);
  expect(clearChecks).toEqual(expect.arrayContaining(['Undercut', 'Porosity']));
  expect(clearChecks.join()).not.toMatch(/Unequal legs|Underfill/);
});

describe('focus tip', () => {
  test('is the variable with the most time out of band, even if another caused the defect', () => {
    const technique = { travelDeg: -10, excursion: { startIn: 3, endIn: 4.5, speedRatio: 2 } };
    expect(createReport({ ...SHEET, technique }).focus.variable).toBe('travel_angle');
  });

  test('goes in a tie to the variable behind the worst defect', () => {
    expect(createReport({ ...SHEET, technique: { travelDeg: 20, stickoutIn: 1 } }).focus.variable).toBe(
      'stickout',
    );
  });

  test('names a wrong setting ahead of a moment out of band', () => {
    const technique = { excursion: { startIn: 3, endIn: 3.3, travelDeg: 20 } };
    const { focus } = createReport({ ...SHEET, technique, machine: { gasCfh: 10 } });
    expect(focus).toMatchObject({ variable: null, title: 'Turn the gas up' });
  });

  test('is never an estimated variable', () => {
    const { focus } = createReport({
      ...SHEET,
      technique: { trackingSource: 'gyro', speedRatio: 2, stickoutIn: 1 },
    });
    expect(focus).toMatchObject({ variable: null, title: 'Let the camera see your travel' });
  });
});
