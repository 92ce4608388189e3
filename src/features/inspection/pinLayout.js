/** Moves pins apart until their heads are `spacingPx` from each other and inside `widthPx`. */
function spreadHeads(sortedPins, widthPx, spacingPx) {
  const stepPx = Math.min(spacingPx, widthPx / sortedPins.length);
  let minXPx = stepPx / 2;
  return sortedPins.map((pin, index) => {
    const maxXPx = widthPx - (sortedPins.length - index - 0.5) * stepPx;
    const headXPx = Math.min(Math.max(pin.xPx, minXPx), maxXPx);
    minXPx = headXPx + stepPx;
    return { ...pin, headXPx };
  });
}

/**
 * Adds `headXPx` and `isAbove` to each pin, so that no two heads overlap.
 * A head goes above the bead, or below it when its neighbour is in the way.
 *
 * @param {{ xPx: number }[]} pins
 */
export function layOutPins(pins, widthPx, spacingPx) {
  const above = [];
  const below = [];
  for (const pin of [...pins].sort((first, second) => first.xPx - second.xPx)) {
    const isCrowded = above.length > below.length && pin.xPx - above.at(-1).xPx < spacingPx;
    (isCrowded ? below : above).push({ ...pin, isAbove: !isCrowded });
  }
  return [above, below].flatMap((row) => spreadHeads(row, widthPx, spacingPx));
}
