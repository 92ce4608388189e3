// SVG path data for a cut section.

import { createRandom } from '../../math/random.js';
import { formatCircle, formatPoint, formatPolyline } from '../../math/svgPath.js';
import { interpolatePoint } from './polygon.js';
import { projectPoint } from './sectionView.js';

/** Shared among the passes, so that eight passes cost about as much to draw as one. */
const GRAIN_COUNT = 260;
const MAX_GRAIN_COUNT_PER_PASS = 170;
const COARSE_GRAIN_FRACTION = 0.3;
// The grains' shape is chosen by eye. Lengths are fractions of the distance from the fusion line to the crown.
const MIN_GRAIN_LENGTH = 0.3;
const GRAIN_LENGTH_SPREAD = 0.65;
const GRAIN_CONTROL_RATIO = 0.25;
const GRAIN_END_RATIO = 0.9;

/** Each grain keeps its random values in every section, so the pattern does not flicker during a drag. */
const GRAINS = createGrains();

function createGrains() {
  const { sampleUniform } = createRandom(1);
  return Array.from({ length: MAX_GRAIN_COUNT_PER_PASS }, () => ({
    offset: sampleUniform(),
    length: MIN_GRAIN_LENGTH + GRAIN_LENGTH_SPREAD * sampleUniform(),
    isCoarse: sampleUniform() < COARSE_GRAIN_FRACTION,
  }));
}

function measureDistance(start, end) {
  return Math.sqrt((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2);
}

/** A columnar grain grows square to the fusion line, then bends toward the last metal to freeze. */
function formatGrain(start, [normalX, normalY], crown, length) {
  const reachPx = GRAIN_CONTROL_RATIO * length * measureDistance(start, crown);
  const straightControl = interpolatePoint(start, crown, GRAIN_CONTROL_RATIO * length);
  const control = [straightControl[0] + normalX * reachPx, straightControl[1] + normalY * reachPx];
  const end = interpolatePoint(control, crown, GRAIN_END_RATIO * length * length);
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
}

/** Spreads `grainCount` grains evenly along `fusionLine`, and appends each to `paths.coarse` or `paths.fine`. */
function appendGrains(paths, fusionLine, crown, grainCount) {
  const distancesPx = [0];
  for (let index = 1; index < fusionLine.length; index++) {
    distancesPx.push(distancesPx[index - 1] + measureDistance(fusionLine[index - 1], fusionLine[index]));
  }
  let index = 1;
  for (let grainIndex = 0; grainIndex < grainCount; grainIndex++) {
    const { offset, length, isCoarse } = GRAINS[grainIndex];
    const distancePx = (distancesPx.at(-1) * (grainIndex + offset)) / grainCount;
    while (distancesPx[index] < distancePx) index++;
    const from = fusionLine[index - 1];
    const to = fusionLine[index];
    const segmentPx = distancesPx[index] - distancesPx[index - 1];
    const start = interpolatePoint(from, to, (distancePx - distancesPx[index - 1]) / segmentPx);
    const normal = [(to[1] - from[1]) / segmentPx, (from[0] - to[0]) / segmentPx];
    paths[isCoarse ? 'coarse' : 'fine'] += formatGrain(start, normal, crown, length);
  }
}

/**
 * @param {import('./cutSection.js').CutSection} section
 * @param {import('./sectionView.js').SectionView} view
 */
export function createSectionPaths(section, view) {
  const projectLine = (line) => line.map((point) => projectPoint(view, point));
  const formatOutlines = (outlines) =>
    outlines.map((outline) => `${formatPolyline(projectLine(outline))}Z`).join('');
  const grainCount = Math.min(MAX_GRAIN_COUNT_PER_PASS, Math.floor(GRAIN_COUNT / section.passes.length));

  function createPassPaths({ passIndex, outlines, fusionLines, crownPoint }) {
    const lines = fusionLines.map(projectLine);
    const grains = { coarse: '', fine: '' };
    for (const line of lines) {
      appendGrains(grains, line, projectPoint(view, crownPoint), Math.floor(grainCount / lines.length));
    }
    return {
      passIndex,
      outline: formatOutlines(outlines),
      fusionLine: lines.map(formatPolyline).join(''),
      grains,
    };
  }

  return {
    plates: formatOutlines(section.plates),
    heatAffectedWidthPx: section.heatAffectedWidthMm * view.pxPerMm,
    passes: section.passes.map(createPassPaths),
    pores: section.pores
      .map(({ center, radiusMm }) => formatCircle(projectPoint(view, center), radiusMm * view.pxPerMm))
      .join(''),
    lips: section.flaws
      .filter(({ lip }) => lip)
      .map(({ lip }) => ({
        axis: formatPolyline(projectLine(lip.axis)),
        widthPx: 2 * lip.radiusMm * view.pxPerMm,
      })),
    unfusedLines: section.flaws.map(({ line }) => (line ? formatPolyline(projectLine(line)) : '')).join(''),
  };
}
