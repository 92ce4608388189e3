// The discontinuities that a cut exposes. Whether they count as defects is decided in ../detection.

import { interpolateLinear } from '../../math/scalar.js';
import { ROOT_COLUMN_INDEX, SECTION_SPACING_MM, TOE_CHANNELS } from '../../welding/beadGeometry.js';
import { getNearestColumnIndex, interpolateRow } from '../../welding/columnLookup.js';
import { convertFaceToPlateFrame } from '../../welding/jointPlates.js';
import { getBaseHeightMm } from '../../welding/jointProfile.js';
import { getSurfacePoint, MIN_METAL_MM } from './sectionColumns.js';

/**
 * @typedef {object} Flaw
 * @property {'undercut' | 'cold_lap' | 'overlap' | 'incomplete_pen' | 'burn_through'} type
 * @property {number} sizeMm
 * @property {import('./polygon.js').Point} point Where a callout points.
 * @property {import('./polygon.js').Point[] | null} line The unfused boundary, if the flaw is one.
 * @property {{ axis: import('./polygon.js').Point[], radiusMm: number }} [lip] An overlap's overhang.
 */

/** An undercut's deepest point lies within this distance of its toe. */
const UNDERCUT_SEARCH_MM = 2;
// An overlap's lip: its radius over the overlap's width, and at most over the bead's height.
const LIP_RADIUS_PER_WIDTH = 0.7;
const MAX_LIP_RADIUS_PER_HEIGHT = 0.22;
/** A lip merges into the face this share of the bead's width in from the toe. */
const LIP_REACH_RATIO = 0.2;
/** Above 1, so that the lip's inner end is hidden below the face. */
const LIP_DEPTH_PER_RADIUS = 1.2;
const UNFUSED_LINE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Returns the deepest point of the groove beside a toe, or null if a later pass filled the groove. */
function findUndercut(geometry, columns, pass, toeMm) {
  const getDepthMm = (index) => pass.startSurfaceMm[index] - columns.surfaceMm[index];
  const lastIndex = getNearestColumnIndex(geometry, toeMm + UNDERCUT_SEARCH_MM);
  let deepestIndex = getNearestColumnIndex(geometry, toeMm - UNDERCUT_SEARCH_MM);
  for (let index = deepestIndex; index <= lastIndex; index++) {
    if (getDepthMm(index) > getDepthMm(deepestIndex)) deepestIndex = index;
  }
  const sizeMm = getDepthMm(deepestIndex);
  if (sizeMm < MIN_METAL_MM) return null;
  const point = getSurfacePoint(geometry, columns.surfaceMm, columns.acrossMm[deepestIndex]);
  return { type: 'undercut', sizeMm, point, line: null };
}

/** A height field cannot overhang, so the rolled edge is a capsule that lies on the unfused `line`. */
function createLip(geometry, pass, [toe, next], offsetMm) {
  const beadHeightMm = Math.max(
    ...pass.ceilingMm.map((heightMm, index) => heightMm - pass.startSurfaceMm[index]),
  );
  const radiusMm = Math.min(
    LIP_RADIUS_PER_WIDTH * Math.abs(offsetMm),
    MAX_LIP_RADIUS_PER_HEIGHT * beadHeightMm,
  );
  const noseAngleRad = Math.atan2(next[1] - toe[1], next[0] - toe[0]) + (Math.sign(offsetMm) * Math.PI) / 4;
  const nose = [
    toe[0] + Math.SQRT2 * radiusMm * Math.cos(noseAngleRad),
    toe[1] + Math.SQRT2 * radiusMm * Math.sin(noseAngleRad),
  ];
  const mergeMm = interpolateLinear(
    pass.toeMinMm,
    pass.toeMaxMm,
    offsetMm > 0 ? LIP_REACH_RATIO : 1 - LIP_REACH_RATIO,
  );
  const mergeHeightMm = interpolateRow(geometry, pass.ceilingMm, mergeMm) - LIP_DEPTH_PER_RADIUS * radiusMm;
  return { axis: [nose, convertFaceToPlateFrame(geometry.joint, mergeMm, mergeHeightMm)], radiusMm };
}

/** Returns the unfused strip from a toe to `toeMm + offsetMm`, or null if a later pass melted it out. */
function findUnfusedToe(geometry, pass, type, toeMm, offsetMm) {
  const line = UNFUSED_LINE_FRACTIONS.map((fraction) => toeMm + fraction * offsetMm)
    .filter((acrossMm) => {
      const index = getNearestColumnIndex(geometry, acrossMm);
      return pass.remeltFloorMm[index] > pass.startSurfaceMm[index] - MIN_METAL_MM;
    })
    .map((acrossMm) => getSurfacePoint(geometry, pass.startSurfaceMm, acrossMm));
  if (line.length < 2) return null;
  const flaw = { type, sizeMm: Math.abs(offsetMm), point: line[0], line };
  return type === 'overlap' ? { ...flaw, lip: createLip(geometry, pass, line, offsetMm) } : flaw;
}

function findToeFlaws(geometry, sectionIndex, columns, pass) {
  const { sections } = geometry.layers[pass.passIndex];
  return TOE_CHANNELS.flatMap(({ toe, undercut, coldLap, overlap, inwardSign }) => {
    const toeMm = sections[toe][sectionIndex];
    const coldLapMm = sections[coldLap][sectionIndex];
    const overlapMm = sections[overlap][sectionIndex];
    return [
      sections[undercut][sectionIndex] > 0 && findUndercut(geometry, columns, pass, toeMm),
      coldLapMm > 0 && findUnfusedToe(geometry, pass, 'cold_lap', toeMm, inwardSign * coldLapMm),
      overlapMm > 0 && findUnfusedToe(geometry, pass, 'overlap', toeMm, inwardSign * overlapMm),
    ];
  });
}

/** Returns the stretch of the original joint faces, around the root, that lies unmelted under weld metal. */
function findUnfusedRoot(geometry, { acrossMm, baseMm, surfaceMm, passes }) {
  function isUnfused(index) {
    const isCovered = surfaceMm[index] > baseMm[index] + MIN_METAL_MM;
    return isCovered && passes.every(({ floorMm }) => floorMm[index] > baseMm[index] - MIN_METAL_MM);
  }
  if (geometry.joint === 'bead_on_plate' || !isUnfused(ROOT_COLUMN_INDEX)) return null;

  let firstIndex = ROOT_COLUMN_INDEX;
  let lastIndex = ROOT_COLUMN_INDEX;
  while (firstIndex > 0 && isUnfused(firstIndex - 1)) firstIndex--;
  while (lastIndex < acrossMm.length - 1 && isUnfused(lastIndex + 1)) lastIndex++;
  const line = Array.from(acrossMm.subarray(firstIndex, lastIndex + 1), (across) =>
    convertFaceToPlateFrame(geometry.joint, across, getBaseHeightMm(geometry, across)),
  );
  return { type: 'incomplete_pen', sizeMm: acrossMm[lastIndex] - acrossMm[firstIndex], point: [0, 0], line };
}

/** Returns the burn-through hole as `{ minMm, maxMm }` across the joint, or null. */
export function findHole(geometry, sectionIndex) {
  const layer = geometry.layers.findLast(({ sections }) => sections.holeWidthMm[sectionIndex] > 0);
  if (!layer) return null;
  const { toeMinMm, toeMaxMm, holeWidthMm } = layer.sections;
  const minMm = (toeMinMm[sectionIndex] + toeMaxMm[sectionIndex] - holeWidthMm[sectionIndex]) / 2;
  return { minMm, maxMm: minMm + holeWidthMm[sectionIndex] };
}

function createBurnThrough(geometry, { minMm, maxMm }) {
  const centerMm = (minMm + maxMm) / 2;
  const point = convertFaceToPlateFrame(geometry.joint, centerMm, getBaseHeightMm(geometry, centerMm));
  return { type: 'burn_through', sizeMm: maxMm - minMm, point, line: null };
}

/** @returns {Flaw[]} Largest first. A hole has taken the toes and the root with it. */
export function findFlaws(geometry, sectionIndex, columns, hole) {
  if (hole) return [createBurnThrough(geometry, hole)];
  return [
    ...columns.passes.flatMap((pass) => findToeFlaws(geometry, sectionIndex, columns, pass)),
    findUnfusedRoot(geometry, columns),
  ]
    .filter(Boolean)
    .sort((first, second) => second.sizeMm - first.sizeMm);
}

/**
 * Returns the pores that the cut opens, largest first. A section stands for a slab one section spacing
 * thick, so every pore shows at full size in the section nearest to it.
 */
export function findPores(geometry, sectionIndex, columns) {
  const sectionDistanceMm = sectionIndex * SECTION_SPACING_MM;
  const pores = [];
  for (const { passIndex, ceilingMm } of columns.passes) {
    for (const pore of geometry.layers[passIndex].pores) {
      const offsetMm = Math.abs(pore.distanceMm - sectionDistanceMm) - SECTION_SPACING_MM / 2;
      if (offsetMm >= pore.diameterMm / 2) continue;
      const heightMm = interpolateRow(geometry, ceilingMm, pore.acrossMm) - pore.depthMm;
      pores.push({
        center: convertFaceToPlateFrame(geometry.joint, pore.acrossMm, heightMm),
        radiusMm: Math.sqrt((pore.diameterMm / 2) ** 2 - Math.max(0, offsetMm) ** 2),
      });
    }
  }
  return pores.sort((first, second) => second.radiusMm - first.radiusMm);
}
