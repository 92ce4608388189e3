// Welds and grades the runs of a JSON file with the scripted welder. docs/grading.md gives the format.
// Usage: npm run simulate -- <runs.json>

import { z } from 'zod';
import { createScriptedWeld } from '../dev/scripted-welder/scriptedWeld.js';
import { findWeldedRanges } from '../src/common/grading/detection/beadExtent.js';
import { createInspectionReport } from '../src/common/grading/inspectionReport.js';
import { measureSection } from '../src/common/grading/sectionMeasurements.js';
import { roundToStep } from '../src/common/math/scalar.js';
import { MM_PER_INCH } from '../src/common/units/conversions.js';
import { SECTION_SPACING_MM } from '../src/common/welding/beadGeometry.js';
import { getDoorChartRow } from '../src/common/welding/doorChart.js';
import { JOINTS } from '../src/common/welding/options.js';
import { MIN_BEAD_LENGTH_IN } from '../src/common/welding/run/passRun.js';
import { machineSchema, setupSchema } from '../src/common/welding/setupSchema.js';
import { InputError, readJsonFile, runCommand } from './lib/command.js';

const OUTPUT_STEP = 0.000001;

const techniqueSchema = z.strictObject({
  speedRatio: z.number().min(0.05).max(10),
  travelDeg: z.number().min(-80).max(80),
  workOffsetDeg: z.number().min(-80).max(80),
  stickoutIn: z.number().positive().max(3),
  aimOffsetIn: z.number().min(-1.25).max(1.25),
  lengthRatio: z.number().positive().max(1.25),
  fillsCrater: z.boolean(),
  sampleRateHz: z.number().min(5).max(1000),
  tremorGain: z.number().min(0).max(4),
  pausesAtToes: z.boolean(),
});

function checkJointChoices(run, context) {
  const addIssue = (field, message) =>
    context.addIssue({ code: 'custom', path: [field], input: run[field], message });
  const { maxPassCount } = JOINTS[run.joint];
  if (!getDoorChartRow(run)) addIssue('thicknessIn', `Joint ${run.joint} cannot be prepared in sheet`);
  if (run.passCount > maxPassCount) addIssue('passCount', `Joint ${run.joint} takes at most ${maxPassCount}`);
}

const runSchema = setupSchema
  .pick({ joint: true, position: true, thicknessIn: true, passCount: true, judge: true, hand: true })
  .partial({ passCount: true, judge: true, hand: true })
  .extend({
    seed: z.int().optional(),
    machine: machineSchema.partial().strict().optional(),
    technique: techniqueSchema.partial().optional(),
  })
  .strict()
  .superRefine(checkJointChoices);

function measureMiddleSection(geometry) {
  const [{ firstIndex, lastIndex }] = findWeldedRanges(geometry.layers[0]);
  const section = measureSection(geometry, ((firstIndex + lastIndex) / 2) * SECTION_SPACING_MM);
  const convertValue = (value, power = 1) =>
    value === null ? null : roundToStep(value / MM_PER_INCH ** power, OUTPUT_STEP);
  return {
    widthIn: convertValue(section.widthMm),
    heightIn: convertValue(section.heightMm),
    leg1In: convertValue(section.leg1Mm),
    leg2In: convertValue(section.leg2Mm),
    throatIn: convertValue(section.throatMm),
    penetrationIn: convertValue(section.penetrationMm),
    depositedAreaIn2: convertValue(section.depositedAreaMm2, 2),
  };
}

function simulateRun(run, location) {
  const weld = createScriptedWeld(run);
  const { lengthIn } = weld.passes[0];
  if (lengthIn < MIN_BEAD_LENGTH_IN) {
    throw new InputError(
      `${location}.technique.lengthRatio is ${run.technique.lengthRatio}. ` +
        `Bead too short to inspect: ${lengthIn} in, expected at least ${MIN_BEAD_LENGTH_IN} in`,
    );
  }
  const { grade, passed, focus, rows } = createInspectionReport(weld);
  return {
    grade,
    passed,
    focusVariable: focus.variable,
    defects: weld.defects.map(({ type, startIn, endIn, estimated }) => {
      const { verdict } = rows.find((row) => row.type === type);
      return { type, startIn, endIn, estimated, withinLimit: verdict !== 'out_of_limit' };
    }),
    section: measureMiddleSection(weld.geometry),
  };
}

runCommand('npm run simulate -- <runs.json>', (path) => {
  const runs = readJsonFile(path, z.array(runSchema));
  return JSON.stringify(
    runs.map((run, index) => simulateRun(run, `${path}: [${index}]`)),
    null,
    2,
  );
});
