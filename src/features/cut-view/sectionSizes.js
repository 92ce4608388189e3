import { THROAT_PER_LEG } from '../../common/grading/sectionMeasurements.js';

const PENETRATION_DEFECT_TYPES = ['incomplete_pen', 'burn_through'];
const HEIGHT_DEFECT_TYPES = ['convexity', 'excess_reinforcement', 'underfill', 'crater'];

/** Returns the cap's height above the plate or, in a groove with no cap yet, its lowest point's (negative). */
export function getFaceHeight({ hasWeld, heightMm, underfillMm }) {
  return hasWeld && heightMm < 0
    ? { label: 'Left to fill', heightMm: -underfillMm }
    : { label: 'Cap height', heightMm };
}

function listButtSizes(measurements) {
  const { label, heightMm } = getFaceHeight(measurements);
  return [
    { label: 'Width', sizeMm: measurements.widthMm, minMm: null, defectTypes: ['undersize', 'oversize'] },
    { label, sizeMm: Math.abs(heightMm), minMm: null, defectTypes: HEIGHT_DEFECT_TYPES },
  ];
}

function listFilletSizes({ leg1Mm, leg2Mm, throatMm }, { legMm }) {
  const createLeg = (label, sizeMm) => ({
    label,
    sizeMm,
    minMm: legMm,
    defectTypes: ['unequal_legs', sizeMm < legMm ? 'undersize' : 'oversize'],
  });
  const minThroatMm = legMm && THROAT_PER_LEG * legMm;
  return [
    createLeg('Leg 1', leg1Mm),
    createLeg('Leg 2', leg2Mm),
    {
      label: 'Throat',
      sizeMm: throatMm,
      minMm: minThroatMm,
      defectTypes: ['undersize', 'oversize', 'crater'],
    },
  ];
}

/**
 * Returns `{ label, sizeMm, minMm, defect }` for each size that the joint has. `minMm` is null where no
 * size is required, and `defect` is the one among `defects` that concerns the size, if any.
 */
export function listSectionSizes(measurements, requirements, defects) {
  const penetration = {
    label: 'Penetration',
    sizeMm: measurements.penetrationMm,
    minMm: requirements.minPenetrationMm,
    defectTypes: PENETRATION_DEFECT_TYPES,
  };
  const sizes =
    measurements.throatMm === null
      ? listButtSizes(measurements)
      : listFilletSizes(measurements, requirements);
  return [...sizes, penetration].map(({ defectTypes, ...size }) => ({
    ...size,
    defect: defects.find(({ type }) => defectTypes.includes(type)),
  }));
}
