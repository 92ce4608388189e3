import { runScript } from '../dev/testing/runScript.js';

const FILLET = { joint: 't_joint', position: 'flat', thicknessIn: 0.125 };

const runSimulate = (runs) => runScript('scripts/simulate.js', JSON.stringify(runs));

test('prints one result for each run, filling partial objects from the door chart', () => {
  const { stdout } = runSimulate([
    FILLET,
    { ...FILLET, joint: 'bead_on_plate', machine: { gasCfh: 20 }, technique: { speedRatio: 1.4 } },
  ]);
  const size = expect.any(Number);
  const commonSizes = { widthIn: size, penetrationIn: size, depositedAreaIn2: size };
  expect(JSON.parse(stdout)).toEqual([
    {
      grade: 'A',
      passed: true,
      focusVariable: null,
      defects: [],
      section: { ...commonSizes, heightIn: null, leg1In: size, leg2In: size, throatIn: size },
    },
    {
      grade: 'B',
      passed: true,
      focusVariable: 'speed',
      defects: expect.arrayContaining([
        { type: 'undercut', startIn: size, endIn: size, estimated: true, withinLimit: true },
      ]),
      section: { ...commonSizes, heightIn: size, leg1In: null, leg2In: null, throatIn: null },
    },
  ]);
});

test.each([
  [{ machine: { volts: 40 } }, '[0].machine.volts is 40'],
  [{ joint: 'v_groove', thicknessIn: 0.0239 }, '[0].thicknessIn is 0.0239'],
  [{ joint: 'lap', passCount: 3 }, '[0].passCount is 3'],
  [{ technique: { speedRation: 2 } }, '"speedRation":2'],
  [{ technique: { lengthRatio: 0.1 } }, '[0].technique.lengthRatio is 0.1. Bead too short to inspect'],
])('rejects %j, naming the field and its value', (fields, expectedMessage) => {
  expect(runSimulate([{ ...FILLET, ...fields }])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
