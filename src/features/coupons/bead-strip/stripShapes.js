import { getLayerSections } from './beadRuns.js';
import { createFlawShapes, createMetalShapes, createTintShapes } from './beadShapes.js';
import { createPlateShapes } from './plateShapes.js';

/** Returns the SVG Path props of a bead's picture, in painting order. */
export function createStripShapes(geometry) {
  const sectionsByLayer = geometry.layers.map(getLayerSections);
  const passShapes = sectionsByLayer.flatMap((sections, index) => [
    ...createMetalShapes(sections),
    ...createFlawShapes(sections, geometry.layers[index]),
  ]);
  const shapes = [...createPlateShapes(geometry), ...createTintShapes(sectionsByLayer.flat()), ...passShapes];
  return shapes.filter((shape) => shape.d !== '');
}
