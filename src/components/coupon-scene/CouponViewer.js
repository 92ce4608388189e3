import { CouponScene } from './CouponScene.js';

export function CouponViewer({ geometry, style }) {
  return <CouponScene geometry={geometry} style={style} />;
}
