import { MM_PER_INCH } from '../../common/units/conversions.js';
import { formatShopLength } from '../../common/units/format.js';

const MAX_WIDTH_PX = 64;
const MARGIN_PX = 12;
const HEIGHT_PX = 30;

const STEPS = {
  in: [1 / 64, 1 / 32, 1 / 16, 1 / 8, 1 / 4, 1 / 2].map((lengthIn) => ({
    lengthMm: lengthIn * MM_PER_INCH,
    text: formatShopLength(lengthIn, 'in', 64).text,
  })),
  mm: [0.5, 1, 2, 5, 10].map((lengthMm) => ({ lengthMm, text: `${lengthMm} mm` })),
};

/** Returns the longest round length that fits the picture's top right corner, and the `box` that it takes. */
export function createScaleBar({ pxPerMm, widthPx }, units) {
  const steps = STEPS[units];
  const { lengthMm, text } = steps.findLast((step) => step.lengthMm * pxPerMm <= MAX_WIDTH_PX) ?? steps[0];
  const box = {
    left: widthPx - MARGIN_PX - MAX_WIDTH_PX,
    top: MARGIN_PX,
    width: MAX_WIDTH_PX,
    height: HEIGHT_PX,
  };
  return { text, lengthPx: lengthMm * pxPerMm, box };
}
