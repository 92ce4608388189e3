// Tremor makes a sound bead swell and narrow about once an inch. The speed gauge averages that away,
// so the inspection does too: otherwise a run with green gauges could fail on size.

import { clampValue, isInRange } from '../../math/scalar.js';
import { computeMean } from '../../math/statistics.js';
import { countSections } from './sectionSeries.js';

const WINDOW_IN = 1;
const WINDOW_SECTION_COUNT = countSections(WINDOW_IN);
/** A section's area over the mean around it. Outside this range it is a neck or a lump, not a ripple. */
const RIPPLE_AREA_RATIO = { min: 0.7, max: 1.55 };

function averageMeasurements(sections) {
  const mean = {};
  for (const [name, value] of Object.entries(sections[0])) {
    mean[name] = typeof value === 'number' ? computeMean(sections.map((section) => section[name])) : value;
  }
  return mean;
}

/**
 * Takes each section's measurements (null where size is not judged) and returns a function that runs
 * a size check along them. A section keeps its defect only if the inch around it has that defect on
 * average, or if it is a neck or a lump.
 */
export function createRippleFilter(sections) {
  const judgedSections = sections.filter(Boolean);
  const lastStartIndex = Math.max(0, judgedSections.length - WINDOW_SECTION_COUNT);
  const means = sections.map((section) => {
    if (!section) return null;
    const startIndex = clampValue(
      judgedSections.indexOf(section) - Math.floor(WINDOW_SECTION_COUNT / 2),
      0,
      lastStartIndex,
    );
    return averageMeasurements(judgedSections.slice(startIndex, startIndex + WINDOW_SECTION_COUNT));
  });

  return function measureSizesMm(getSizeMm) {
    return sections.map((section, index) => {
      if (!section) return 0;
      const isRipple = isInRange(section.depositedAreaMm2 / means[index].depositedAreaMm2, RIPPLE_AREA_RATIO);
      return isRipple && getSizeMm(means[index]) === 0 ? 0 : getSizeMm(section);
    });
  };
}
