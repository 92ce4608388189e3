// A BeadGeometry in fixed point, as both file formats hold it.

import { z } from 'zod';
import {
  COLUMN_COUNT,
  getSectionSurfaceMm,
  SECTION_CHANNELS,
  SECTION_COUNT,
} from '../welding/beadGeometry.js';
import { JOINTS } from '../welding/options.js';
import { createRangeSchema, setupSchema } from '../welding/setupSchema.js';
import {
  createListSchema,
  createTableSchema,
  createValuesSchema,
  mapValues,
  packTable,
  packValues,
  unpackTable,
  unpackValues,
} from './fixedPoint.js';

export const MAX_PASS_COUNT = JOINTS.v_groove.maxPassCount;

const CELL_COUNT = SECTION_COUNT * COLUMN_COUNT;
const STEPS_PER_MM = 200;
const MAX_LENGTH_MM = 500;
const LENGTH_FORMAT = { min: -MAX_LENGTH_MM, max: MAX_LENGTH_MM, stepsPerUnit: STEPS_PER_MM };
const DIAMETER_FORMAT = { min: 0, max: 20, stepsPerUnit: STEPS_PER_MM };

/** A section channel takes the first format whose unit ends its name. */
const FORMATS_BY_UNIT = {
  JPerMm: { min: 0, max: 1_000_000, stepsPerUnit: 2 },
  MmPerS: { min: -5000, max: 5000, stepsPerUnit: 200 },
  Mm2: { min: 0, max: 50_000, stepsPerUnit: 200 },
  Mm: LENGTH_FORMAT,
};
const FRACTION_FORMAT = { min: 0, max: 1, stepsPerUnit: 1000 };

const CHANNEL_FORMATS = Object.fromEntries(
  SECTION_CHANNELS.map((channel) => {
    const unit = Object.keys(FORMATS_BY_UNIT).find((suffix) => channel.endsWith(suffix));
    return [channel, FORMATS_BY_UNIT[unit] ?? FRACTION_FORMAT];
  }),
);

const SPATTER_FORMAT = {
  fields: { distanceMm: LENGTH_FORMAT, acrossMm: LENGTH_FORMAT, diameterMm: DIAMETER_FORMAT },
  maxCount: 1000,
};
const PORES_FORMAT = { fields: { ...SPATTER_FORMAT.fields, depthMm: LENGTH_FORMAT }, maxCount: 1000 };

const packedLayerSchema = z.object({
  riseMm: createValuesSchema(LENGTH_FORMAT, CELL_COUNT),
  fusionDepthMm: createValuesSchema(LENGTH_FORMAT, CELL_COUNT),
  sections: z.object(mapValues(CHANNEL_FORMATS, (format) => createValuesSchema(format, SECTION_COUNT))),
  pores: createTableSchema(PORES_FORMAT),
  spatter: createTableSchema(SPATTER_FORMAT),
});

export const packedGeometrySchema = setupSchema.pick({ joint: true, thicknessIn: true }).extend({
  rootOpeningMm: createRangeSchema({ min: 0, max: 15 }),
  columnSpacingMm: createRangeSchema({ min: 0.1, max: 1 }),
  layers: createListSchema(packedLayerSchema, 1, MAX_PASS_COUNT),
});

const ZERO_GRID = new Float32Array(CELL_COUNT);

function createBaseSurfaceMm(shape) {
  const baseRowMm = getSectionSurfaceMm(shape, 0, 0);
  const surfaceMm = new Float32Array(CELL_COUNT);
  for (let offset = 0; offset < CELL_COUNT; offset += COLUMN_COUNT) surfaceMm.set(baseRowMm, offset);
  return surfaceMm;
}

/**
 * Returns `gridMm - referenceMm` in steps. The result is in column-major order: a bead changes slowly along
 * the joint, so neighbours in that order differ little and compress well.
 */
function packGrid(gridMm, referenceMm) {
  // Half the format's range, so that the difference of two packed grids is in range too.
  const maxSteps = (MAX_LENGTH_MM / 2) * STEPS_PER_MM;
  const { max, min, round } = Math;
  const steps = new Int32Array(CELL_COUNT);
  let stepIndex = 0;
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
    for (let cellIndex = columnIndex; cellIndex < CELL_COUNT; cellIndex += COLUMN_COUNT, stepIndex++) {
      const offsetMm = gridMm[cellIndex] - referenceMm[cellIndex];
      if (offsetMm !== 0) steps[stepIndex] = min(maxSteps, max(-maxSteps, round(offsetMm * STEPS_PER_MM)));
    }
  }
  return steps;
}

function unpackGrid(steps, referenceMm) {
  const gridMm = referenceMm.slice();
  let stepIndex = 0;
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
    for (let cellIndex = columnIndex; cellIndex < CELL_COUNT; cellIndex += COLUMN_COUNT, stepIndex++) {
      if (steps[stepIndex] !== 0) gridMm[cellIndex] += steps[stepIndex] / STEPS_PER_MM;
    }
  }
  return gridMm;
}

/** Returns `steps + sign * otherSteps`. */
function combineGrids(steps, otherSteps, sign) {
  const combinedSteps = steps.slice();
  for (let index = 0; index < CELL_COUNT; index++) {
    if (otherSteps[index] !== 0) combinedSteps[index] += sign * otherSteps[index];
  }
  return combinedSteps;
}

/** Each layer's surface is stored as its rise over the previous one, which is 0 wherever the pass did not reach. */
export function packGeometry(geometry) {
  const baseSurfaceMm = createBaseSurfaceMm(geometry);
  const surfaces = geometry.layers.map((layer) => packGrid(layer.surfaceMm, baseSurfaceMm));
  const layers = geometry.layers.map((layer, index) => ({
    riseMm: index === 0 ? surfaces[0] : combineGrids(surfaces[index], surfaces[index - 1], -1),
    fusionDepthMm: packGrid(layer.fusionDepthMm, ZERO_GRID),
    sections: mapValues(CHANNEL_FORMATS, (format, channel) => packValues(layer.sections[channel], format)),
    pores: packTable(layer.pores, PORES_FORMAT),
    spatter: packTable(layer.spatter, SPATTER_FORMAT),
  }));
  return { ...geometry, layers };
}

export function unpackGeometry(packedGeometry) {
  const baseSurfaceMm = createBaseSurfaceMm(packedGeometry);
  let surfaceSteps = new Int32Array(CELL_COUNT);
  const layers = packedGeometry.layers.map((layer) => {
    surfaceSteps = combineGrids(surfaceSteps, layer.riseMm, 1);
    return {
      surfaceMm: unpackGrid(surfaceSteps, baseSurfaceMm),
      fusionDepthMm: unpackGrid(layer.fusionDepthMm, ZERO_GRID),
      sections: mapValues(CHANNEL_FORMATS, (format, channel) =>
        unpackValues(layer.sections[channel], format),
      ),
      pores: unpackTable(layer.pores, PORES_FORMAT),
      spatter: unpackTable(layer.spatter, SPATTER_FORMAT),
    };
  });
  return { ...packedGeometry, layers };
}
