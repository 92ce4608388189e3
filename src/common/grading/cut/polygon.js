/**
 * @typedef {[number, number]} Point `[xMm, yMm]` in the plate frame of jointPlates.js.
 * @typedef {Point[]} Outline A counter-clockwise polygon whose last point joins its first.
 */

/** The four-point scheme's weights are (-1, 9, 9, -1) / 16. */
const INNER_POINTS_WEIGHT = 9 / 8;

/** Returns the part of `outline` to the left of the line from `start` to `end` (Sutherland-Hodgman). */
export function clipToHalfPlane(outline, start, end) {
  const directionX = end[0] - start[0];
  const directionY = end[1] - start[1];
  const offset = directionX * start[1] - directionY * start[0];
  const clipped = [];
  if (outline.length === 0) return clipped;

  let previous = outline[outline.length - 1];
  let previousSide = directionX * previous[1] - directionY * previous[0] - offset;
  for (let index = 0; index < outline.length; index++) {
    const point = outline[index];
    const side = directionX * point[1] - directionY * point[0] - offset;
    if (side * previousSide < 0) {
      clipped.push(interpolatePoint(previous, point, previousSide / (previousSide - side)));
    }
    if (side >= 0) clipped.push(point);
    previous = point;
    previousSide = side;
  }
  return clipped;
}

/** Returns the part of `outline` inside `convexOutline`; it has no points if they do not overlap. */
export function clipToConvexOutline(outline, convexOutline) {
  return convexOutline.reduce(
    (clipped, corner, index) =>
      clipToHalfPlane(clipped, corner, convexOutline[(index + 1) % convexOutline.length]),
    outline,
  );
}

export function interpolatePoint(start, end, fraction) {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function hasArea(outline) {
  return outline.length >= 3;
}

/** Adds a point between each two, on the smooth curve through all of them (four-point subdivision). */
export function subdivideCurve(points) {
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    if (!next) return [point];
    const outerMidpoint = interpolatePoint(points[index - 1] ?? point, points[index + 2] ?? next, 0.5);
    return [point, interpolatePoint(outerMidpoint, interpolatePoint(point, next, 0.5), INNER_POINTS_WEIGHT)];
  });
}
