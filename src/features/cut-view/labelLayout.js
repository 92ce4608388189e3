import { interpolatePoint } from '../../common/grading/cut/polygon.js';
import { clampValue } from '../../common/math/scalar.js';

/**
 * @typedef {object} Label
 * @property {string} text
 * @property {string} tone
 * @property {[number, number]} center Where the label should be, in px.
 * @property {[number, number]} [anchor] Where its leader line ends.
 *
 * @typedef {{ left: number, top: number, width: number, height: number }} Box In px.
 */

/** An upper estimate for Barlow SemiBold at 12 px; text cannot be measured before it is drawn. */
const CHARACTER_WIDTH_PX = 6;
const LINE_HEIGHT_PX = 16;
export const LABEL_PADDING_PX = { horizontal: 6, vertical: 2 };
export const EDGE_MARGIN_PX = 6;

const SHIFT_STEPS_PX = [0, -6, 6, -14, 14, -24, 24, -36, 36, -52, 52, -74, 74, -100, 100, -140, 140];
/** Offsets from a label's preferred position, nearest first. */
const CANDIDATE_SHIFTS = SHIFT_STEPS_PX.flatMap((xPx) => SHIFT_STEPS_PX.map((yPx) => ({ xPx, yPx }))).sort(
  (first, second) => Math.hypot(first.xPx, first.yPx) - Math.hypot(second.xPx, second.yPx),
);

export function estimateLabelWidthPx(text, fontScale) {
  return text.length * CHARACTER_WIDTH_PX * fontScale + 2 * LABEL_PADDING_PX.horizontal;
}

/** Returns the box around two points, grown by `marginPx` on every side. */
export function createBoundingBox(start, end, marginPx) {
  const [centerXPx, centerYPx] = interpolatePoint(start, end, 0.5);
  const width = Math.abs(end[0] - start[0]) + 2 * marginPx;
  const height = Math.abs(end[1] - start[1]) + 2 * marginPx;
  return { left: centerXPx - width / 2, top: centerYPx - height / 2, width, height };
}

export function areBoxesOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** True when the line from `start` to `end` passes through `box`: its corners then lie on both sides. */
export function isLineCrossingBox([start, end], box) {
  if (!areBoxesOverlapping(createBoundingBox(start, end, 0), box)) return false;
  const getSide = (xPx, yPx) =>
    (end[0] - start[0]) * (yPx - start[1]) - (end[1] - start[1]) * (xPx - start[0]);
  const sides = [box.left, box.left + box.width].flatMap((xPx) => [
    getSide(xPx, box.top),
    getSide(xPx, box.top + box.height),
  ]);
  return Math.min(...sides) < 0 && Math.max(...sides) > 0;
}

/** The leader leaves the box at the end nearest to `anchor`. */
function createLeader({ left, top, width, height }, anchor) {
  return [[clampValue(anchor[0], left + height / 2, left + width - height / 2), top + height / 2], anchor];
}

function areLabelsColliding(first, second) {
  return (
    areBoxesOverlapping(first.box, second.box) ||
    (first.leader !== null && isLineCrossingBox(first.leader, second.box)) ||
    (second.leader !== null && isLineCrossingBox(second.leader, first.box))
  );
}

/** Returns the label at the free position nearest to its `center`, or null. */
function positionLabel(label, positionedLabels, { size, reservedBoxes, fontScale }) {
  const { text, center, anchor } = label;
  const width = estimateLabelWidthPx(text, fontScale);
  const height = LINE_HEIGHT_PX * fontScale + 2 * LABEL_PADDING_PX.vertical;
  for (const { xPx, yPx } of CANDIDATE_SHIFTS) {
    const left = clampValue(
      center[0] + xPx - width / 2,
      EDGE_MARGIN_PX,
      size.widthPx - EDGE_MARGIN_PX - width,
    );
    const top = clampValue(
      center[1] + yPx - height / 2,
      EDGE_MARGIN_PX,
      size.heightPx - EDGE_MARGIN_PX - height,
    );
    const box = { left, top, width, height };
    if (reservedBoxes.some((reserved) => areBoxesOverlapping(box, reserved))) continue;
    const position = { box, leader: anchor ? createLeader(box, anchor) : null };
    if (!positionedLabels.some((other) => areLabelsColliding(position, other))) {
      return { ...label, ...position };
    }
  }
  return null;
}

/**
 * Gives each label a `box` inside `area.size` and a `leader` (null without an anchor). No box overlaps
 * another label's box or leader, or any of `area.reservedBoxes`.
 * Earlier labels have priority, and a label with no free position is left out.
 *
 * @param {Label[]} labels
 */
export function layOutLabels(labels, area) {
  const positionedLabels = [];
  for (const label of labels) {
    const positionedLabel = positionLabel(label, positionedLabels, area);
    if (positionedLabel) positionedLabels.push(positionedLabel);
  }
  return positionedLabels;
}
