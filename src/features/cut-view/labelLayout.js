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
const PADDING_PX = { horizontal: 7, vertical: 2 };
const EDGE_MARGIN_PX = 6;
const GAP_PX = 3;

export function areBoxesOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Returns the free box nearest to the label's `center`, trying the positions that abut the occupied boxes. */
function findFreeBox({ text, center }, occupiedBoxes, { widthPx, heightPx }, fontScale) {
  const width = text.length * CHARACTER_WIDTH_PX * fontScale + 2 * PADDING_PX.horizontal;
  const height = LINE_HEIGHT_PX * fontScale + 2 * PADDING_PX.vertical;
  const createBox = (left, top) => ({
    left: clampValue(left, EDGE_MARGIN_PX, widthPx - EDGE_MARGIN_PX - width),
    top: clampValue(top, EDGE_MARGIN_PX, heightPx - EDGE_MARGIN_PX - height),
    width,
    height,
  });
  const isFree = (box) => !occupiedBoxes.some((occupied) => areBoxesOverlapping(box, occupied));
  const preferred = createBox(center[0] - width / 2, center[1] - height / 2);
  if (isFree(preferred)) return preferred;

  const measureShift = (box) => Math.abs(box.left - preferred.left) + Math.abs(box.top - preferred.top);
  return occupiedBoxes
    .flatMap((occupied) => [
      createBox(preferred.left, occupied.top - GAP_PX - height),
      createBox(preferred.left, occupied.top + occupied.height + GAP_PX),
      createBox(occupied.left - GAP_PX - width, preferred.top),
      createBox(occupied.left + occupied.width + GAP_PX, preferred.top),
    ])
    .sort((first, second) => measureShift(first) - measureShift(second))
    .find(isFree);
}

/**
 * Gives each label a `box` inside `size` that overlaps no other label and none of `reservedBoxes`.
 * Earlier labels have priority, and a label with no free position is left out.
 *
 * @param {Label[]} labels
 */
export function layOutLabels(labels, { size, reservedBoxes, fontScale }) {
  const occupiedBoxes = [...reservedBoxes];
  return labels.flatMap((label) => {
    const box = findFreeBox(label, occupiedBoxes, size, fontScale);
    if (!box) return [];
    occupiedBoxes.push(box);
    return { ...label, box };
  });
}
