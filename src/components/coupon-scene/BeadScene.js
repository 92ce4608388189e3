import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { COUPON_WIDTH_FRACTION, createBeadStage } from './stages/beadStage.js';
import { StillScene } from './StillScene.js';

/** The joint line's position, as a fraction of the view's height. */
export const BEAD_Y_FRACTION = 0.5;

/** Returns the position of a point on the bead, as a fraction of the view's width. */
export function getBeadXFraction(distanceIn) {
  return 0.5 + (distanceIn / COUPON_LENGTH_IN - 0.5) * COUPON_WIDTH_FRACTION;
}

/** A still view square to the bead, with its start at the left. */
export function BeadScene({ geometry, style }) {
  return <StillScene createStage={createBeadStage} geometry={geometry} testID="bead-scene" style={style} />;
}
