import { SECTION_COUNT } from '../../../common/welding/beadGeometry.js';
import { LAYER_ROW_COUNT, writeLayerRows } from './layerRows.js';
import { createWeldRowWriter, WELD_ROW_COUNT } from './weldRows.js';

const ROW_LENGTH = 4 * SECTION_COUNT;
const ALL_SECTIONS = { firstIndex: 0, lastIndex: SECTION_COUNT - 1 };

/**
 * Packs a bead's per-section values into RGBA rows, one texel per section: the weld's rows (weldRows.js),
 * then each pass's (layerRows.js). A "weight" is 1 where the other values apply and 0 elsewhere. Shaders
 * divide by the interpolated weight, so that those values do not shrink toward the bead's ends.
 *
 * @param {import('../../../common/welding/beadGeometry.js').BeadGeometry} geometry
 */
export function createSectionTable(geometry) {
  const { layers } = geometry;
  const rowCount = WELD_ROW_COUNT + layers.length * LAYER_ROW_COUNT;
  const texels = new Float32Array(rowCount * ROW_LENGTH);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    texels.subarray(index * ROW_LENGTH, (index + 1) * ROW_LENGTH),
  );
  const writeWeldRows = createWeldRowWriter(rows, geometry);

  function writeLayer(layerIndex, sectionRange) {
    const firstRowIndex = WELD_ROW_COUNT + layerIndex * LAYER_ROW_COUNT;
    writeLayerRows(rows.slice(firstRowIndex), layers[layerIndex].sections, sectionRange);
  }

  layers.forEach((_, layerIndex) => writeLayer(layerIndex, ALL_SECTIONS));
  writeWeldRows(ALL_SECTIONS);

  return {
    texels,
    rows,

    /** Reads `{ firstIndex, lastIndex }` again after the last layer changed in place. */
    updateSections(sectionRange) {
      writeLayer(layers.length - 1, sectionRange);
      writeWeldRows(sectionRange);
    },
  };
}
