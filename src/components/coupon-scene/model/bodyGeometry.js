import { BufferGeometry, Float32BufferAttribute } from 'three';
import { interpolateLinear } from '../../../common/math/scalar.js';
import { MM_PER_INCH } from '../../../common/units/conversions.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';
import { getBaseHeightMm } from '../../../common/welding/jointProfile.js';
import { getDrawnPlateOutlines, getFaceHalfWidthMm } from './couponShape.js';

const TOLERANCE_MM = 1e-3;

/** No plate is thicker than this, and none is narrower, so a side up to this width is a sawn edge. */
const MAX_SAWN_EDGE_MM = MM_PER_INCH / 2 + TOLERANCE_MM;

/** Splits an edge wherever it can enter or leave the height field. */
function splitEdge(geometry, start, end) {
  const fractions = [getFaceHalfWidthMm(geometry), geometry.rootOpeningMm / 2]
    .flatMap((acrossMm) => [-acrossMm, acrossMm])
    .map((acrossMm) => (acrossMm - start[0]) / (end[0] - start[0]))
    .filter((fraction) => fraction > 0 && fraction < 1);
  const points = [...new Set([0, ...fractions, 1])]
    .sort((first, second) => first - second)
    .map((fraction) => start.map((valueMm, axis) => interpolateLinear(valueMm, end[axis], fraction)));
  return points.slice(1).map((point, index) => [points[index], point]);
}

function isOnFace(geometry, [acrossMm, heightMm]) {
  return (
    Math.abs(acrossMm) < getFaceHalfWidthMm(geometry) + TOLERANCE_MM &&
    Math.abs(heightMm - getBaseHeightMm(geometry, acrossMm)) < TOLERANCE_MM
  );
}

function createSidePolygons(geometry, outline) {
  return outline.flatMap((corner, index) => {
    const nextCorner = outline[(index + 1) % outline.length];
    const isSawn = Math.hypot(nextCorner[0] - corner[0], nextCorner[1] - corner[1]) <= MAX_SAWN_EDGE_MM;
    return splitEdge(geometry, corner, nextCorner)
      .filter((segment) => !segment.every((point) => isOnFace(geometry, point)))
      .map(([start, end]) => ({
        isSawn,
        corners: [
          [0, ...start],
          [0, ...end],
          [COUPON_LENGTH_MM, ...end],
          [COUPON_LENGTH_MM, ...start],
        ],
      }));
  });
}

function createEndPolygons(outline) {
  return [
    { isSawn: true, corners: outline.map((corner) => [0, ...corner]).reverse() },
    { isSawn: true, corners: outline.map((corner) => [COUPON_LENGTH_MM, ...corner]) },
  ];
}

/** Every side of the plates that the welded face does not cover. */
export function createBodyGeometry(geometry) {
  const polygons = getDrawnPlateOutlines(geometry).flatMap((outline) => [
    ...createSidePolygons(geometry, outline),
    ...createEndPolygons(outline),
  ]);
  const positions = [];
  const sawnFlags = [];
  for (const { corners, isSawn } of polygons) {
    for (let index = 2; index < corners.length; index++) {
      positions.push(...corners[0], ...corners[index - 1], ...corners[index]);
      sawnFlags.push(...Array(3).fill(Number(isSawn)));
    }
  }
  const bodyGeometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('sawn', new Float32BufferAttribute(sawnFlags, 1));
  bodyGeometry.computeVertexNormals();
  return bodyGeometry;
}
