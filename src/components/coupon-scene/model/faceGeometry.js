import { BufferAttribute, BufferGeometry } from 'three';
import { COLUMN_COUNT, SECTION_COUNT } from '../../../common/welding/beadGeometry.js';

/** One more row at each end drops to the unwelded joint, which closes a bead that runs off the coupon. */
const ROW_COUNT = SECTION_COUNT + 2;

let sharedGrid = null;

function createGridPositions() {
  const positions = new Float32Array(ROW_COUNT * COLUMN_COUNT * 3);
  let offset = 0;
  for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++, offset += 3) {
      positions[offset] = rowIndex - 1;
      positions[offset + 1] = columnIndex;
    }
  }
  return positions;
}

function createGridIndices() {
  const indices = new Uint16Array((ROW_COUNT - 1) * (COLUMN_COUNT - 1) * 6);
  let offset = 0;
  for (let rowIndex = 0; rowIndex < ROW_COUNT - 1; rowIndex++) {
    for (let columnIndex = 0; columnIndex < COLUMN_COUNT - 1; columnIndex++) {
      const vertexIndex = rowIndex * COLUMN_COUNT + columnIndex;
      const nextRowVertexIndex = vertexIndex + COLUMN_COUNT;
      indices[offset++] = vertexIndex;
      indices[offset++] = nextRowVertexIndex;
      indices[offset++] = vertexIndex + 1;
      indices[offset++] = vertexIndex + 1;
      indices[offset++] = nextRowVertexIndex;
      indices[offset++] = nextRowVertexIndex + 1;
    }
  }
  return indices;
}

/**
 * The welded face: a grid whose positions are `(sectionIndex, columnIndex, 0)`. The vertex shader reads
 * the heights from a texture, so every coupon shares the same arrays and welding never changes them.
 */
export function createFaceGeometry() {
  sharedGrid ??= { positions: createGridPositions(), indices: createGridIndices() };
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(sharedGrid.positions, 3))
    .setIndex(new BufferAttribute(sharedGrid.indices, 1));
}
