// The dimension lines of a cut, in px. They lie outside the weld's bounds, so they hold still during a drag.

import { interpolatePoint } from '../../common/grading/cut/polygon.js';
import { projectPoint } from '../../common/grading/cut/sectionView.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { convertFaceToPlateFrame } from '../../common/welding/jointPlates.js';
import { getBaseHeightMm } from '../../common/welding/jointProfile.js';
import { JOINTS } from '../../common/welding/options.js';

/**
 * @typedef {object} Dimension
 * @property {number[][]} line Its two ends.
 * @property {number[][][]} extensions Lines from the measured points to the ends of `line`.
 * @property {Omit<import('./labelLayout.js').Label, 'tone'>} label
 */

/** Room around the weld for the dimension lines and callouts. */
const FILLET_PADDING_PX = { top: 64, right: 40, bottom: 34, left: 44 };
const BUTT_PADDING_PX = { top: 76, right: 44, bottom: 34, left: 44 };
const LINE_OFFSET_PX = 17;

export function getPicturePaddingPx(joint) {
  return JOINTS[joint].isFillet ? FILLET_PADDING_PX : BUTT_PADDING_PX;
}

function createOffsetDimension(points, getLinePoint, label) {
  const line = points.map(getLinePoint);
  return { line, extensions: points.map((point, index) => [point, line[index]]), label };
}

function createFilletDimensions({ geometry, measurements, view }, frame) {
  const { leg1Mm, leg2Mm, throatMm, penetrationMm } = measurements;
  const projectBisector = (heightMm) =>
    projectPoint(view, convertFaceToPlateFrame(geometry.joint, 0, heightMm));
  const root = projectBisector(0);
  const throatEnd = projectBisector(throatMm);
  const penetrationEnd = projectBisector(-penetrationMm);
  const lowerToe = projectPoint(view, [leg1Mm, 0]);
  const upperToe = projectPoint(view, [0, leg2Mm]);
  return [
    createOffsetDimension([root, lowerToe], ([xPx]) => [xPx, frame.bottom], {
      text: 'Leg 1',
      center: [lowerToe[0] + 27, frame.bottom],
    }),
    createOffsetDimension([root, upperToe], ([, yPx]) => [frame.left, yPx], {
      text: 'Leg 2',
      center: [frame.left - 6, upperToe[1] - 14],
    }),
    {
      line: [root, throatEnd],
      extensions: [],
      label: {
        text: 'Throat',
        anchor: throatEnd,
        center: interpolatePoint([frame.right, root[1]], [frame.right - 30, frame.top], 0.7),
      },
    },
    {
      line: [root, penetrationEnd],
      extensions: [],
      label: { text: 'Penetration', anchor: penetrationEnd, center: [root[0] - 62, frame.bottom] },
    },
  ];
}

function createButtDimensions({ geometry, measurements, view }, frame) {
  const { toeMinMm, toeMaxMm, heightMm, penetrationMm, penetrationAcrossMm } = measurements;
  const plateTopMm = geometry.joint === 'v_groove' ? geometry.thicknessIn * MM_PER_INCH : 0;
  const toes = [toeMinMm, toeMaxMm].map((xMm) => projectPoint(view, [xMm, getBaseHeightMm(geometry, xMm)]));
  const crown = projectPoint(view, [(toeMinMm + toeMaxMm) / 2, plateTopMm + heightMm]);
  const plateTop = projectPoint(view, [toeMaxMm, plateTopMm]);
  const root = projectPoint(view, [penetrationAcrossMm, 0]);
  const deepest = projectPoint(view, [penetrationAcrossMm, -penetrationMm]);
  return [
    createOffsetDimension(toes, ([xPx]) => [xPx, frame.top], {
      text: 'Width',
      center: [crown[0], frame.top - 12],
    }),
    createOffsetDimension([crown, plateTop], ([, yPx]) => [frame.right, yPx], {
      text: getHeightLabel(heightMm),
      center: [frame.right + 18, Math.min(crown[1], plateTop[1], frame.top) - 14],
    }),
    createOffsetDimension([root, deepest], ([, yPx]) => [frame.left, yPx], {
      text: 'Penetration',
      center: [frame.left, deepest[1] + 16],
    }),
  ];
}

/** A groove that is not yet full has a negative height. */
export function getHeightLabel(heightMm) {
  return heightMm < 0 ? 'Left to fill' : 'Cap height';
}

/** @returns {Dimension[]} None off the bead. */
export function createDimensions(cut) {
  const { geometry, measurements, bounds, view } = cut;
  if (!measurements.hasWeld) return [];
  const [leftPx, topPx] = projectPoint(view, [bounds.minXMm, bounds.maxYMm]);
  const [rightPx, bottomPx] = projectPoint(view, [bounds.maxXMm, bounds.minYMm]);
  const frame = {
    left: leftPx - LINE_OFFSET_PX,
    top: topPx - LINE_OFFSET_PX,
    right: rightPx + LINE_OFFSET_PX,
    bottom: bottomPx + LINE_OFFSET_PX,
  };
  return (JOINTS[geometry.joint].isFillet ? createFilletDimensions : createButtDimensions)(cut, frame);
}
