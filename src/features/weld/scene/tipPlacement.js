import { clampValue } from '../../../common/math/scalar.js';

export const TIP_MARKER_RADIUS_PX = 20;
const EDGE_MARGIN_PX = TIP_MARKER_RADIUS_PX + 8;

/** The Weld screen floats its hint and its cue over strips of this height inside the insets. */
const OVERLAY_HEIGHTS_PX = { top: 72, bottom: 64 };

/** @typedef {{ xPx: number, yPx: number, angleRad: number, isVisible: boolean }} TipPlacement */

/**
 * Places the marker on the tip, or at the edge of the uncovered view and turned toward the tip.
 *
 * @returns {TipPlacement}
 */
export function computeTipPlacement(tipPx, { width, height }, insets) {
  const bottomPx = height - insets.bottom;
  const isVisible = tipPx.x >= 0 && tipPx.x <= width && tipPx.y >= insets.top && tipPx.y <= bottomPx;
  if (isVisible) return { xPx: tipPx.x, yPx: tipPx.y, angleRad: 0, isVisible };
  const xPx = clampValue(tipPx.x, EDGE_MARGIN_PX, width - EDGE_MARGIN_PX);
  const yPx = clampValue(
    tipPx.y,
    insets.top + OVERLAY_HEIGHTS_PX.top + EDGE_MARGIN_PX,
    bottomPx - OVERLAY_HEIGHTS_PX.bottom - EDGE_MARGIN_PX,
  );
  return { xPx, yPx, angleRad: Math.atan2(tipPx.y - yPx, tipPx.x - xPx), isVisible };
}
