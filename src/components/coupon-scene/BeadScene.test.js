import { Vector3 } from 'three';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { createBeadGeometry } from '../../common/welding/beadGeometry.js';
import { BEAD_Y_FRACTION, getBeadXFraction } from './BeadScene.js';
import { createBeadStage } from './stages/beadStage.js';

test.each([0, 1.7, 6])('a pin at %s in lies over that point of the drawn joint', (distanceIn) => {
  const stage = createBeadStage(
    createBeadGeometry({ joint: 't_joint', thicknessIn: 0.125, rootOpeningMm: 0 }),
  );
  stage.setSize({ width: 358, height: 140 });
  stage.renderFrame({ render: (scene) => scene.updateMatrixWorld() }, 0);

  const face = stage.scene.getObjectByProperty('isMesh', true);
  const { x, y } = face.localToWorld(new Vector3(distanceIn * MM_PER_INCH, 0, 0)).project(stage.camera);

  expect((1 + x) / 2).toBeCloseTo(getBeadXFraction(distanceIn), 3);
  expect((1 - y) / 2).toBeCloseTo(BEAD_Y_FRACTION, 3);
});
