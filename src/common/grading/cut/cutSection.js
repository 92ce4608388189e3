// The outlines of one cut through the coupon, in the plate frame. They are painted in the order
// plates, heat-affected zones, passes, pores and flaws, and need no clipping.

import { getSectionIndex } from '../../welding/beadGeometry.js';
import { convertFaceToPlateFrame, getPlateOutlines, PLATE_EXTENT_MM } from '../../welding/jointPlates.js';
import { clipToConvexOutline, clipToHalfPlane, hasArea, subdivideCurve } from './polygon.js';
import { getSurfacePoint, MIN_METAL_MM, readSectionColumns } from './sectionColumns.js';
import { findFlaws, findHole, findPores } from './sectionFlaws.js';

/**
 * @typedef {import('./polygon.js').Point} Point
 * @typedef {import('./polygon.js').Outline} Outline
 *
 * @typedef {object} CutPass
 * @property {number} passIndex
 * @property {Outline[]} outlines The pass's weld metal, from its fusion line to its face.
 * @property {Point[][]} fusionLines The lower edge of the pass's weld metal.
 * @property {Point | null} labelPoint Inside the metal that later passes left; null if they left none.
 * @property {Point} crownPoint The middle of the face, where the metal froze last.
 *
 * @typedef {object} CutSection
 * @property {Outline[]} plates As welded: undercut and burn-through are removed.
 * @property {number} heatAffectedWidthMm
 * @property {Outline[]} heatAffectedZones
 * @property {CutPass[]} passes
 * @property {Point[] | null} jointLine The joint's surface before welding, where weld metal now covers it.
 * @property {{ center: Point, radiusMm: number }[]} pores
 * @property {import('./sectionFlaws.js').Flaw[]} flaws
 */

/** Beyond every plate's edge. */
const FAR_MM = 4 * PLATE_EXTENT_MM;

/**
 * Distance from the 1500 °C isotherm to the 727 °C one, per root of the heat input in J/mm.
 * From Rosenthal's thick-plate solution for a fast source, with steel's 0.0058 J/(mm³ K) and 80% efficiency.
 */
const HEAT_AFFECTED_MM_PER_ROOT_HEAT = 0.059;

function traceColumns({ joint, acrossMm }, heightsMm, { firstIndex, lastIndex }) {
  const points = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    points.push(convertFaceToPlateFrame(joint, acrossMm[index], heightsMm[index]));
  }
  return points;
}

function traceRegion(cut, floorMm, ceilingMm, span) {
  return traceColumns(cut, floorMm, span).concat(traceColumns(cut, ceilingMm, span).reverse());
}

function removeHole({ joint, hole }, outlines) {
  if (!hole) return outlines;
  const clipAt = (outline, acrossMm, direction) =>
    clipToHalfPlane(
      outline,
      convertFaceToPlateFrame(joint, acrossMm, 0),
      convertFaceToPlateFrame(joint, acrossMm, direction),
    );
  return outlines
    .flatMap((outline) => [clipAt(outline, hole.minMm, 1), clipAt(outline, hole.maxMm, -1)])
    .filter(hasArea);
}

function clipToPlates(cut, outline) {
  return removeHole(cut, cut.plates.map((plate) => clipToConvexOutline(outline, plate)).filter(hasArea));
}

/** Returns the columns from the first to the last that satisfy `predicate`, plus one each side, or null. */
function findSpan({ acrossMm }, predicate) {
  const firstIndex = acrossMm.findIndex(predicate);
  if (firstIndex < 0) return null;
  let lastIndex = acrossMm.length - 1;
  while (!predicate(acrossMm[lastIndex], lastIndex)) lastIndex--;
  return { firstIndex: Math.max(0, firstIndex - 1), lastIndex: Math.min(acrossMm.length - 1, lastIndex + 1) };
}

function createWeldedPlates(cut) {
  const gougedSpan = findSpan(cut, (_, index) => cut.surfaceMm[index] < cut.baseMm[index] - MIN_METAL_MM);
  if (!gougedSpan) return removeHole(cut, cut.plates);
  const farCorners = [
    [cut.acrossMm[gougedSpan.firstIndex], FAR_MM],
    [-FAR_MM, FAR_MM],
    [-FAR_MM, -FAR_MM],
    [FAR_MM, -FAR_MM],
    [FAR_MM, FAR_MM],
    [cut.acrossMm[gougedSpan.lastIndex], FAR_MM],
  ].map(([acrossMm, heightMm]) => convertFaceToPlateFrame(cut.joint, acrossMm, heightMm));
  const surface = subdivideCurve(traceColumns(cut, cut.surfaceMm, gougedSpan));
  return clipToPlates(cut, farCorners.concat(surface.reverse()));
}

/** The zone holds every point within `widthMm` of a fusion line. */
function createHeatAffectedZones(geometry, cut, widthMm) {
  const fusionFloorMm = new Float32Array(cut.acrossMm.length).fill(Infinity);
  for (const { floorMm, spans } of cut.passes) {
    for (let index = spans[0].firstIndex; index <= spans.at(-1).lastIndex; index++) {
      if (floorMm[index] < fusionFloorMm[index]) fusionFloorMm[index] = floorMm[index];
    }
  }
  const zoneFloorMm = cut.surfaceMm.slice();
  const maxOffset = Math.floor(widthMm / geometry.columnSpacingMm);
  for (let offset = -maxOffset; offset <= maxOffset; offset++) {
    const depthMm = Math.sqrt(widthMm ** 2 - (offset * geometry.columnSpacingMm) ** 2);
    const endIndex = zoneFloorMm.length - Math.max(0, offset);
    for (let index = Math.max(0, -offset); index < endIndex; index++) {
      const heightMm = fusionFloorMm[index + offset] - depthMm;
      if (heightMm < zoneFloorMm[index]) zoneFloorMm[index] = heightMm;
    }
  }
  const span = findSpan(cut, (_, index) => zoneFloorMm[index] < cut.surfaceMm[index]);
  return span ? clipToPlates(cut, traceRegion(cut, zoneFloorMm, cut.surfaceMm, span)) : [];
}

/** Weighting columns by the cube of their thickness keeps the point inside a crescent-shaped remnant. */
function findLabelPoint({ joint, acrossMm }, { floorMm, ceilingMm, remeltFloorMm, spans }) {
  let weightSum = 0;
  let weightedIndexSum = 0;
  for (let index = spans[0].firstIndex; index <= spans.at(-1).lastIndex; index++) {
    const weight = Math.max(0, Math.min(ceilingMm[index], remeltFloorMm[index]) - floorMm[index]) ** 3;
    weightSum += weight;
    weightedIndexSum += weight * index;
  }
  if (weightSum === 0) return null;
  const index = Math.round(weightedIndexSum / weightSum);
  const topMm = Math.min(ceilingMm[index], remeltFloorMm[index]);
  if (topMm - floorMm[index] < MIN_METAL_MM) return null;
  return convertFaceToPlateFrame(joint, acrossMm[index], (floorMm[index] + topMm) / 2);
}

/** Traces a span, and moves each end onto the toe if that lies between the end column and the next. */
function traceBetweenToes(geometry, cut, pass, heightsMm, span) {
  const points = traceColumns(cut, heightsMm, span);
  const getToePoint = (toeMm) => getSurfacePoint(geometry, pass.toeSurfaceMm, toeMm);
  const isInCell = (toeMm, index) => toeMm > cut.acrossMm[index] && toeMm < cut.acrossMm[index + 1];
  if (isInCell(pass.toeMinMm, span.firstIndex)) points[0] = getToePoint(pass.toeMinMm);
  if (isInCell(pass.toeMaxMm, span.lastIndex - 1)) points[points.length - 1] = getToePoint(pass.toeMaxMm);
  return points;
}

function createCutPass(geometry, cut, pass) {
  const { passIndex, floorMm, ceilingMm, spans } = pass;
  const fusionLines = spans.map((span) => traceBetweenToes(geometry, cut, pass, floorMm, span));
  const outlines = spans.map((span, index) =>
    fusionLines[index].concat(traceColumns(cut, ceilingMm, span).slice(1, -1).reverse()),
  );
  const crownIndex = Math.round((spans[0].firstIndex + spans.at(-1).lastIndex) / 2);
  return {
    passIndex,
    outlines: removeHole(cut, outlines),
    fusionLines,
    labelPoint: findLabelPoint(cut, pass),
    crownPoint: convertFaceToPlateFrame(cut.joint, cut.acrossMm[crownIndex], ceilingMm[crownIndex]),
  };
}

function traceJointLine(cut) {
  if (cut.passes.length === 0) return null;
  return traceColumns(cut, cut.baseMm, {
    firstIndex: Math.min(...cut.passes.map(({ spans }) => spans[0].firstIndex)),
    lastIndex: Math.max(...cut.passes.map(({ spans }) => spans.at(-1).lastIndex)),
  });
}

/**
 * Cuts the coupon at the section nearest to `distanceMm`. Off the bead, only `plates` is not empty.
 *
 * @param {import('../../welding/beadGeometry.js').BeadGeometry} geometry
 * @returns {CutSection}
 */
export function createCutSection(geometry, distanceMm) {
  const sectionIndex = getSectionIndex(distanceMm);
  const columns = readSectionColumns(geometry, sectionIndex);
  const hole = findHole(geometry, sectionIndex);
  const cut = { ...columns, hole, joint: geometry.joint, plates: getPlateOutlines(geometry) };
  const heatInputsJPerMm = geometry.layers.map(({ sections }) => sections.heatInputJPerMm[sectionIndex]);
  const heatAffectedWidthMm = HEAT_AFFECTED_MM_PER_ROOT_HEAT * Math.sqrt(Math.max(0, ...heatInputsJPerMm));
  return {
    plates: createWeldedPlates(cut),
    heatAffectedWidthMm,
    heatAffectedZones: createHeatAffectedZones(geometry, cut, heatAffectedWidthMm),
    passes: columns.passes.map((pass) => createCutPass(geometry, cut, pass)),
    jointLine: traceJointLine(cut),
    pores: findPores(geometry, sectionIndex, columns),
    flaws: findFlaws(geometry, sectionIndex, columns, hole),
  };
}
