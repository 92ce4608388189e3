import { DataTexture, LinearFilter, RepeatWrapping } from 'three';
import { createRandom } from '../../../common/math/random.js';

export const NOISE_SIZE = 64;
const NOISE_SEED = 7;

let sharedTexels = null;

function createNoiseTexels() {
  const random = createRandom(NOISE_SEED);
  const words = Uint32Array.from({ length: NOISE_SIZE ** 2 }, () => random.sampleUniform() * 2 ** 32);
  return new Uint8Array(words.buffer);
}

/** Four channels of tiling white noise. It is 8-bit, so every GPU can filter it. */
export function createNoiseTexture() {
  sharedTexels ??= createNoiseTexels();
  return Object.assign(new DataTexture(sharedTexels, NOISE_SIZE, NOISE_SIZE), {
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
    minFilter: LinearFilter,
    magFilter: LinearFilter,
    needsUpdate: true,
  });
}
