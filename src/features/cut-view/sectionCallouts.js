import { projectPoint } from '../../common/grading/cut/sectionView.js';
import { JOINTS } from '../../common/welding/options.js';
import { estimateLabelWidthPx } from './labelLayout.js';

const MAX_CALLOUT_COUNT = 3;
const ROW_HEIGHT_PX = 24;
/** Clears the ring of a callout on a fillet's upper toe. */
const FILLET_INDENT_PX = 34;
/** Clears the width dimension above a bead or a groove. */
const BUTT_CLEARANCE_PX = 56;

/** These are hollows or humps of the whole face. The readouts flag the other size defects. */
const FACE_DEFECT_TYPES = ['crater', 'convexity', 'missed_joint'];

function findDefectPoint(section, { type, passIndex }) {
  if (type === 'porosity') return section.pores[0]?.center;

  // The penetration dimension's own label names this defect.
  if (type === 'incomplete_pen') return null;
  if (FACE_DEFECT_TYPES.includes(type)) {
    return section.passes.find((pass) => pass.passIndex === passIndex)?.crownPoint;
  }
  const flaws = section.flaws.filter((flaw) => flaw.type === type);
  // Overlap usually comes with cold lap, which then takes the other toe.
  const isToeTaken = type === 'cold_lap' && section.flaws.some((flaw) => flaw.type === 'overlap');
  return flaws.at(isToeTaken ? -1 : 0)?.point;
}

/** The callouts step down the fillet's face in the order of their anchors, so their leaders do not cross. */
function arrangeAlongFace(callouts, { view, fontScale }, weldTopPx) {
  const rowHeightPx = ROW_HEIGHT_PX * fontScale;
  const firstRowYPx = Math.max(rowHeightPx, weldTopPx - callouts.length * rowHeightPx);
  return [...callouts]
    .sort((first, second) => first.anchor[0] + first.anchor[1] - second.anchor[0] - second.anchor[1])
    .map((callout, index) => {
      const leftPx = view.rootXPx + FILLET_INDENT_PX + index * ROW_HEIGHT_PX;
      const widthPx = estimateLabelWidthPx(callout.text, fontScale);
      return { ...callout, center: [leftPx + widthPx / 2, firstRowYPx + index * rowHeightPx] };
    });
}

/**
 * Returns a Label for each of `cut.defects` that shows in the section, in the space above the weld.
 * The worst defects come first in `cut.defects`, and are kept when there are too many.
 */
export function createCallouts(section, cut) {
  const { geometry, defects, bounds, view } = cut;
  const [, weldTopPx] = projectPoint(view, [0, bounds.maxYMm]);
  const { isFillet } = JOINTS[geometry.joint];
  const callouts = defects
    // On plate, convexity is the cap height, which has its own dimension.
    .filter(({ type }) => isFillet || type !== 'convexity')
    .flatMap((defect) => {
      const point = findDefectPoint(section, defect);
      if (!point) return [];
      return {
        text: defect.qualifiedLabel,
        tone: defect.tone,
        anchor: projectPoint(view, point),
        hasRing: true,
      };
    })
    .slice(0, MAX_CALLOUT_COUNT);
  if (isFillet) return arrangeAlongFace(callouts, cut, weldTopPx);
  return callouts.map((callout) => ({
    ...callout,
    center: [callout.anchor[0], weldTopPx - BUTT_CLEARANCE_PX],
  }));
}
