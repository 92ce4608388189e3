// Predicts the width, height and penetration of a bead on plate for each row of a CSV table.

import { z } from 'zod';
import { measureSection } from '../src/common/grading/sectionMeasurements.js';
import { COUPON_LENGTH_MM } from '../src/common/welding/beadGeometry.js';
import { MELTING_POINT_C } from '../src/common/welding/beadSize.js';
import { simulatePlateBead } from '../src/common/welding/simulation/plateBead.js';
import { numericCellSchema, readCsvFile, runCommand } from './lib/command.js';

const ABSOLUTE_ZERO_C = -273.15;
/** Slower travel takes too many time steps; at faster travel the pool would skip sections. */
const SPEED_RANGE_MM_PER_S = { min: 0.05, max: 100 };

const positiveCellSchema = numericCellSchema.pipe(z.number().positive());

const rowSchema = z.object({
  voltage_v: positiveCellSchema,
  current_a: positiveCellSchema,
  deposition_mm3_per_s: positiveCellSchema,
  travel_speed_mm_per_s: numericCellSchema.pipe(
    z.number().min(SPEED_RANGE_MM_PER_S.min).max(SPEED_RANGE_MM_PER_S.max),
  ),
  thickness_mm: positiveCellSchema,
  initial_temperature_c: numericCellSchema.pipe(z.number().gt(ABSOLUTE_ZERO_C).lt(MELTING_POINT_C)),
});

function predictRow(row) {
  const geometry = simulatePlateBead({
    volts: row.voltage_v,
    amps: row.current_a,
    depositionMm3PerS: row.deposition_mm3_per_s,
    speedMmPerS: row.travel_speed_mm_per_s,
    thicknessMm: row.thickness_mm,
    initialTemperatureC: row.initial_temperature_c,
  });
  const { widthMm, heightMm, penetrationMm } = measureSection(geometry, COUPON_LENGTH_MM / 2);
  return [widthMm, heightMm, penetrationMm].map((sizeMm) => sizeMm.toFixed(3)).join(',');
}

runCommand('npm run predict-beads -- <table.csv>', (path) =>
  ['width_mm,height_mm,penetration_mm', ...readCsvFile(path, rowSchema).map(predictRow)].join('\n'),
);
