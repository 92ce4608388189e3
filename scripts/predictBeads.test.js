import { runScript } from '../dev/testing/runScript.js';

const HEADER =
  'voltage_v,current_a,deposition_mm3_per_s,travel_speed_mm_per_s,thickness_mm,initial_temperature_c';

function runPredictBeads(...rows) {
  return runScript('scripts/predictBeads.js', [HEADER, ...rows].join('\n'));
}

test('prints one bead for each row, in order, holding the deposited area', () => {
  const { stdout } = runPredictBeads('24,200,90,6,10,20', '24,200,90,3,10,20');
  const [header, ...lines] = stdout.trim().split('\n');
  const areasMm2 = lines
    .map((line) => line.split(','))
    .map(([widthMm, heightMm]) => (2 / 3) * widthMm * heightMm);
  expect(header).toBe('width_mm,height_mm,penetration_mm');
  expect(areasMm2).toEqual([expect.closeTo(15, 1), expect.closeTo(30, 1)]);
});

test.each([
  ['24,200,90,0,10,20', 'line 2: travel_speed_mm_per_s is 0'],
  ['24,,90,6,10,20', 'line 2: current_a is ""'],
  ['24,200,90,6,10,1500', 'line 2: initial_temperature_c is 1500'],
])('rejects the row %s, naming the field and its value', (row, expectedMessage) => {
  expect(runPredictBeads(row)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
