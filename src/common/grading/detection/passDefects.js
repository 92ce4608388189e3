// Defects that belong to one pass: at its toes, in its metal, at its ends and in its placement.

import { computeSum } from '../../math/statistics.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import {
  COLUMN_COUNT,
  getColumnAcrossMm,
  getSectionIndex,
  getSectionRow,
  getSectionSurfaceMm,
  TOE_CHANNELS,
} from '../../welding/beadGeometry.js';
import { getNearestColumnIndex } from '../../welding/columnLookup.js';
import { hasDeposit } from '../sectionMeasurements.js';
import { createBodyMask, findUnweldedExtents } from './beadExtent.js';
import {
  applyThreshold,
  createExtent,
  createSeries,
  findExtents,
  findRanges,
  findWorstIndex,
} from './sectionSeries.js';
import { GAUGE_RESOLUTION_MM } from './sizeChecks.js';

/** An estimate from technique is not reliable over a shorter stretch. */
const MIN_ESTIMATED_LENGTH_IN = 1 / 4;
// The smallest sizes that count. Each is capped at a fraction of the thickness, which matters on sheet.
const MIN_TOE_FAULT = { sizeMm: 0.003 * MM_PER_INCH, thicknessRatio: 0.05 };
const MIN_CRATER = { sizeMm: GAUGE_RESOLUTION_MM, thicknessRatio: 0.2 };
// The joint is missed where the melted zone is this far off the aim line, for at least this length.
const MAX_AIM_ERROR_MM = MM_PER_INCH / 4;
const MIN_MISSED_LENGTH_IN = 1 / 4;
/** Closer pores are reported as one cluster. */
const PORE_CLUSTER_GAP_IN = 1 / 2;

/** A later pass remelts whatever lies on the surface between its toes. */
function isCoveredByLaterPass(geometry, passIndex, sectionIndex, acrossMm) {
  return geometry.layers.some(
    (layer, layerIndex) =>
      layerIndex > passIndex &&
      hasDeposit(layer, sectionIndex) &&
      acrossMm >= layer.sections.toeMinMm[sectionIndex] &&
      acrossMm <= layer.sections.toeMaxMm[sectionIndex],
  );
}

/** Whether a later pass melted down to the surface that this pass was laid on. */
function isRemeltedByLaterPass(geometry, passIndex, sectionIndex, acrossMm) {
  const columnIndex = getNearestColumnIndex(geometry, acrossMm);
  const getStartHeightMm = (layerIndex) =>
    getSectionSurfaceMm(geometry, sectionIndex, layerIndex)[columnIndex];
  const unfusedHeightMm = getStartHeightMm(passIndex);
  return geometry.layers.some((layer, layerIndex) => {
    if (layerIndex <= passIndex) return false;
    const depthMm = getSectionRow(layer.fusionDepthMm, sectionIndex)[columnIndex];
    return depthMm > 0 && getStartHeightMm(layerIndex) - depthMm < unfusedHeightMm;
  });
}

function getMinSizeMm({ thicknessIn }, { sizeMm, thicknessRatio }) {
  return Math.min(sizeMm, thicknessRatio * thicknessIn * MM_PER_INCH);
}

/**
 * `faultName` is `undercut`, `coldLap` or `overlap`.
 * `isRepaired` takes a section, its toe's `acrossMm`, and the size signed toward the bead's centre.
 */
function findToeExtents(geometry, { sections }, faultName, isRepaired) {
  const minSizeMm = getMinSizeMm(geometry, MIN_TOE_FAULT);
  const [minToeSizesMm, maxToeSizesMm] = TOE_CHANNELS.map((channels) => {
    const toesMm = sections[channels.toe];
    return Array.from(sections[channels[faultName]], (sizeMm, index) =>
      sizeMm > minSizeMm && !isRepaired(index, toesMm[index], channels.inwardSign * sizeMm) ? sizeMm : 0,
    );
  });
  const sizesMm = minToeSizesMm.map((sizeMm, index) => Math.max(sizeMm, maxToeSizesMm[index]));
  return findExtents(sizesMm, MIN_ESTIMATED_LENGTH_IN);
}

function findCraterExtents(geometry, { sections }, isRepaired) {
  const minDepthMm = getMinSizeMm(geometry, MIN_CRATER);
  const { craterDepthMm, toeMinMm, toeMaxMm } = sections;
  const isOpen = (index) =>
    craterDepthMm[index] > minDepthMm && !isRepaired(index, (toeMinMm[index] + toeMaxMm[index]) / 2);
  return findExtents(createSeries((index) => (isOpen(index) ? craterDepthMm[index] : 0)));
}

/** A cluster's size is the sum of its pores' diameters. */
function findPoreExtents({ pores }) {
  const diameterSumsMm = createSeries(() => 0);
  for (const { distanceMm, diameterMm } of pores) diameterSumsMm[getSectionIndex(distanceMm)] += diameterMm;
  return findRanges(diameterSumsMm, PORE_CLUSTER_GAP_IN).map((range) => {
    const sizeMm = computeSum(diameterSumsMm.slice(range.firstIndex, range.lastIndex + 1));
    return createExtent(range, findWorstIndex(diameterSumsMm, range), sizeMm);
  });
}

/** Molten metal runs into the joint, so the melted zone's centroid is what shows where the arc was. */
function measureFusionCenterMm(geometry, layer, sectionIndex) {
  const depthsMm = getSectionRow(layer.fusionDepthMm, sectionIndex);
  let depthSumMm = 0;
  let momentSumMm = 0;
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
    depthSumMm += depthsMm[columnIndex];
    momentSumMm += depthsMm[columnIndex] * columnIndex;
  }
  return depthSumMm > 0 ? getColumnAcrossMm(geometry, momentSumMm / depthSumMm) : null;
}

function findMissedExtents(geometry, layer, { aimAcrossMm }) {
  const errorsMm = createBodyMask(layer).map((isBody, index) => {
    const centerMm = isBody ? measureFusionCenterMm(geometry, layer, index) : null;
    return centerMm === null ? 0 : applyThreshold(Math.abs(centerMm - aimAcrossMm), MAX_AIM_ERROR_MM);
  });
  return findExtents(errorsMm, MIN_MISSED_LENGTH_IN);
}

/** Returns the extents of one pass's defects, by defect type. */
export function findPassDefects(geometry, pass) {
  const layer = geometry.layers[pass.index];
  const isCovered = (sectionIndex, acrossMm) =>
    isCoveredByLaterPass(geometry, pass.index, sectionIndex, acrossMm);
  return {
    undercut: findToeExtents(geometry, layer, 'undercut', isCovered),
    // Cold lap lies under the bead, so covering it is not enough.
    cold_lap: findToeExtents(geometry, layer, 'coldLap', (sectionIndex, toeMm, inwardMm) =>
      isRemeltedByLaterPass(geometry, pass.index, sectionIndex, toeMm + inwardMm / 2),
    ),
    overlap: findToeExtents(geometry, layer, 'overlap', isCovered),
    porosity: findPoreExtents(layer),
    crater: findCraterExtents(geometry, layer, isCovered),
    burn_through: findExtents(Array.from(layer.sections.holeWidthMm)),
    missed_joint: findMissedExtents(geometry, layer, pass.targets),
    incomplete_length: findUnweldedExtents(layer),
  };
}
