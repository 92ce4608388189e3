import { Box2, Group, Vector2, Vector3 } from 'three';
import { createCouponModel } from '../model/couponModel.js';
import { STUDIO_LIGHTING } from '../shaders/studioLighting.js';
import { createOverview, getCouponCorners } from './orbitViews.js';
import { createStage, setViewHeight } from './stage.js';

const CAMERA_DISTANCE_MM = 340;

export function createOrbitStage(geometry) {
  const view = createOverview(geometry);
  const { object } = createCouponModel(geometry, STUDIO_LIGHTING);
  const pivot = new Group().add(object);
  pivot.scale.y = -1;
  const stage = createStage({
    cameraDistanceMm: CAMERA_DISTANCE_MM,
    depthMm: 170,
    onDraw() {
      pivot.quaternion.copy(view.rotation);
      object.position.copy(view.target).negate();
      pivot.updateMatrixWorld();
      const bounds = new Box2().setFromPoints(
        getCouponCorners(geometry).map((c) => new Vector3().copy(c).applyMatrix4(object.matrixWorld)),
      );
      const size = bounds.getSize(new Vector2());
      setViewHeight(stage.camera, 1.15 * Math.max(size.y, size.x / stage.camera.aspect), CAMERA_DISTANCE_MM);
    },
  });
  stage.scene.add(pivot);
  return stage;
}
