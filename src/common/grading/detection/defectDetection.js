// Finds every defect once, from the bead's own sections and independently of the judge.

import { SECTION_SPACING_MM } from '../../welding/beadGeometry.js';
import { DEFECT_TYPES } from '../defectTypes.js';
import { getInspectedPasses } from '../judgement.js';
import { measureSection } from '../sectionMeasurements.js';
import { getWeldRequirements } from '../weldRequirements.js';
import { createBodyMask } from './beadExtent.js';
import { findPassDefects } from './passDefects.js';
import { createSeries, findExtents } from './sectionSeries.js';
import { createSizeChecks } from './sizeChecks.js';

/** A shorter change of size is a ripple. */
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

function runChecks(sections, checks) {
  return Object.fromEntries(
    Object.entries(checks).map(([type, getSizeMm]) => {
      const sizesMm = sections.map((section) => (section ? getSizeMm(section) : 0));
      return [type, findExtents(sizesMm, MIN_LENGTHS_BY_TYPE_IN[type] ?? MIN_LENGTH_IN)];
    }),
  );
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

/** Returns the Defects of a Weld that has none yet. Size belongs to the last pass, and penetration to the first. */
export function detectDefects(weld) {
  const { coupon, passes, geometry } = weld;
  const requirements = getWeldRequirements(coupon);
  const sections = measureBodySections(geometry);
  const rootChecks = {
    incomplete_pen: ({ penetrationMm }) => Math.max(0, requirements.minPenetrationMm - penetrationMm),
  };
  const checkedTypes = getCheckedDefectTypes(coupon);
  return [
    ...getInspectedPasses(weld).flatMap((pass) => createDefects(findPassDefects(geometry, pass), pass.index)),
    ...createDefects(runChecks(sections, rootChecks), 0),
    ...createDefects(runChecks(sections, createSizeChecks(coupon)), passes.length - 1),
  ]
    .filter(({ type }) => checkedTypes.includes(type))
    .sort((first, second) => first.startIn - second.startIn);
}
