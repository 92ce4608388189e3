import { SECTION_CHANNELS, SECTION_COUNT, SECTION_SPACING_MM } from '../../../common/welding/beadGeometry.js';

/** Returns one object per section, with its channels, `distanceMm`, `centerMm` and `halfWidthMm`. */
export function getLayerSections(layer) {
  return Array.from({ length: SECTION_COUNT }, (_, index) => {
    const section = { distanceMm: index * SECTION_SPACING_MM };
    for (const channel of SECTION_CHANNELS) section[channel] = layer.sections[channel][index];
    section.centerMm = (section.toeMinMm + section.toeMaxMm) / 2;
    section.halfWidthMm = (section.toeMaxMm - section.toeMinMm) / 2;
    return section;
  });
}

/** Returns the runs of consecutive sections in which `field` is positive. */
export function findRuns(sections, field) {
  const runs = [];
  sections.forEach((section, index) => {
    if (section[field] <= 0) return;
    if (index === 0 || sections[index - 1][field] <= 0) runs.push([]);
    runs.at(-1).push(section);
  });
  return runs;
}
