import { CouponScene } from '../../../components/coupon-scene/CouponScene.js';

export function WeldScene({ passRun, style }) {
  return <CouponScene geometry={passRun.simulation.geometry} style={style} />;
}
