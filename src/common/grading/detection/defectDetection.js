// Finds every defect once, from the bead's own sections and independently of the judge.

import { SECTION_SPACING_MM } from '../../welding/beadGeometry.js';
import { DEFECT_TYPES } from '../defectTypes.js';
import { getInspectedPasses } from '../judgement.js';
import { measureSection } from '../sectionMeasurements.js';
import { getWeldRequirements } from '../weldRequirements.js';
import { createBodyMask } from './beadExtent.js';
import { findPassDefects } from './passDefects.js';
import { createRippleFilter } from './rippleFilter.js';
import { createSeries, findExtents } from './sectionSeries.js';
import { createSizeChecks } from './sizeChecks.js';

/** The shortest stretch of wrong size or shallow penetration that counts. */
const MIN_LENGTH_IN = 1 / 4;
/** A poor restart leaves a neck that is shorter still. */
const MIN_LENGTHS_BY_TYPE_IN = { undersize: 1 / 8, underfill: 1 / 8 };

function createDefects(extentsByType, passIndex) {
  return Object.entries(extentsByType).flatMap(([type, extents]) =>
    extents.map((extent) => ({ type, passIndex, ...extent, estimated: DEFECT_TYPES[type].estimated })),
  );
}

/** Returns each section's measurements, or null where any pass is missing or tapers. */
function measureBodySections(geometry) {
  const masks = geometry.layers.map(createBodyMask);
  return createSeries((index) =>
    masks.every((mask) => mask[index]) ? measureSection(geometry, index * SECTION_SPACING_MM) : null,
  );
}

function findSizeDefects(coupon, sections) {
  const measureSizesMm = createRippleFilter(sections);
  return Object.fromEntries(
    Object.entries(createSizeChecks(coupon)).map(([type, getSizeMm]) => [
      type,
      findExtents(measureSizesMm(getSizeMm), MIN_LENGTHS_BY_TYPE_IN[type] ?? MIN_LENGTH_IN),
    ]),
  );
}

function findRootDefects(coupon, sections) {
  const { minPenetrationMm } = getWeldRequirements(coupon);
  const shortfallsMm = sections.map((section) =>
    section ? Math.max(0, minPenetrationMm - section.penetrationMm) : 0,
  );
  return { incomplete_pen: findExtents(shortfallsMm, MIN_LENGTH_IN) };
}

/** Returns the defect types that an inspection of this coupon looks for. */
export function getCheckedDefectTypes(coupon) {
  const sizeChecks = coupon.isDraft ? {} : createSizeChecks(coupon);
  const isRootChecked = !coupon.isDraft || coupon.completedPassCount === 1;
  return Object.keys(DEFECT_TYPES).filter((type) => {
    if (type === 'incomplete_pen') return isRootChecked;
    return !DEFECT_TYPES[type].isSizeCheck || type in sizeChecks;
  });
}

/**
 * Returns the Defects of a Weld that has none yet.
 * Size belongs to the last pass, and penetration to the first.
 */
export function detectDefects(weld) {
  const { coupon, passes, geometry } = weld;
  const sections = measureBodySections(geometry);
  const checkedTypes = getCheckedDefectTypes(coupon);
  return [
    ...getInspectedPasses(weld).flatMap((pass) => createDefects(findPassDefects(geometry, pass), pass.index)),
    ...createDefects(findRootDefects(coupon, sections), 0),
    ...createDefects(findSizeDefects(coupon, sections), passes.length - 1),
  ]
    .filter(({ type }) => checkedTypes.includes(type))
    .sort((first, second) => first.startIn - second.startIn);
}
