import { formatPassCount } from '../../common/units/format.js';
import { getDoorChartMachine, getDoorChartRow } from '../../common/welding/doorChart.js';
import { predictFillFraction } from '../../common/welding/jointFill.js';
import { JOINTS } from '../../common/welding/options.js';

/** A weld with more than this multiple of the chart's own metal is an overfill. */
const OVERFILL_RATIO = 1.1;

export function getSuitabilityWarning(setup) {
  if (getDoorChartRow(setup).isRecommended) return null;
  return {
    title: 'An unusual choice',
    message:
      setup.joint === 'v_groove'
        ? 'Plate this thin is normally welded with square edges, not beveled.'
        : 'Sheet metal is normally welded downhill. Going up, it burns through easily.',
  };
}

export function getPassCountWarning(setup) {
  if (JOINTS[setup.joint].maxPassCount === 1) return null;
  const { passCount } = getDoorChartRow(setup);
  const chartSetup = { ...setup, passCount, machine: getDoorChartMachine(setup) };
  const message = `The chart says ${formatPassCount(chartSetup.passCount)}, at its wire speed.`;
  const fillFraction = predictFillFraction(setup);
  if (fillFraction < 1) {
    return { title: `${formatPassCount(setup.passCount)} won't fill this joint`, message };
  }
  if (fillFraction > OVERFILL_RATIO * predictFillFraction(chartSetup)) {
    return { title: `${formatPassCount(setup.passCount)} will overfill this joint`, message };
  }
  return null;
}
