// Writes assets/etch-grain.png: the steel grain that the Cut View lays over its section.
// Usage: node scripts/generateEtchGrain.js

import { writeFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';
import { ETCH_COLORS } from '../src/common/grading/cut/etchColors.js';
import { createRandom } from '../src/common/math/random.js';

const SIZE_PX = 800;
const GRAIN_SIZE_PX = 2;
/** Every grain has the picture's background colour, at one of these alpha values. */
const GRAIN_ALPHAS = [0, 12, 24, 42];

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_8_BIT_PALETTE_FORMAT = [8, 3, 0, 0, 0];
const PNG_NO_FILTER = 0;

/** Returns rows of palette indexes: a grid of random grains, sampled with jitter to roughen their edges. */
function createGrainRows() {
  const { sampleUniform } = createRandom(1);
  const createGrid = (size, getValue) =>
    Array.from({ length: size }, (_, y) => Array.from({ length: size }, (_, x) => getValue(x, y)));
  const grains = createGrid(SIZE_PX, () => Math.floor(sampleUniform() * GRAIN_ALPHAS.length));
  const getGrainIndex = (positionPx) => Math.floor((positionPx + 1.5 * sampleUniform()) / GRAIN_SIZE_PX);
  return createGrid(SIZE_PX, (x, y) => grains[getGrainIndex(y)][getGrainIndex(x)]);
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

const scanlines = Buffer.from(createGrainRows().flatMap((row) => [PNG_NO_FILTER, ...row]));
writeFileSync(
  new URL('../assets/etch-grain.png', import.meta.url),
  Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [...encodeUint32(SIZE_PX), ...encodeUint32(SIZE_PX), ...PNG_8_BIT_PALETTE_FORMAT]),
    encodeChunk('PLTE', Buffer.from(ETCH_COLORS.void.slice(1).repeat(GRAIN_ALPHAS.length), 'hex')),
    encodeChunk('tRNS', GRAIN_ALPHAS),
    encodeChunk('IDAT', deflateSync(scanlines, { level: 9 })),
    encodeChunk('IEND', []),
  ]),
);
