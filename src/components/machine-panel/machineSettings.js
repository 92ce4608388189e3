import { formatGasFlow, formatVolts, formatWireSpeed } from '../../common/units/format.js';

function formatShade(shade) {
  return { value: String(shade), unit: '', text: `shade ${shade}` };
}

/** How each machine setting is named, formatted and warned about. */
export const MACHINE_SETTINGS = {
  volts: {
    label: 'Volts',
    formatValue: formatVolts,
    low: { title: 'Volts are low', effect: 'Expect stubbing, a tall bead and cold lap.' },
    high: { title: 'Volts are high', effect: 'Expect spatter and undercut.' },
  },
  wireSpeedIpm: {
    label: 'Wire speed',
    formatValue: formatWireSpeed,
    low: { title: 'Wire speed is low', effect: 'Expect a small bead with little penetration.' },
    high: { title: 'Wire speed is high', effect: 'Expect a piled bead, or burn-through on thin metal.' },
  },
  gasCfh: {
    label: 'Gas',
    formatValue: formatGasFlow,
    low: { title: 'Gas flow is low', effect: 'Air can reach the puddle and leave porosity.' },
    high: { title: 'Gas flow is high', effect: 'It wastes gas, and turbulence can pull air in.' },
  },
  shade: {
    label: 'Lens shade',
    formatValue: formatShade,
    low: { title: 'This lens is too light', effect: 'The OSHA minimum for real MIG welding is shade 10.' },
    high: { title: 'This lens is very dark', effect: 'The joint will be hard to see.' },
  },
};
