// Everything that the Cut View's picture needs for one position. It runs on every step of a drag.

import { createCutSection } from '../../common/grading/cut/cutSection.js';
import { interpolatePoint } from '../../common/grading/cut/polygon.js';
import { createSectionPaths } from '../../common/grading/cut/sectionPaths.js';
import { projectPoint } from '../../common/grading/cut/sectionView.js';

import { formatCircle, formatPolyline } from '../../common/math/svgPath.js';
import { areBoxesOverlapping, createBoundingBox, layOutLabels } from './labelLayout.js';
import { createScaleBar } from './scaleBar.js';
import { createCallouts } from './sectionCallouts.js';
import { createDimensions } from './sectionDimensions.js';

const TICK_HALF_LENGTH_PX = 4.5;
const RING_RADIUS_PX = 14;
export const PASS_NUMBER_SIZE_PX = 16;

/** Returns the line with a square tick at each end. */
function formatDimensionLine([start, end]) {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const tickX = TICK_HALF_LENGTH_PX * Math.sin(angle);
  const tickY = -TICK_HALF_LENGTH_PX * Math.cos(angle);
  const createTick = ([xPx, yPx]) => [
    [xPx - tickX, yPx - tickY],
    [xPx + tickX, yPx + tickY],
  ];
  return [[start, end], createTick(start), createTick(end)].map(formatPolyline).join('');
}

function formatLeader({ leader: [start, anchor], hasRing }) {
  if (!hasRing) return formatPolyline([start, anchor]);
  const lengthPx = Math.max(RING_RADIUS_PX, Math.hypot(anchor[0] - start[0], anchor[1] - start[1]));
  const ringEdge = interpolatePoint(anchor, start, RING_RADIUS_PX / lengthPx);
  return formatPolyline([start, ringEdge]) + formatCircle(anchor, RING_RADIUS_PX);
}

function createPointBox(point, radiusPx) {
  return createBoundingBox(point, point, radiusPx);
}

/** Where passes thin out, at the ends of the bead, a number that a later one would cover is left out. */
function createPassNumbers(section, view) {
  const numbers = section.passes
    .filter(({ labelPoint }) => labelPoint)
    .map(({ passIndex, labelPoint }) => ({
      number: passIndex + 1,
      box: createPointBox(projectPoint(view, labelPoint), PASS_NUMBER_SIZE_PX / 2),
    }));
  return numbers.filter(
    ({ box }, index) => !numbers.slice(index + 1).some((later) => areBoxesOverlapping(box, later.box)),
  );
}

/** An unfused root has no penetration to point at, so its callout takes that label's position. */
function createSizeLabel({ label, defectType }, { defects, view }) {
  const defect = defects.find(({ type }) => type === defectType);
  if (!defect) return { ...label, tone: 'info' };
  return {
    ...label,
    text: defect.label,
    tone: defect.tone,
    anchor: projectPoint(view, [0, 0]),
    hasRing: true,
  };
}

function createOffBeadLabel({ rootXPx, rootYPx, widthPx }) {
  return {
    text: 'No weld here',
    tone: 'text',
    anchor: [rootXPx, rootYPx],
    center: [0.65 * widthPx, 0.4 * rootYPx],
  };
}

/**
 * @param {object} cut `geometry`, `distanceMm`, the `measurements` and `defects` there, the weld's `bounds`
 *   and `view`, `units` and `fontScale`.
 */
export function createCutDrawing(cut) {
  const { geometry, distanceMm, view, units, fontScale } = cut;
  const section = createCutSection(geometry, distanceMm);
  const dimensions = createDimensions(cut);
  const callouts = createCallouts(section, cut);
  const scaleBar = createScaleBar(view, units);
  const passNumbers = geometry.layers.length > 1 ? createPassNumbers(section, view) : [];
  const reservedBoxes = [
    ...[scaleBar, ...passNumbers].map(({ box }) => box),
    ...callouts.map(({ anchor }) => createPointBox(anchor, RING_RADIUS_PX)),
    ...dimensions.map(({ line }) => createBoundingBox(line[0], line[1], 1)),
  ];
  const sizeLabels = cut.measurements.hasWeld
    ? dimensions.map((dimension) => createSizeLabel(dimension, cut))
    : [createOffBeadLabel(view)];
  const labels = layOutLabels([...sizeLabels, ...callouts], { size: view, reservedBoxes, fontScale });
  return {
    paths: createSectionPaths(section, view),
    jointLine:
      section.jointLine && formatPolyline(section.jointLine.map((point) => projectPoint(view, point))),
    dimensionLines: dimensions.map(({ line }) => formatDimensionLine(line)).join(''),
    extensionLines: dimensions.flatMap(({ extensions }) => extensions.map(formatPolyline)).join(''),
    labels: labels.map((label) => ({ ...label, leaderPath: label.leader && formatLeader(label) })),
    passNumbers,
    scaleBar,
  };
}
