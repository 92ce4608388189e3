import { createScriptedWeld } from '../scripted-welder/scriptedWeld.js';

/** A fast T-joint on thin plate: quick to simulate, and with defects to store. */
export const SAMPLE_WELD_OPTIONS = { thicknessIn: 0.125, technique: { speedRatio: 2 } };

const sampleWeld = createScriptedWeld(SAMPLE_WELD_OPTIONS);

/** Returns the one sample weld with some Coupon fields replaced, for tests in which the bead does not matter. */
export function createSampleWeld(couponChanges) {
  return { ...sampleWeld, coupon: { ...sampleWeld.coupon, ...couponChanges } };
}

/** Saves a sample weld for each of `couponChanges`, a day apart and oldest first. Ids default to "coupon-0" and up. */
export async function saveSampleWelds(repository, couponChanges) {
  for (const [index, changes] of couponChanges.entries()) {
    const createdAt = new Date(Date.UTC(2026, 0, 1 + index, 12)).toISOString();
    await repository.saveWeld(createSampleWeld({ id: `coupon-${index}`, createdAt, ...changes }));
  }
}
