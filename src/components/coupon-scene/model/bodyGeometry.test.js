import { Triangle } from 'three';
import { createBeadGeometry } from '../../../common/welding/beadGeometry.js';
import { convertFaceToPlateFrame } from '../../../common/welding/jointPlates.js';
import { getBaseHeightMm } from '../../../common/welding/jointProfile.js';
import { JOINTS, THICKNESSES_IN } from '../../../common/welding/options.js';
import { createBodyGeometry } from './bodyGeometry.js';
import { convertPlateToFaceFrame, getFaceHalfWidthMm } from './couponShape.js';

const SHAPES = Object.keys(JOINTS).flatMap((joint) =>
  THICKNESSES_IN.map((thicknessIn) => ({ joint, thicknessIn, rootOpeningMm: joint === 'v_groove' ? 4 : 0 })),
);

function listTriangles(geometry) {
  const { position } = createBodyGeometry(geometry).attributes;
  return Array.from({ length: position.count / 3 }, (_, index) =>
    new Triangle().setFromAttributeAndIndices(position, 3 * index, 3 * index + 1, 3 * index + 2),
  );
}

function isOnJointSurface(geometry, { y, z }) {
  return Math.abs(z - getBaseHeightMm(geometry, y)) < 0.01;
}

test('the plate frame converts back to the face frame', () => {
  const point = convertPlateToFaceFrame('t_joint', convertFaceToPlateFrame('t_joint', 3, 7));

  expect(point).toEqual([expect.closeTo(3), expect.closeTo(7)]);
});

test.each(SHAPES)('no plate side hides the welded face of a $thicknessIn in $joint', (shape) => {
  const geometry = createBeadGeometry(shape);

  const coveringTriangles = listTriangles(geometry).filter(
    ({ a, b, c }) =>
      Math.abs(a.y + b.y + c.y) / 3 < getFaceHalfWidthMm(geometry) &&
      !(a.x === b.x && b.x === c.x) &&
      [a, b, c].every((corner) => isOnJointSurface(geometry, corner)),
  );

  expect(coveringTriangles).toEqual([]);
});

test.each(SHAPES)('the plates of a $thicknessIn in $joint meet both edges of the welded face', (shape) => {
  const geometry = createBeadGeometry(shape);

  const surfaceAcrossMm = listTriangles(geometry)
    .flatMap(({ a, b, c }) => [a, b, c])
    .filter((corner) => isOnJointSurface(geometry, corner))
    .map(({ y }) => y);

  const halfWidthMm = getFaceHalfWidthMm(geometry);
  expect(surfaceAcrossMm).toEqual(
    expect.arrayContaining([expect.closeTo(-halfWidthMm), expect.closeTo(halfWidthMm)]),
  );
});
