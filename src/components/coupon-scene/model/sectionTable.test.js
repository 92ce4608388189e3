import { createLivePass } from '../../../../dev/scene-gallery/livePass.js';
import { getSectionIndex } from '../../../common/welding/beadGeometry.js';
import { LAYER_ROWS } from './layerRows.js';
import { createSectionTable } from './sectionTable.js';
import { WELD_ROW_COUNT, WELD_ROWS } from './weldRows.js';

const SHEET = { joint: 'bead_on_plate', thicknessIn: 0.0598 };
const RIPPLES_ROW_INDEX = WELD_ROW_COUNT + LAYER_ROWS.ripples;

/** Welds the first third of a pass, and returns a texel from the middle of that bead. */
function readBeadTexel(weldOptions, rowIndex) {
  const { passRun, weldUntil } = createLivePass(weldOptions);
  weldUntil(0.35);
  const offset = 4 * getSectionIndex(35);
  return createSectionTable(passRun.simulation.geometry).rows[rowIndex].slice(offset, offset + 4);
}

test('updating the changed sections gives the same table as building it afterwards', () => {
  const { passRun, weldUntil } = createLivePass({ ...SHEET, technique: { tremorGain: 1 } });
  const { geometry, takeChangedSections } = passRun.simulation;
  const liveTable = createSectionTable(geometry);

  weldUntil(0.3, () => {
    const changedSections = takeChangedSections();
    if (changedSections) liveTable.updateSections(changedSections);
  });

  expect(liveTable.texels).toEqual(createSectionTable(geometry).texels);
});

test('fast travel gives pointed ripples', () => {
  const [, pointedness] = readBeadTexel({ technique: { speedRatio: 2 } }, RIPPLES_ROW_INDEX);

  expect(pointedness).toBeGreaterThan(0.6);
});

test('a quick bead at its target speed keeps round ripples', () => {
  const [, pointedness] = readBeadTexel(SHEET, RIPPLES_ROW_INDEX);

  expect(pointedness).toBeLessThan(0.3);
});

test('a long stickout moves the outline off a straight path', () => {
  const readCenterMm = (stickoutIn) =>
    readBeadTexel({ technique: { stickoutIn } }, WELD_ROW_COUNT + LAYER_ROWS.outline)[1];

  expect(Math.abs(readCenterMm(1) - readCenterMm(0.44))).toBeGreaterThan(0.2);
});

test('a long stickout leaves less soot than no gas', () => {
  const [longStickoutSoot] = readBeadTexel({ technique: { stickoutIn: 1.25 } }, WELD_ROWS.stain);
  const [noGasSoot] = readBeadTexel({ machine: { gasCfh: 10 } }, WELD_ROWS.stain);

  expect(longStickoutSoot).toBeLessThan(noGasSoot);
});

test('slow travel on sheet opens a hole', () => {
  const [squaredHalfWidthMm2] = readBeadTexel({ ...SHEET, technique: { speedRatio: 0.4 } }, WELD_ROWS.hole);

  expect(squaredHalfWidthMm2).toBeGreaterThan(1);
});

test('slow travel on sheet melts through to the back', () => {
  const [, meltThrough] = readBeadTexel({ ...SHEET, technique: { speedRatio: 0.5 } }, WELD_ROWS.stain);

  expect(meltThrough).toBeGreaterThan(0.9);
});

test('a sound bead on thick plate leaves the back unmelted', () => {
  const [, meltThrough] = readBeadTexel({ joint: 'bead_on_plate', thicknessIn: 0.5 }, WELD_ROWS.stain);

  expect(meltThrough).toBe(0);
});
