// Everything that the Cut View's picture needs for one position. It runs on every step of a drag.

import { createCutSection } from '../../common/grading/cut/cutSection.js';
import { interpolatePoint } from '../../common/grading/cut/polygon.js';
import { createSectionPaths } from '../../common/grading/cut/sectionPaths.js';
import { projectPoint } from '../../common/grading/cut/sectionView.js';
import { formatCircle, formatPolyline } from '../../common/math/svgPath.js';
import { JOINTS } from '../../common/welding/options.js';
import { layOutLabels } from './labelLayout.js';
import { createScaleBar } from './scaleBar.js';
import { createCallouts } from './sectionCallouts.js';
import { createDimensions } from './sectionDimensions.js';

const TICK_HALF_LENGTH_PX = 4.5;
const RING_RADIUS_PX = 12;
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

function formatLeader({ box, anchor, hasRing }) {
  const start = [box.left + box.width / 2, box.top + box.height / 2];
  if (!hasRing) return formatPolyline([start, anchor]);
  const lengthPx = Math.max(RING_RADIUS_PX, Math.hypot(anchor[0] - start[0], anchor[1] - start[1]));
  const ringEdge = interpolatePoint(anchor, start, RING_RADIUS_PX / lengthPx);
  return formatPolyline([start, ringEdge]) + formatCircle(anchor, RING_RADIUS_PX);
}

function createSquareBox([xPx, yPx], sizePx) {
  return { left: xPx - sizePx / 2, top: yPx - sizePx / 2, width: sizePx, height: sizePx };
}

function createPassNumbers(section, view) {
  return section.passes
    .filter(({ labelPoint }) => labelPoint)
    .map(({ passIndex, labelPoint }) => ({
      number: passIndex + 1,
      box: createSquareBox(projectPoint(view, labelPoint), PASS_NUMBER_SIZE_PX),
    }));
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
  const { geometry, distanceMm, defects, bounds, view, units, fontScale } = cut;
  const section = createCutSection(geometry, distanceMm);
  const dimensions = createDimensions(cut);
  const callouts = createCallouts(section, defects, {
    bounds,
    view,
    isFillet: JOINTS[geometry.joint].isFillet,
  });
  const scaleBar = createScaleBar(view, units);
  const passNumbers = geometry.layers.length > 1 ? createPassNumbers(section, view) : [];
  const reservedBoxes = [
    ...[scaleBar, ...passNumbers].map(({ box }) => box),
    ...callouts.map(({ anchor }) => createSquareBox(anchor, 2 * RING_RADIUS_PX)),
  ];
  const dimensionLabels = dimensions.map(({ label }) => ({ ...label, tone: 'info' }));
  const sizeLabels = cut.measurements.hasWeld ? dimensionLabels : [createOffBeadLabel(view)];
  const labels = layOutLabels([...sizeLabels, ...callouts], { size: view, reservedBoxes, fontScale });
  return {
    paths: createSectionPaths(section, view),
    jointLine:
      section.jointLine && formatPolyline(section.jointLine.map((point) => projectPoint(view, point))),
    dimensionLines: dimensions.map(({ line }) => formatDimensionLine(line)).join(''),
    extensionLines: dimensions.flatMap(({ extensions }) => extensions.map(formatPolyline)).join(''),
    labels: labels.map((label) => ({ ...label, leader: label.anchor ? formatLeader(label) : null })),
    passNumbers,
    scaleBar,
  };
}
