import { projectPoint } from '../../common/grading/cut/sectionView.js';

const MAX_CALLOUT_COUNT = 3;
const CALLOUT_SHIFT_PX = 64;

/** These are hollows or humps of the whole face. The readouts flag the other size defects. */
const FACE_DEFECT_TYPES = ['crater', 'convexity', 'underfill', 'excess_reinforcement', 'missed_joint'];

function findDefectPoint(section, type) {
  if (type === 'porosity') return section.pores[0]?.center;
  if (FACE_DEFECT_TYPES.includes(type)) return section.passes.at(-1)?.crownPoint;
  const flaw = section.flaws.find((candidate) => candidate.type === type);
  return type === 'incomplete_pen' ? [0, 0] : flaw?.point;
}

/**
 * Returns a Label for each defect that shows in the section, in the space above the weld.
 *
 * @param {{ type: string, label: string, estimated: boolean, tone: string }[]} defects Those at the cut.
 */
export function createCallouts(section, defects, { bounds, view, isFillet }) {
  const [, weldTopPx] = projectPoint(view, [0, bounds.maxYMm]);
  const getCenter = ([anchorXPx]) =>
    isFillet
      ? [view.rootXPx + 1.5 * CALLOUT_SHIFT_PX, weldTopPx - 0.4 * CALLOUT_SHIFT_PX]
      : [anchorXPx, weldTopPx - CALLOUT_SHIFT_PX];
  return defects
    .flatMap(({ type, label, estimated, tone }) => {
      const point = findDefectPoint(section, type);
      if (!point) return [];
      const anchor = projectPoint(view, point);
      const text = estimated ? `${label} (estimated)` : label;
      return { text, tone, anchor, center: getCenter(anchor), hasRing: true };
    })
    .slice(0, MAX_CALLOUT_COUNT)
    .sort((first, second) => first.anchor[1] - second.anchor[1]);
}
