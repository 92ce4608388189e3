// The dimension lines of a cut, in px. They lie outside the weld's bounds, so they hold still during a drag.

import { projectPoint } from '../../common/grading/cut/sectionView.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import {
  getColumnAcrossMm,
  getSectionIndex,
  getSectionSurfaceMm,
} from '../../common/welding/beadGeometry.js';
import { getColumnRange } from '../../common/welding/columnLookup.js';
import { convertFaceToPlateFrame } from '../../common/welding/jointPlates.js';
import { getBaseHeightMm } from '../../common/welding/jointProfile.js';
import { JOINTS } from '../../common/welding/options.js';
import { getFaceHeight } from './sectionSizes.js';

/**
 * @typedef {object} Dimension
 * @property {number[][]} line Its two ends.
 * @property {number[][][]} extensions Lines from the measured points to the ends of `line`.
 * @property {string} [defectType] The defect that means that this size is missing.
 * @property {Omit<import('./labelLayout.js').Label, 'tone'>} label
 */

/** Room around the weld for the dimension lines and callouts. */
const FILLET_PADDING_PX = { top: 48, right: 56, bottom: 34, left: 44 };
const BUTT_PADDING_PX = { top: 76, right: 44, bottom: 24, left: 44 };
const LINE_OFFSET_PX = 17;
const MAX_LEADER_DROP_PX = 110;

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
        center: [frame.right + 12, (root[1] + frame.top) / 2],
      },
    },
    {
      defectType: 'incomplete_pen',
      line: [root, penetrationEnd],
      extensions: [],
      label: {
        text: 'Penetration',
        anchor: penetrationEnd,
        center: [root[0] - 62, Math.min(frame.bottom, root[1] + MAX_LEADER_DROP_PX)],
      },
    },
  ];
}

/** Returns the point between the toes at which the face comes nearest to `heightMm`. */
function findFacePoint({ geometry, distanceMm, measurements }, heightMm) {
  const surfaceMm = getSectionSurfaceMm(geometry, getSectionIndex(distanceMm));
  const [firstIndex, lastIndex] = getColumnRange(geometry, measurements.toeMinMm, measurements.toeMaxMm);
  let nearestIndex = firstIndex;
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (Math.abs(surfaceMm[index] - heightMm) < Math.abs(surfaceMm[nearestIndex] - heightMm)) {
      nearestIndex = index;
    }
  }
  return [getColumnAcrossMm(geometry, nearestIndex), heightMm];
}

function createButtDimensions(cut, frame) {
  const { geometry, measurements, view } = cut;
  const { heightMm } = getFaceHeight(measurements);
  const isCapped = heightMm >= 0;
  const { toeMinMm, toeMaxMm, penetrationMm, penetrationAcrossMm } = measurements;
  const plateTopMm = geometry.joint === 'v_groove' ? geometry.thicknessIn * MM_PER_INCH : 0;
  const toes = [toeMinMm, toeMaxMm].map((xMm) => projectPoint(view, [xMm, getBaseHeightMm(geometry, xMm)]));
  const face = projectPoint(view, findFacePoint(cut, plateTopMm + heightMm));
  const plateTop = projectPoint(view, [toeMaxMm, plateTopMm]);
  const root = projectPoint(view, [penetrationAcrossMm, 0]);
  const deepest = projectPoint(view, [penetrationAcrossMm, -penetrationMm]);
  return [
    createOffsetDimension(toes, ([xPx]) => [xPx, frame.top], {
      text: 'Width',
      center: [(toes[0][0] + toes[1][0]) / 2, frame.top - 12],
    }),
    createOffsetDimension([face, plateTop], ([, yPx]) => [frame.right, yPx], {
      text: isCapped ? 'Cap' : 'To fill',
      center: [frame.right + 6, face[1] + (isCapped ? -13 : 16)],
    }),
    {
      defectType: 'incomplete_pen',
      ...createOffsetDimension([root, deepest], ([, yPx]) => [frame.left, yPx], {
        text: 'Penetration',
        center: [frame.left, deepest[1] + 16],
      }),
    },
  ];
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
