import { Buffer } from 'node:buffer';

const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const MAX_INT16 = 32767;

function encodeChunk(chunkId, ...parts) {
  const body = Buffer.concat(parts);
  const header = Buffer.alloc(8);
  header.write(chunkId);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}

/** Encodes `samples`, from -1 to 1, as a mono 16-bit PCM WAVE file. */
export function encodeWaveFile(samples, sampleRateHz) {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(PCM_FORMAT_CODE, 0);
  format.writeUInt16LE(CHANNEL_COUNT, 2);
  format.writeUInt32LE(sampleRateHz, 4);
  format.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(8 * BYTES_PER_SAMPLE, 14);

  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * MAX_INT16), index * BYTES_PER_SAMPLE),
  );
  return encodeChunk('RIFF', Buffer.from('WAVE'), encodeChunk('fmt ', format), encodeChunk('data', data));
}
