import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { createCutSection } from '../../common/grading/cut/cutSection.js';
import { findDefectsAt, listJudgedDefects } from '../../common/grading/cut/judgedDefects.js';
import { createSectionView, measureWeldBounds, projectPoint } from '../../common/grading/cut/sectionView.js';
import { measureSection } from '../../common/grading/sectionMeasurements.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { JOINTS } from '../../common/welding/options.js';
import { createCutDrawing } from './cutDrawing.js';
import { areBoxesOverlapping, isLineCrossingBox } from './labelLayout.js';
import { createScaleBar } from './scaleBar.js';
import { createDimensions, getPicturePaddingPx } from './sectionDimensions.js';
import { listSectionSizes } from './sectionSizes.js';

const SMALLEST_PICTURE = { widthPx: 288, heightPx: 216 };
const DISTANCES_IN = Array.from({ length: 41 }, (_, index) => index * 0.15);

const WELDS = {
  'fast, porous T-joint': { machine: { gasCfh: 10 }, technique: { speedRatio: 2, fillsCrater: false } },
  'missed T-joint': { thicknessIn: 0.125, technique: { aimOffsetIn: 0.4 } },
  'burnt 24 ga lap': { joint: 'lap', thicknessIn: 0.0239, technique: { speedRatio: 0.5 } },
  'slow, short bead on plate': { joint: 'bead_on_plate', technique: { speedRatio: 0.35, lengthRatio: 0.3 } },
  'rushed 8-pass groove': {
    joint: 'v_groove',
    thicknessIn: 0.5,
    passCount: 8,
    machine: { gasCfh: 10 },
    technique: { speedRatio: 1.7 },
  },
};

function listCuts(weld) {
  const { geometry } = weld;
  const bounds = measureWeldBounds(geometry);
  const view = createSectionView(bounds, SMALLEST_PICTURE, getPicturePaddingPx(geometry.joint));
  const defects = listJudgedDefects(weld, 'aws');
  return DISTANCES_IN.map((distanceIn) => ({
    geometry,
    bounds,
    view,
    distanceMm: distanceIn * MM_PER_INCH,
    measurements: measureSection(geometry, distanceIn * MM_PER_INCH),
    defects: findDefectsAt(defects, distanceIn),
    units: 'in',
    fontScale: 1.3,
  }));
}

function listPairs(items) {
  return items.flatMap((first) =>
    items.filter((second) => second !== first).map((second) => [first, second]),
  );
}

describe.each(Object.keys(WELDS))('along a %s, on the smallest screen with large text', (name) => {
  const weld = createScriptedWeld(WELDS[name]);
  const cuts = listCuts(weld);
  const drawings = cuts.map(createCutDrawing);

  test('every coordinate is a number', () => {
    expect(JSON.stringify(drawings)).not.toMatch(/NaN|Infinity|undefined/);
  });

  test('no two labels overlap', () => {
    const pairs = drawings.flatMap(({ labels, passNumbers, scaleBar }) =>
      listPairs([...labels, ...passNumbers, scaleBar]),
    );
    expect(pairs.filter(([first, second]) => areBoxesOverlapping(first.box, second.box))).toEqual([]);
  });

  test('no leader runs through another label', () => {
    const pairs = drawings.flatMap(({ labels }) => listPairs(labels));
    expect(pairs.filter(([{ leader }, { box }]) => leader && isLineCrossingBox(leader, box))).toEqual([]);
  });

  test('every dimension has its label', () => {
    const labelCounts = drawings
      .filter((_, index) => cuts[index].measurements.hasWeld)
      .map(
        ({ labels }) => labels.filter(({ tone, text }) => tone === 'info' || /penetration/.test(text)).length,
      );
    expect(new Set(labelCounts)).toEqual(new Set([JOINTS[weld.coupon.joint].isFillet ? 4 : 3]));
  });

  test('each dimension line is its readout drawn to scale', () => {
    for (const cut of cuts.filter(({ measurements }) => measurements.hasWeld)) {
      const lengthsMm = createDimensions(cut).map(
        ({ line: [start, end] }) => Math.hypot(end[0] - start[0], end[1] - start[1]) / cut.view.pxPerMm,
      );
      expect(lengthsMm).toEqual(
        listSectionSizes(cut.measurements, {}, []).map(({ sizeMm }) => expect.closeTo(sizeMm, 3)),
      );
    }
  });

  test('the one view holds all the weld metal', () => {
    const points = cuts
      .flatMap(({ geometry, distanceMm }) => createCutSection(geometry, distanceMm).passes)
      .flatMap(({ outlines }) => outlines.flat())
      .map((point) => projectPoint(cuts[0].view, point));
    const isOutside = ([xPx, yPx]) =>
      xPx < 0 || yPx < 0 || xPx > SMALLEST_PICTURE.widthPx || yPx > SMALLEST_PICTURE.heightPx;
    expect(points.filter(isOutside)).toEqual([]);
  });
});

test.each([
  ['in', '1/8 in', 47.625],
  ['mm', '2 mm', 30],
])('at 15 px a mm, the scale bar in %s is %s long', (units, text, lengthPx) => {
  expect(createScaleBar({ pxPerMm: 15, widthPx: 300 }, units)).toMatchObject({
    text,
    lengthPx: expect.closeTo(lengthPx),
  });
});

test.each([
  [{ left: 40, top: 45 }, true],
  [{ left: 70, top: 10 }, false],
])('a diagonal line crosses a box at %j: %p', (corner, expected) => {
  const line = [
    [0, 0],
    [100, 100],
  ];
  expect(isLineCrossingBox(line, { ...corner, width: 20, height: 10 })).toBe(expected);
});
