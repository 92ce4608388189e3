import { BufferGeometry, Color, Float32BufferAttribute, ShapeUtils, Vector2 } from 'three';
import { createCutSection } from '../../../common/grading/cut/cutSection.js';
import { ETCH_COLORS } from '../../../common/grading/cut/etchColors.js';
import { convertPlateToFaceFrame, trimPlateOutline } from './couponShape.js';

const PORE_CORNER_COUNT = 16;

/** Line widths, in column spacings, so that they scale with the material. */
const FUSION_LINE_WIDTH = 0.25;
const UNFUSED_LINE_WIDTH = 0.45;

function createCircleOutline([xMm, yMm], radiusMm) {
  return Array.from({ length: PORE_CORNER_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / PORE_CORNER_COUNT;
    return [xMm + radiusMm * Math.cos(angle), yMm + radiusMm * Math.sin(angle)];
  });
}

/** Returns the corners of the triangles that fill a simple polygon. */
function triangulateOutline(outline) {
  const contour = outline.map((point) => new Vector2(...point));
  return ShapeUtils.triangulateShape(contour, [])
    .flat()
    .map((index) => outline[index]);
}

/** Returns the corners of the triangles that stroke a polyline. */
function triangulateLine(line, widthMm) {
  return line.slice(1).flatMap((end, index) => {
    const start = line[index];
    const offset = new Vector2(start[1] - end[1], end[0] - start[0]).setLength(widthMm / 2);
    const shiftPoint = ([xMm, yMm], side) => [xMm + side * offset.x, yMm + side * offset.y];
    const diagonal = [shiftPoint(start, 1), shiftPoint(end, -1)];
    return [shiftPoint(start, -1), ...diagonal, ...diagonal, shiftPoint(end, 1)];
  });
}

/** Returns `{ corners, color, crownPoint? }` for each region, in painting order. */
function listRegions(geometry, section) {
  const fillOutlines = (outlines, color) => ({ corners: outlines.flatMap(triangulateOutline), color });
  const strokeLines = (lines, width, color) => ({
    corners: lines.flatMap((line) => triangulateLine(line, width * geometry.columnSpacingMm)),
    color,
  });
  const plateOutlines = section.plates.map((outline) => trimPlateOutline(geometry, outline));
  const poreOutlines = section.pores.map(({ center, radiusMm }) => createCircleOutline(center, radiusMm));
  const unfusedLines = section.flaws.map(({ line }) => line).filter(Boolean);
  return [
    fillOutlines(plateOutlines, ETCH_COLORS.baseMetal),
    fillOutlines(section.heatAffectedZones, ETCH_COLORS.heatAffectedZone),
    // Where two plates touch, their outlines show as the unfused seam that runs to the root.
    strokeLines(
      plateOutlines.map((outline) => [...outline, outline[0]]),
      FUSION_LINE_WIDTH,
      ETCH_COLORS.void,
    ),
    ...section.passes.flatMap(({ outlines, fusionLines, crownPoint }) => [
      { ...fillOutlines(outlines, ETCH_COLORS.weldMetal), crownPoint },
      strokeLines(fusionLines, FUSION_LINE_WIDTH, ETCH_COLORS.heatAffectedZone),
    ]),
    fillOutlines(poreOutlines, ETCH_COLORS.void),
    strokeLines(unfusedLines, UNFUSED_LINE_WIDTH, ETCH_COLORS.void),
  ];
}

/**
 * The etched face at `distanceMm`. Its triangles overlap and are painted in order.
 * The `grain` attribute is the point toward which weld metal's grains grew, then 1; it is zero elsewhere.
 */
export function createCutFaceGeometry(geometry, distanceMm) {
  const attributes = { position: [], etchColor: [], grain: [] };
  const regions = listRegions(geometry, createCutSection(geometry, distanceMm));
  for (const { corners, color, crownPoint } of regions) {
    const { r, g, b } = new Color(color);
    const grain = crownPoint ? [...convertPlateToFaceFrame(geometry.joint, crownPoint), 1] : [0, 0, 0];
    for (const corner of corners) {
      attributes.position.push(distanceMm, ...convertPlateToFaceFrame(geometry.joint, corner));
      attributes.etchColor.push(r, g, b);
      attributes.grain.push(...grain);
    }
  }
  const bufferGeometry = new BufferGeometry();
  for (const [name, values] of Object.entries(attributes)) {
    bufferGeometry.setAttribute(name, new Float32BufferAttribute(values, 3));
  }
  return bufferGeometry;
}
