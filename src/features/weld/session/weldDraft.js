import { createGradedWeld } from '../../../common/grading/gradedWeld.js';
import { createSetupGeometry } from '../../../common/welding/passPlan.js';

/**
 * The finished passes of one weld. Every change is written to the repository, and the passes stay in
 * memory when a write fails.
 *
 * @param {object} options
 * @param {object} [options.storedWeld] The draft to resume.
 */
export function createWeldDraft({ setup, storedWeld, services: { ids, repository } }) {
  const id = storedWeld?.coupon.id ?? ids.createId();
  const seed = storedWeld?.coupon.seed ?? ids.createSeed();
  let passes = storedWeld?.passes ?? [];
  let geometry = storedWeld?.geometry ?? createSetupGeometry(setup);

  function createWeld(isDraft) {
    const createdAt = new Date().toISOString();
    const weldedSetup = { ...setup, machine: passes[0].machine };
    return createGradedWeld({ id, createdAt, setup: weldedSetup, seed, passes, geometry, isDraft });
  }

  /** A failed write does not reject: the repository lists the weld as unsaved. */
  async function savePasses({ isDraft = true } = {}) {
    const write = passes.length > 0 ? repository.saveWeld(createWeld(isDraft)) : repository.deleteCoupon(id);
    await Promise.allSettled([write]);
  }

  /** Returns the joint as it was before the pass at `passIndex`. */
  function getGeometryBefore(passIndex) {
    return { ...geometry, layers: geometry.layers.slice(0, passIndex) };
  }

  /** Adds a pass run's result. After a restart in the crater it replaces the pass's earlier result. */
  function storePass(result) {
    passes = [...passes.slice(0, result.pass.index), result.pass];
    geometry = result.geometry;
    savePasses();
  }

  function removePassesFrom(passIndex) {
    if (passIndex >= passes.length) return;
    passes = passes.slice(0, passIndex);
    geometry = getGeometryBefore(passIndex);
    savePasses();
  }

  return { id, seed, getPasses: () => passes, getGeometryBefore, storePass, removePassesFrom, savePasses };
}
