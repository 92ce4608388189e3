// Reads a sensor recording: recording.json, imu.csv and frames.gray. docs/tracking.md gives the format.

import { join } from 'node:path';
import { z } from 'zod';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../src/common/tracking/frameFormat.js';
import {
  InputError,
  numericCellSchema,
  readCsvFile,
  readInputFile,
  readJsonFile,
  validateInput,
} from './command.js';

const FRAME_BYTE_COUNT = FRAME_WIDTH * FRAME_HEIGHT;
const FRAME_SIZE_MESSAGE = `Expected upright frames of ${FRAME_WIDTH} x ${FRAME_HEIGHT} pixels`;

const manifestSchema = z.looseObject({
  surface: z.enum(['bench', 'wall']),
  gyroBias: z.array(z.number()).length(3),
  frameTimesS: z.array(z.number()),
});

const cameraSchema = z.object({
  frameWidth: z.literal(FRAME_WIDTH, FRAME_SIZE_MESSAGE),
  frameHeight: z.literal(FRAME_HEIGHT, FRAME_SIZE_MESSAGE),
  focalLengthPx: z.number().positive().nullable().default(null),
});

const imuRowSchema = z.object(
  Object.fromEntries(['t_s', 'gx', 'gy', 'gz', 'ax', 'ay', 'az'].map((name) => [name, numericCellSchema])),
);

/** Phones sometimes repeat a timestamp, which the tracker ignores, so only a decrease is an error. */
function assertTimeOrder(timesS, describeField) {
  const index = timesS.findIndex((timeS, timeIndex) => timeS < timesS[timeIndex - 1]);
  if (index < 0) return;
  throw new InputError(
    `${describeField(index)} is ${timesS[index]}. Expected at least the previous time, ${timesS[index - 1]}`,
  );
}

function readSamples(path) {
  const rows = readCsvFile(path, imuRowSchema);
  assertTimeOrder(
    rows.map((row) => row.t_s),
    (index) => `${path} data row ${index + 1}: t_s`,
  );
  return rows.map((row) => ({
    timeS: row.t_s,
    gyro: [row.gx, row.gy, row.gz],
    acceleration: [row.ax, row.ay, row.az],
  }));
}

function readFrames(path, frameTimesS, focalLengthPx) {
  const bytes = readInputFile(path);
  const expectedByteCount = frameTimesS.length * FRAME_BYTE_COUNT;
  if (bytes.length !== expectedByteCount) {
    throw new InputError(
      `${path}: size is ${bytes.length} bytes. Expected ${expectedByteCount} for the ${frameTimesS.length} entries of frameTimesS`,
    );
  }
  return frameTimesS.map((timeS, index) => ({
    timeS,
    focalLengthPx,
    pixels: bytes.subarray(index * FRAME_BYTE_COUNT, (index + 1) * FRAME_BYTE_COUNT),
  }));
}

/** Returns `{ surface, gyroBias, samples, frames }`, or throws an InputError. */
export function readRecording(directory) {
  const manifestPath = join(directory, 'recording.json');
  const manifest = readJsonFile(manifestPath, manifestSchema);
  const { surface, gyroBias, frameTimesS } = manifest;
  const samples = readSamples(join(directory, 'imu.csv'));
  if (frameTimesS.length === 0) return { surface, gyroBias, samples, frames: [] };

  const { focalLengthPx } = validateInput(manifest, cameraSchema, manifestPath);
  assertTimeOrder(frameTimesS, (index) => `${manifestPath}: frameTimesS[${index}]`);
  const frames = readFrames(join(directory, 'frames.gray'), frameTimesS, focalLengthPx);
  return { surface, gyroBias, samples, frames };
}
