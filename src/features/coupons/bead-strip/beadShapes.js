// One pass as flat shapes. Each function takes the output of getLayerSections and returns StripShapes.

import { clampValue, computeRamp, interpolateLinear } from '../../../common/math/scalar.js';
import { formatCircle, formatPoint } from '../../../common/math/svgPath.js';
import { SECTION_SPACING_MM } from '../../../common/welding/beadGeometry.js';
import { isPoreOpen } from '../../../components/coupon-scene/model/surfaceMarks.js';
import { findRuns } from './beadRuns.js';
import {
  createFilledShape,
  createStrokedShape,
  formatBand,
  getStripPoint,
  UNITS_PER_MM,
} from './stripLayout.js';

const METAL_COLOR = '#5C5650';
const HIGHLIGHT_COLOR = '#F4EFE8';
const CAVITY_COLOR = '#0B0C0E';
const SOOT_COLOR = '#2B1A0C';
const SPATTER_COLOR = '#B9B4AC';

/** Temper colours, from the coolest inward. `reach` is a fraction of the tinted width beside the toe. */
const TINT_BANDS = [
  { reach: 1.2, color: '#B8935A', opacity: 0.12 },
  { reach: 1.05, color: '#B8935A', opacity: 0.2 },
  { reach: 0.9, color: '#C29552', opacity: 0.35 },
  { reach: 0.72, color: '#80506B', opacity: 0.6 },
  { reach: 0.58, color: '#41548C', opacity: 0.75 },
  { reach: 0.4, color: '#6385AB', opacity: 0.6 },
  { reach: 0.22, color: '#3A4048', opacity: 0.75 },
];
const TINT_MM_PER_ROOT_HEAT = 0.17;
const MAX_TINT_MM = 7;
const MAX_SOOT_MM = 9;
const MIN_VISIBLE_SHIELDING_LOSS = 0.05;
/** A halo around a bead at least this wide stays smooth with half as many discs. */
const WIDE_BEAD_HALF_WIDTH_MM = 5;

/** Nested translucent bands shade the bead as a cylinder lit from above. 0 is the toes and 1 the highlight. */
const SHADING_FRACTIONS = [0.1, 0.22, 0.35, 0.48, 0.6, 0.72, 0.82, 0.9];
const HIGHLIGHT_OFFSET = -0.25;

/** A ripple freezes at a steady rate, so faster travel spaces them out and draws them to a point. */
const RIPPLE_PERIOD_S = 0.4;
const RIPPLE_SPACING_MM = { min: 1.5, max: 4.5 };
const POINTED_RIPPLE_SPEED_MM_PER_S = 14;

/** A flaw at a toe is a fraction of a millimetre wide, which true scale would hide. */
const TOE_FLAW_GAIN = 1.5;
const MAX_TOE_FLAW_MM = 1.5;
const TOE_FLAW_CHANNELS = {
  toeMinMm: ['undercutMinMm', 'coldLapMinMm', 'overlapMinMm'],
  toeMaxMm: ['undercutMaxMm', 'coldLapMaxMm', 'overlapMaxMm'],
};
const CRATER_DEPTH_RAMP_MM = [0.2, 1.5];

/** Returns one band, centred on the bead, for each run of sections in which `field` is positive. */
function formatCenteredBands(sections, field, getHalfWidthMm) {
  const getEdgesMm = (section) => [-1, 1].map((side) => section.centerMm + side * getHalfWidthMm(section));
  return findRuns(sections, field).map((run) => formatBand(run, getEdgesMm));
}

/** A union of discs, so that the halo also rounds the bead's ends. */
function formatHalo(sections, getReachMm) {
  const getSectionStride = ({ halfWidthMm }) => (halfWidthMm > WIDE_BEAD_HALF_WIDTH_MM ? 4 : 2);
  return sections
    .filter((section, index) => section.halfWidthMm > 0 && index % getSectionStride(section) === 0)
    .map((section) =>
      formatCircle(
        getStripPoint(section.distanceMm, section.centerMm),
        (section.halfWidthMm + getReachMm(section)) * UNITS_PER_MM,
      ),
    );
}

/** Takes the sections of every pass, because a later pass's outer colours must not cover an earlier one's inner. */
export function createTintShapes(sections) {
  const getTintMm = (section) =>
    Math.min(MAX_TINT_MM, TINT_MM_PER_ROOT_HEAT * Math.sqrt(section.heatInputJPerMm));
  const tintShapes = TINT_BANDS.map(({ reach, color, opacity }) =>
    createFilledShape(
      formatHalo(sections, (section) => reach * getTintMm(section)),
      color,
      opacity,
    ),
  );
  const sootySections = sections.filter((section) => section.shieldingLoss > MIN_VISIBLE_SHIELDING_LOSS);
  const sootShapes = [1, 0.75, 0.5].map((reach) => {
    const getSootMm = (section) => reach * MAX_SOOT_MM * Math.sqrt(section.shieldingLoss);
    return createFilledShape(formatHalo(sootySections, getSootMm), SOOT_COLOR, 0.35);
  });
  return [...tintShapes, ...sootShapes];
}

function formatRipple({ toeMinMm, toeMaxMm, centerMm, halfWidthMm, travelSpeedMmPerS }, distanceMm) {
  const sharpness = computeRamp(travelSpeedMmPerS, 0, POINTED_RIPPLE_SPEED_MM_PER_S);
  const controlDistanceMm = distanceMm - halfWidthMm * interpolateLinear(0.8, 2.6, sharpness);
  const [start, control, end] = [
    getStripPoint(distanceMm, toeMinMm),
    getStripPoint(controlDistanceMm, centerMm),
    getStripPoint(distanceMm, toeMaxMm),
  ].map(formatPoint);
  return `M${start}Q${control} ${end}`;
}

function formatRipples(run, offsetMm) {
  const startMm = run[0].distanceMm;
  const ripples = [];
  let distanceMm = startMm + RIPPLE_SPACING_MM.max;
  while (distanceMm < run.at(-1).distanceMm) {
    const section = run[Math.round((distanceMm - startMm) / SECTION_SPACING_MM)];
    ripples.push(formatRipple(section, distanceMm + offsetMm));
    distanceMm += clampValue(
      section.travelSpeedMmPerS * RIPPLE_PERIOD_S,
      RIPPLE_SPACING_MM.min,
      RIPPLE_SPACING_MM.max,
    );
  }
  return ripples;
}

export function createMetalShapes(sections) {
  const runs = findRuns(sections, 'halfWidthMm');
  const formatInsetBands = (fraction) =>
    runs.map((run) =>
      formatBand(run, ({ centerMm, halfWidthMm }) =>
        [-1, 1].map((side) => centerMm + halfWidthMm * interpolateLinear(side, HIGHLIGHT_OFFSET, fraction)),
      ),
    );
  const formatAllRipples = (offsetMm) => runs.flatMap((run) => formatRipples(run, offsetMm));
  const outlines = formatInsetBands(0);
  return [
    createStrokedShape(outlines, CAVITY_COLOR, 0.7, 0.55),
    createFilledShape(outlines, METAL_COLOR),
    ...SHADING_FRACTIONS.map((fraction) =>
      createFilledShape(formatInsetBands(fraction), HIGHLIGHT_COLOR, 0.14),
    ),
    createStrokedShape(formatAllRipples(0), CAVITY_COLOR, 0.35, 0.42),
    createStrokedShape(formatAllRipples(-0.4), HIGHLIGHT_COLOR, 0.3, 0.25),
  ];
}

function formatToeFlaws(sections, toeField, outwardSign) {
  return TOE_FLAW_CHANNELS[toeField].flatMap((channel) => {
    const getWidthMm = (section) => Math.min(MAX_TOE_FLAW_MM, TOE_FLAW_GAIN * section[channel]);
    const getEdgesMm = (section) => [
      section[toeField],
      section[toeField] + outwardSign * getWidthMm(section),
    ];
    return findRuns(sections, channel).map((run) => formatBand(run, getEdgesMm));
  });
}

function formatDisc({ distanceMm, acrossMm, diameterMm }) {
  return formatCircle(getStripPoint(distanceMm, acrossMm), (diameterMm / 2) * UNITS_PER_MM);
}

export function createFlawShapes(sections, { pores, spatter }) {
  const getCraterHalfWidthMm = ({ halfWidthMm, craterDepthMm }) =>
    0.7 * halfWidthMm * Math.sqrt(computeRamp(craterDepthMm, ...CRATER_DEPTH_RAMP_MM));
  const cavities = [
    ...formatToeFlaws(sections, 'toeMinMm', -1),
    ...formatToeFlaws(sections, 'toeMaxMm', 1),
    ...formatCenteredBands(sections, 'holeWidthMm', (section) => section.holeWidthMm / 2),
  ];
  const surfacePores = pores.filter(isPoreOpen);
  return [
    createFilledShape(
      formatCenteredBands(sections, 'craterDepthMm', getCraterHalfWidthMm),
      CAVITY_COLOR,
      0.5,
    ),
    createFilledShape(cavities, CAVITY_COLOR),
    createFilledShape(surfacePores.map(formatDisc), CAVITY_COLOR),
    createFilledShape(spatter.map(formatDisc), SPATTER_COLOR),
  ];
}
