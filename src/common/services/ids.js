import { getRandomValues, randomUUID } from 'expo-crypto';

export const ids = {
  createId: () => randomUUID(),
  createSeed: () => getRandomValues(new Uint32Array(1))[0],
};
