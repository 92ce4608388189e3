// SVG path data from `[xPx, yPx]` points, to a tenth of a pixel.

export function formatPoint(point) {
  return `${Math.round(point[0] * 10) / 10} ${Math.round(point[1] * 10) / 10}`;
}

export function formatPolyline(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatCircle([xPx, yPx], radiusPx) {
  const left = formatPoint([xPx - radiusPx, yPx]);
  const arc = `A${formatPoint([radiusPx, radiusPx])} 0 0 0 `;
  return `M${left}${arc}${formatPoint([xPx + radiusPx, yPx])}${arc}${left}Z`;
}
