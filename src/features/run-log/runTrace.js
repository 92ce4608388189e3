// Turns one pass's RunSamples into the shapes of a graph against distance.

import { computeRamp, interpolateLinear } from '../../common/math/scalar.js';
import { computeQuantile } from '../../common/math/statistics.js';
import { formatPoint } from '../../common/math/svgPath.js';
import { COUPON_LENGTH_IN } from '../../common/welding/beadGeometry.js';
import { computeMaxIntervalMs } from '../../common/welding/run/arcBreaks.js';
import { getBandSide, isReadingEstimated, RUN_VARIABLES } from '../../common/welding/run/bands.js';

/** Readings far beyond this quantile lie along the graph's edge, so that one spike cannot flatten the rest. */
const OUTLIER_FRACTION = 0.02;
/** The axis reaches at least this many band widths past each edge of the band. */
const MIN_MARGIN_BAND_WIDTHS = 0.6;
const PLOT_INSET_PX = 6;
const MIN_STEP_PX = 1;
const MAX_READING_OFFSET_IN = 0.25;

/** Returns the values at the `top` and `bottom` of a variable's graph. They always hold the band. */
export function computeValueRange(samples, variable, band) {
  const values = samples.map((sample) => sample[RUN_VARIABLES[variable].field]);
  const margin = MIN_MARGIN_BAND_WIDTHS * (band.max - band.min);
  const low = computeQuantile(values, OUTLIER_FRACTION) - margin;
  const high = computeQuantile(values, 1 - OUTLIER_FRACTION) + margin;
  const min = Math.min(band.min - margin, Math.max(low, computeQuantile(values, 0)));
  const max = Math.max(band.max + margin, Math.min(high, computeQuantile(values, 1)));
  // Positive aim is low on a flat joint, so it is low on the graph too.
  return variable === 'aim' ? { top: min, bottom: max } : { top: max, bottom: min };
}

export function getValueYPx(value, range, heightPx) {
  return interpolateLinear(
    PLOT_INSET_PX,
    heightPx - PLOT_INSET_PX,
    computeRamp(value, range.top, range.bottom),
  );
}

/** Returns `{ y, height }` of the band's rectangle, whichever way the axis runs. */
export function getBandRectangle(band, range, heightPx) {
  const [minYPx, maxYPx] = [band.min, band.max].map((value) => getValueYPx(value, range, heightPx));
  return { y: Math.min(minYPx, maxYPx), height: Math.abs(maxYPx - minYPx) };
}

/** @returns {'estimated' | 'outOfBand' | 'inBand'} */
export function getReadingState(sample, variable, bands) {
  if (isReadingEstimated(sample, variable)) return 'estimated';
  return getBandSide(sample, variable, bands) ? 'outOfBand' : 'inBand';
}

/**
 * Returns SVG path data for each reading state. The line runs in time order, so a back-step loops back.
 * Points under a pixel apart are merged.
 */
export function createTracePaths(samples, { variable, bands, range, size }) {
  const maxIntervalMs = computeMaxIntervalMs(samples);
  const paths = { inBand: '', outOfBand: '', estimated: '' };
  let last = null;
  samples.forEach((sample, index) => {
    const state = getReadingState(sample, variable, bands);
    const point = [
      computeRamp(sample.distIn, 0, COUPON_LENGTH_IN) * size.widthPx,
      getValueYPx(sample[RUN_VARIABLES[variable].field], range, size.heightPx),
    ];
    const isArcStart = index === 0 || sample.tMs - samples[index - 1].tMs > maxIntervalMs;
    if (isArcStart) paths[state] += `M${formatPoint(point)}`;
    else if (state !== last.state) paths[state] += `M${formatPoint(last.point)}`;
    else if (Math.hypot(point[0] - last.point[0], point[1] - last.point[1]) < MIN_STEP_PX) return;
    paths[state] += `L${formatPoint(point)}`;
    last = { point, state };
  });
  return paths;
}

/** Returns `{ startIn, endIn }` for each stretch that the gyro tracked alone. */
export function findGyroStretches(samples) {
  const stretches = [];
  samples.forEach(({ trackingSource, distIn }, index) => {
    if (trackingSource !== 'gyro') return;
    if (samples[index - 1]?.trackingSource !== 'gyro') stretches.push({ startIn: distIn, endIn: distIn });
    const stretch = stretches.at(-1);
    stretch.startIn = Math.min(stretch.startIn, distIn);
    stretch.endIn = Math.max(stretch.endIn, distIn);
  });
  return stretches;
}

/** Returns the sample from the arc's last crossing of `distanceIn`, or null if the arc never came near. */
export function findSampleAt(samples, distanceIn) {
  const getOffsetIn = (sample) => sample.distIn - distanceIn;
  const crossingIndex = samples.findLastIndex(
    (sample, index) => index > 0 && getOffsetIn(sample) * getOffsetIn(samples[index - 1]) <= 0,
  );
  const candidates = crossingIndex > 0 ? samples.slice(crossingIndex - 1, crossingIndex + 1) : samples;
  const nearbySamples = candidates
    .filter((sample) => Math.abs(getOffsetIn(sample)) <= MAX_READING_OFFSET_IN)
    .sort((first, second) => Math.abs(getOffsetIn(first)) - Math.abs(getOffsetIn(second)));
  return nearbySamples[0] ?? null;
}
