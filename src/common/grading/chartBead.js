// The bead that the door chart's own settings leave at a steady speed. Size thresholds are taken from it.

import { getSectionSurfaceMm } from '../welding/beadGeometry.js';
import { computePlateBeadSize } from '../welding/beadSize.js';
import { computeBeadHeightMm, computeContactAngleRad, findWettedChord } from '../welding/beadWetting.js';
import { getDoorChartRow } from '../welding/doorChart.js';
import { computeBeadAreaMm2 } from '../welding/jointFill.js';
import { createSetupGeometry, TARGET_TRAVEL_DEG } from '../welding/passPlan.js';
import { createSubstrate, getPathMm } from '../welding/substrate.js';

/**
 * Returns the bead's sizes at `speedRatio` of the chart's speed. `crownMm` is above the line between the
 * toes, and `legMm` is a fillet's mean leg. Several passes count as one bead of their total area.
 */
export function computeChartBead(setup, speedRatio) {
  const { volts, wireSpeedIpm, travelSpeedIpm, passCount } = getDoorChartRow(setup);
  const speedIpm = speedRatio * travelSpeedIpm;
  const passAreaMm2 = computeBeadAreaMm2(wireSpeedIpm, speedIpm);
  const areaMm2 = passAreaMm2 * passCount;
  const geometry = createSetupGeometry(setup);
  const substrate = createSubstrate(getSectionSurfaceMm(geometry, 0), geometry.columnSpacingMm);
  const travelDeg = TARGET_TRAVEL_DEG[setup.position];
  const plateBead = computePlateBeadSize({ volts, wireSpeedIpm, speedIpm, travelDeg });
  const chord = findWettedChord(substrate, {
    centerPathMm: getPathMm(substrate, 0),
    areaMm2,
    contactAngleRad: computeContactAngleRad(passAreaMm2, plateBead.widthMm),
  });
  const widthMm = Math.sqrt(chord.squaredLengthMm2);
  return {
    widthMm,
    heightMm: computeBeadHeightMm(areaMm2, widthMm),
    crownMm: computeBeadHeightMm(Math.max(0, areaMm2 - chord.valleyAreaMm2), widthMm),
    legMm: Math.SQRT1_2 * chord.spanMm,
  };
}
