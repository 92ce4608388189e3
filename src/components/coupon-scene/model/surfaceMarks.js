import { InstancedBufferAttribute, InstancedBufferGeometry, PlaneGeometry } from 'three';

/** Beyond this many, more marks add nothing to the picture. The latest passes are kept. */
const MAX_MARK_COUNT = 1500;

/** A pore whose centre is within this many diameters of the surface has broken through it. */
const OPEN_PORE_DEPTH_RATIO = 1;

export function isPoreOpen({ depthMm, diameterMm }) {
  return depthMm <= diameterMm * OPEN_PORE_DEPTH_RATIO;
}

/**
 * One quad for each spatter ball or pore. Its `mark` attribute is distance, across, diameter and layer index.
 *
 * @param {'spatter' | 'pores'} listName
 */
export function createSurfaceMarks({ layers }, listName, isVisible = () => true) {
  const attribute = new InstancedBufferAttribute(new Float32Array(MAX_MARK_COUNT * 4), 4);
  const bufferGeometry = new InstancedBufferGeometry().copy(new PlaneGeometry(2, 2));
  bufferGeometry.setAttribute('mark', attribute).instanceCount = 0;
  const readCounts = layers.map(() => 0);
  let writeCount = 0;

  function appendNewMarks(layerIndex) {
    const marks = layers[layerIndex][listName];
    for (const mark of marks.slice(readCounts[layerIndex]).filter(isVisible)) {
      attribute.setXYZW(
        writeCount++ % MAX_MARK_COUNT,
        mark.distanceMm,
        mark.acrossMm,
        mark.diameterMm,
        layerIndex,
      );
      attribute.needsUpdate = true;
    }
    readCounts[layerIndex] = marks.length;
    bufferGeometry.instanceCount = Math.min(writeCount, MAX_MARK_COUNT);
  }

  layers.forEach((_, layerIndex) => appendNewMarks(layerIndex));
  return { bufferGeometry, updateMarks: () => appendNewMarks(layers.length - 1) };
}
