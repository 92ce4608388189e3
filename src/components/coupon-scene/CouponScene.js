import { createOrbitStage } from './stages/orbitStage.js';
import { StillScene } from './StillScene.js';

/** A still three-quarter view of a coupon. */
export function CouponScene({ geometry, style }) {
  return (
    <StillScene createStage={createOrbitStage} geometry={geometry} testID="coupon-scene" style={style} />
  );
}
